/** The PDF's fonts: Be Vietnam Pro, Noto Sans, IBM Plex Sans Arabic, Noto Sans SC. */
export type Typeface = 'brand' | 'sans' | 'arabic' | 'han';

function ranges(list: string): number[][] {
  return list.split(' ').map((range) => range.split('-').map((end) => parseInt(end, 16)));
}

/** What each font is trusted to draw. A test in the server holds this against the font files. */
const COVERAGE: Record<Typeface, number[][]> = {
  brand: ranges(
    '20-7e a0-107 10a-113 116-11b 11e-121 12e-131 141-144 15e-16b 16e-17e 1a0-1a1 1af-1b0 1ea0-1ef9 2013-2014 2018-201a 201c-201e',
  ),
  sans: ranges(
    '20-7e a0-377 384-38a 38c 38e-3a1 3a3-3e1 400-52f 1e00-1eff 2000-2027 202f-2064 20a0-20c0 2100-215f',
  ),
  arabic: ranges('606-61b 61e-6a1 6a3-6ff 750-77f fe76-fefc'),
  han: ranges('3000-303f 3041-3096 3099-30ff 3400-4db5 4e00-9fef ff01-ff9f'),
};

const FALLBACK_ORDER = ['sans', 'arabic', 'han'] as const;

export function draws(typeface: Typeface, character: string): boolean {
  const point = character.codePointAt(0) ?? 0;
  return COVERAGE[typeface].some(([first = 0, last = first]) => point >= first && point <= last);
}

/** The font for a character of a line that the brand's font cannot draw whole. */
export function fallbackTypeface(character: string): Typeface | undefined {
  return FALLBACK_ORDER.find((typeface) => draws(typeface, character));
}

/** The characters of a name, each once, that the certificate's PDF has to leave out. */
export function undrawableCharacters(name: string): string[] {
  return [...new Set(name.normalize('NFC'))].filter((character) => !fallbackTypeface(character));
}

/** The name as the PDF prints it, which is empty when none of its letters can be drawn. */
export function drawableName(name: string): string {
  const kept = [...name].filter(fallbackTypeface).join('');
  if (kept === name) return name;
  return /[\p{L}\p{N}]/u.test(kept) ? kept.replace(/[\s\u200D]+/g, ' ').trim() : '';
}
