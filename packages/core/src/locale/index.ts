export const LOCALES = [
  'en',
  'de',
  'fr',
  'it',
  'es',
  'pt',
  'nl',
  'el',
  'sr',
  'tr',
  'sq',
  'ar',
] as const;

export type Locale = (typeof LOCALES)[number];
export type Direction = 'ltr' | 'rtl';

/** English is always there; any other language may be missing. */
export type LocalisedText = { en: string } & Partial<Record<Locale, string>>;

const RELATED_LANGUAGES = new Map<string, Locale>([['gsw', 'de']]);

export function isLocale(code: string): code is Locale {
  return LOCALES.some((locale) => locale === code);
}

/** The first of a device's language tags, best first, that we speak. */
export function matchLocale(languageTags: readonly string[]): Locale {
  const languages = languageTags.map((tag) =>
    tag
      .trim()
      .toLowerCase()
      .replace(/[-_].*/, ''),
  );
  return languages.map((code) => RELATED_LANGUAGES.get(code) ?? code).find(isLocale) ?? 'en';
}

export function directionOf(locale: Locale): Direction {
  return locale === 'ar' ? 'rtl' : 'ltr';
}

/** The language in which `localise` gives this text. */
export function languageOf(text: LocalisedText, locale: Locale): Locale {
  return text[locale] === undefined ? 'en' : locale;
}

export function localise(text: LocalisedText, locale: Locale): string {
  return text[locale] ?? text.en;
}
