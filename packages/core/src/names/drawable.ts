/** The fonts that set a name on a certificate: Noto Sans, Noto Sans Arabic and Noto Sans SC. */
export type NameFont = 'sans' | 'arabic' | 'han';

const COVERAGE: readonly (readonly [NameFont, RegExp])[] = [
  ['sans', /[\u0020-\u007E\u00A0-\u0377\u0386-\u03CE\u0400-\u052F\u1E00-\u1EFF\u2000-\u2064]/],
  ['arabic', /[\u0600-\u06FF\u0750-\u077F]/],
  ['han', /[\u3000-\u303F\u3041-\u3096\u30A0-\u30FF\u4E00-\u9FEF]/],
];

export function fontFor(character: string): NameFont | undefined {
  return COVERAGE.find(([, covered]) => covered.test(character))?.[0];
}

/** The characters of a name, each once, that the certificate's PDF has to leave out. */
export function undrawableCharacters(name: string): string[] {
  return [...new Set(name.normalize('NFC'))].filter((character) => !fontFor(character));
}
