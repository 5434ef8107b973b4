import {
  isApostrophe,
  matchAt,
  plainCharacter,
  straightQuote,
  withBestReading,
  withoutPadding,
  type ChooseReading,
  type Piece,
  type Quote,
  type QuotedPiece,
} from './punctuation';

const COMMENT = /#[^\r\n]*/y;
const FORMAT_STRING_OPENER = /(?<=(?:^|\W)(?:fr?|rf))./iy;
/** A backslash hides the next character from the tokenizer, unless that opens a field. */
const ESCAPE = /\\(?:\r\n|[^{])|\{\{/y;
/** Python has no `--` comment, so the shorter dash is a pasted minus sign. */
const DASHES: Record<string, string> = { '—': '--', '–': '-' };

const EXPRESSION_OPENER = /(?<=\.(?:query|eval)\(\s*f?)./y;

/** For f-strings' fields, where a second try at every level would take exponential time. */
const byOpener: ChooseReading = (opener, read) => read(opener !== straightQuote(opener));

export function repairPython(source: string): string {
  return withBestReading((choose) => readCode(source, 0, choose).text);
}

/** Reads to the end of the source or, in an f-string's field, to the end of its expression. */
function readCode(source: string, start: number, choose: ChooseReading, inField = false): Piece {
  let text = '';
  let depth = 0;
  let at = start;
  while (at < source.length) {
    const char = source.charAt(at);
    if (inField && depth <= 0 && ':}'.includes(char)) break;
    if ('([{'.includes(char)) depth += 1;
    if (')]}'.includes(char)) depth -= 1;
    const piece = readPiece(source, at, choose);
    text += piece.text;
    at = piece.end;
  }
  return { text, end: at };
}

function readPiece(source: string, at: number, choose: ChooseReading): Piece {
  const comment = matchAt(COMMENT, source, at);
  if (comment) return { text: comment, end: at + comment.length };

  const char = source.charAt(at);
  const quote = straightQuote(char);
  if (!quote) return { text: DASHES[char] ?? plainCharacter(char), end: at + 1 };

  return choose(char, (loose) => readString(source, at, quote, loose));
}

/** The text in `.query()` is code too. Escapes and backticks would hide where its strings end. */
function repairExpression(body: string, quote: Quote): string {
  if (/[\\`]/.test(body) || body.includes(quote)) return body;
  return readCode(body, 0, byOpener).text.replaceAll(quote, `\\${quote}`);
}

function readString(source: string, start: number, quote: Quote, loose: boolean): QuotedPiece {
  const isQuote = (at: number): boolean =>
    (loose ? straightQuote(source[at]) : source[at]) === quote;
  const isTriple = (at: number): boolean => isQuote(at) && isQuote(at + 1) && isQuote(at + 2);
  const triple = isTriple(start);
  const closes = (at: number): boolean =>
    triple ? isTriple(at) : isQuote(at) && !(loose && isApostrophe(source, at));
  const mark = quote.repeat(triple ? 3 : 1);
  const formatted = matchAt(FORMAT_STRING_OPENER, source, start) !== '';

  let body = '';
  let at = start + mark.length;
  while (at < source.length && (triple || source[at] !== '\n')) {
    if (closes(at)) {
      body = withoutPadding(body, source.charAt(start));
      if (matchAt(EXPRESSION_OPENER, source, start)) body = repairExpression(body, quote);
      return { text: mark + body + mark, end: at + mark.length, closed: true };
    }
    const literal = matchAt(ESCAPE, source, at) || source.charAt(at);
    body += literal === quote && !triple ? `\\${quote}` : literal;
    at += literal.length;
    if (formatted && literal === '{') {
      const field = readCode(source, at, byOpener, true);
      body += field.text;
      at = field.end;
    }
  }
  return { text: mark + body, end: at, closed: false };
}
