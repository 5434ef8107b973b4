import {
  isApostrophe,
  matchAt,
  plainCharacter,
  readProperOrLoose,
  straightQuote,
  withoutPadding,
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

export function repairPython(source: string): string {
  return readCode(source, 0, false).text;
}

/** Reads to the end of the source or, in an f-string's field, to the end of its expression. */
function readCode(source: string, start: number, inField: boolean): Piece {
  let text = '';
  let depth = 0;
  let at = start;
  while (at < source.length) {
    const char = source.charAt(at);
    if (inField && depth <= 0 && ':}'.includes(char)) break;
    if ('([{'.includes(char)) depth += 1;
    if (')]}'.includes(char)) depth -= 1;
    const piece = readPiece(source, at, inField);
    text += piece.text;
    at = piece.end;
  }
  return { text, end: at };
}

function readPiece(source: string, at: number, inField: boolean): Piece {
  const comment = matchAt(COMMENT, source, at);
  if (comment) return { text: comment, end: at + comment.length };

  const char = source.charAt(at);
  const quote = straightQuote(char);
  if (!quote) return { text: DASHES[char] ?? plainCharacter(char), end: at + 1 };

  const read = (loose: boolean): QuotedPiece => readString(source, at, quote, loose);
  // A second try at every level of nested f-strings would take exponential time.
  return inField ? read(char !== quote) : readProperOrLoose(char, read);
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
      const text = mark + withoutPadding(body, source.charAt(start)) + mark;
      return { text, end: at + mark.length, closed: true };
    }
    const literal = matchAt(ESCAPE, source, at) || source.charAt(at);
    body += literal === quote && !triple ? `\\${quote}` : literal;
    at += literal.length;
    if (formatted && literal === '{') {
      const field = readCode(source, at, true);
      body += field.text;
      at = field.end;
    }
  }
  return { text: mark + body, end: at, closed: false };
}
