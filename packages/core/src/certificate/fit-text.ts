// A phone cannot measure text before drawing it, so widths are estimated, on the generous side.
const EM_WIDTHS: readonly (readonly [RegExp, number])[] = [
  [/[\p{M}\p{Cf}]/u, 0],
  [/[ijlIİıίι.,:'’ ]/, 0.36],
  [/[MWÆŒæœ@%—ΜЖШЩЮМЫЉЊ\u3000-\uFAFF\uFF00-\u{10FFFF}]/u, 1.1],
  [/[mwφψωжшщюмыфљњ]/, 0.98],
  [/[\p{Lu}&]/u, 0.82],
];
const USUAL_EM_WIDTH = 0.66;

export interface FittedText {
  lines: string[];
  size: number;
}

function emWidth(text: string): number {
  return [...text]
    .map((character) => EM_WIDTHS.find(([kind]) => kind.test(character))?.[1] ?? USUAL_EM_WIDTH)
    .reduce((sum, width) => sum + width, 0);
}

function widest(lines: string[]): number {
  return Math.max(...lines.map(emWidth));
}

/** The most even way to deal the pieces, in order, onto two lines. */
function balance(pieces: string[]): string[] {
  return pieces
    .map((_, cut) => [pieces.slice(0, cut), pieces.slice(cut)].map((half) => half.join('').trim()))
    .reduce((best, lines) => (widest(lines) < widest(best) ? lines : best), [pieces.join('')]);
}

export function fitSize(lines: string[], maxWidth: number, largest: number): number {
  return Math.min(largest, Math.floor((10 * maxWidth) / widest(lines)) / 10);
}

/**
 * One line for as long as that leaves the text larger than `twoLines`; then two, broken between
 * words, or between letters where one word alone would make the text tiny.
 */
export function fitText(
  text: string,
  maxWidth: number,
  sizes: { oneLine: number; twoLines: number },
): FittedText {
  const size = fitSize([text], maxWidth, sizes.oneLine);
  if (size >= 0.85 * sizes.twoLines) return { lines: [text], size };

  const byWords = balance(text.match(/[^ -]*[ -]+|.+/gu) ?? []);
  const isLegible = fitSize(byWords, maxWidth, sizes.twoLines) >= sizes.twoLines / 2;
  const lines = isLegible ? byWords : balance(text.match(/.\p{M}*/gu) ?? []);
  return { lines, size: fitSize(lines, maxWidth, sizes.twoLines) };
}
