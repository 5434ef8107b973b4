export type Quote = "'" | '"';

/** Repaired text, and the position in the source just after what it replaces. */
export interface Piece {
  text: string;
  end: number;
}

export interface QuotedPiece extends Piece {
  closed: boolean;
}

const SINGLE_QUOTES = "'‘’‚‛‹›";
const DOUBLE_QUOTES = '"“”„‟«»';
const ODD_SPACE = /[\u00a0\u2000-\u200a\u202f\u205f\u3000]/;
const INVISIBLE = /[\u200b\u200e\u200f\u2060\ufeff]/;
const LETTER = '[\\p{L}\\p{M}\\p{N}_]';
const INSIDE_WORD = `(?<=${LETTER})[${SINGLE_QUOTES}](?=${LETTER})`;
const QUOTE_INSIDE_WORD = new RegExp(INSIDE_WORD, 'uy');
const APOSTROPHES_THEN_CLOSER = new RegExp(
  `(?:${INSIDE_WORD}[^${SINGLE_QUOTES}\\n]*)+[${SINGLE_QUOTES}](?!${LETTER})`,
  'uy',
);

/** The text that a sticky pattern matches at a position, or '' where it doesn't. */
export function matchAt(pattern: RegExp, source: string, at: number): string {
  pattern.lastIndex = at;
  return pattern.exec(source)?.[0] ?? '';
}

/** The straight quote that a character is or stands for. */
export function straightQuote(char: string | undefined): Quote | undefined {
  if (!char) return undefined;
  if (SINGLE_QUOTES.includes(char)) return "'";
  return DOUBLE_QUOTES.includes(char) ? '"' : undefined;
}

export function isQuoteInsideWord(source: string, at: number): boolean {
  return matchAt(QUOTE_INSIDE_WORD, source, at) !== '';
}

/** True for the middle quote of ‘Baker’s’, which belongs to the text. */
export function isApostrophe(source: string, at: number): boolean {
  return matchAt(APOSTROPHES_THEN_CLOSER, source, at) !== '';
}

/** French keyboards pad the inside of « guillemets » with no-break spaces. */
export function withoutPadding(body: string, opener: string): string {
  return '«‹'.includes(opener) ? body.replace(/^[\u00a0\u202f]|[\u00a0\u202f]$/g, '') : body;
}

/** What was meant by a character outside strings and comments. */
export function plainCharacter(char: string): string {
  if (ODD_SPACE.test(char)) return ' ';
  if (INVISIBLE.test(char)) return '';
  if (char === '−') return '-';
  return char === '…' ? '...' : char;
}

/** Picks the reading of a string. Read loosely, every form of its quote can close it. */
export type ChooseReading = (opener: string, read: (loose: boolean) => QuotedPiece) => QuotedPiece;

/**
 * A string that straight quotes open and close is proper, and typographic quotes in it are data.
 * Any other is read loosely, and so are all if only that closes them all, as in `('a’, 'b’)`.
 */
export function withBestReading(repair: (choose: ChooseReading) => string): string {
  const attempt = (allowsProper: boolean): { text: string; closed: boolean } => {
    const strings: QuotedPiece[] = [];
    const text = repair((opener, read) => {
      const proper = allowsProper && opener === straightQuote(opener) ? read(false) : undefined;
      const chosen = proper?.closed ? proper : read(true);
      strings.push(chosen);
      return chosen;
    });
    return { text, closed: strings.every(({ closed }) => closed) };
  };
  const usual = attempt(true);
  if (usual.closed) return usual.text;
  const loose = attempt(false);
  return loose.closed ? loose.text : usual.text;
}
