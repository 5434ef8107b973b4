import {
  isApostrophe,
  isQuoteInsideWord,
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

const LINE_COMMENT = /(?:--|[—–])[^\r\n]*/y;
/** The shorter dash between two values. Before prose, it opens a comment like the longer one. */
const PASTED_MINUS =
  /–(?<=[\w)] *.) *(?:[\d(]|\w+[_.]\w|\w+ *(?:[()*/+<>=]|,\s*$|\b(?:AS|FROM)\b))/my;
const DOLLAR_STRING = /(\$(?:[\p{L}_][\p{L}\p{N}_]*)?\$)[^]*?\1/uy;
const ESCAPE_STRING = /[eE]'(?:[^'\\]|\\[^]|'')*'/y;
const WORD = /[\p{L}_][\p{L}\p{M}\p{N}_$]*/uy;

export function repairSql(source: string): string {
  return withBestReading((choose) => {
    let text = '';
    for (let at = 0; at < source.length;) {
      const piece = readPiece(source, at, choose);
      text += piece.text;
      at = piece.end;
    }
    return text;
  });
}

function readPiece(source: string, at: number, choose: ChooseReading): Piece {
  if (matchAt(PASTED_MINUS, source, at)) return { text: '-', end: at + 1 };
  const comment = matchAt(LINE_COMMENT, source, at);
  if (comment) return { text: comment.replace(/^[—–]/, '--'), end: at + comment.length };

  const kept =
    blockComment(source, at) ||
    matchAt(DOLLAR_STRING, source, at) ||
    matchAt(ESCAPE_STRING, source, at) ||
    matchAt(WORD, source, at);
  if (kept) return { text: kept, end: at + kept.length };

  const char = source.charAt(at);
  const quote = straightQuote(char);
  // DuckDB accepts baker’s as a bare name.
  if (!quote || (char === '’' && isQuoteInsideWord(source, at))) {
    return { text: plainCharacter(char), end: at + 1 };
  }
  return choose(char, (loose) => readQuoted(source, at, quote, loose));
}

/** Block comments nest, so no pattern can match one. */
function blockComment(source: string, start: number): string {
  if (!source.startsWith('/*', start)) return '';
  const rest = source.slice(start);
  let depth = 0;
  for (const mark of rest.matchAll(/\/\*|\*\//g)) {
    depth += mark[0] === '/*' ? 1 : -1;
    if (depth === 0) return rest.slice(0, mark.index + 2);
  }
  return rest;
}

function readQuoted(source: string, start: number, quote: Quote, loose: boolean): QuotedPiece {
  const isQuote = (at: number): boolean =>
    (loose ? straightQuote(source[at]) : source[at]) === quote;
  let body = '';
  for (let at = start + 1; at < source.length; at += 1) {
    const char = source.charAt(at);
    if (!isQuote(at)) {
      body += char;
    } else if (isQuote(at + 1)) {
      body += quote + quote;
      at += 1;
    } else if (loose && isApostrophe(source, at)) {
      body += char === quote ? quote + quote : char;
    } else {
      const text = quote + withoutPadding(body, source.charAt(start)) + quote;
      return { text, end: at + 1, closed: true };
    }
  }
  return { text: quote + source.slice(start + 1), end: source.length, closed: false };
}
