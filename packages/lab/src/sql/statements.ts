import type { DuckDBBindings } from '@duckdb/duckdb-wasm/blocking';

export interface Statement {
  /** Without its closing semicolon. */
  text: string;
  /** Its tokens: bare words in upper case, and the first character of any other. */
  words: string[];
}

const BARE_WORD = /^[\w$\P{ASCII}]+/u;
/** The parser reads these as spaces, but the tokenizer as letters. */
const UNICODE_SPACE = /[\s\u200b-\u200f\u2060]/;

/** Splits on the engine's own tokens, so strings and comments hide nothing and fake nothing. */
export function splitStatements(bindings: DuckDBBindings, code: string): Statement[] {
  // The offsets count UTF-8 bytes.
  const { offsets } = bindings.tokenize(code);
  const bytes = new TextEncoder().encode(code);
  const decoder = new TextDecoder();
  const slice = (start: number, end?: number): string => decoder.decode(bytes.subarray(start, end));

  const statements: Statement[] = [];
  let start = 0;
  let words: string[] = [];
  for (const [index, offset] of offsets.entries()) {
    const token = slice(offset, offsets[index + 1]);
    if (token.startsWith(';')) {
      statements.push({ text: slice(start, offset), words });
      start = offset + 1;
      words = [];
    } else {
      const word = BARE_WORD.exec(token)?.[0] ?? token.charAt(0);
      words.push(...word.toUpperCase().split(UNICODE_SPACE).filter(Boolean));
    }
  }
  statements.push({ text: slice(start), words });
  return statements.filter((statement) => statement.words.length > 0);
}
