import type { Locale } from '@datacairn/core/locale';
import type { Locale as DateLocale } from 'date-fns';

interface LanguageFiles {
  strings: () => Promise<{ default: object }>;
  dates: () => Promise<DateLocale>;
}

/** Each language under its own name, so that anyone can find theirs. */
export const LANGUAGE_NAMES: Record<Locale, string> = {
  en: 'English',
  de: 'Deutsch',
  fr: 'Français',
  it: 'Italiano',
  es: 'Español',
  pt: 'Português',
  nl: 'Nederlands',
  el: 'Ελληνικά',
  sr: 'Српски',
  tr: 'Türkçe',
  sq: 'Shqip',
  ar: 'العربية',
};

/** English is built in; the web fetches any other language when it is chosen. */
export const LANGUAGE_FILES: Record<Exclude<Locale, 'en'>, LanguageFiles> = {
  de: {
    strings: () => import('./locales/de.json'),
    dates: async () => (await import('date-fns/locale/de')).de,
  },
  fr: {
    strings: () => import('./locales/fr.json'),
    dates: async () => (await import('date-fns/locale/fr')).fr,
  },
  it: {
    strings: () => import('./locales/it.json'),
    dates: async () => (await import('date-fns/locale/it')).it,
  },
  es: {
    strings: () => import('./locales/es.json'),
    dates: async () => (await import('date-fns/locale/es')).es,
  },
  pt: {
    strings: () => import('./locales/pt.json'),
    dates: async () => (await import('date-fns/locale/pt')).pt,
  },
  nl: {
    strings: () => import('./locales/nl.json'),
    dates: async () => (await import('date-fns/locale/nl')).nl,
  },
  el: {
    strings: () => import('./locales/el.json'),
    dates: async () => (await import('date-fns/locale/el')).el,
  },
  sr: {
    strings: () => import('./locales/sr.json'),
    dates: async () => (await import('date-fns/locale/sr')).sr,
  },
  tr: {
    strings: () => import('./locales/tr.json'),
    dates: async () => (await import('date-fns/locale/tr')).tr,
  },
  sq: {
    strings: () => import('./locales/sq.json'),
    dates: async () => (await import('date-fns/locale/sq')).sq,
  },
  ar: {
    strings: () => import('./locales/ar.json'),
    dates: async () => (await import('date-fns/locale/ar')).ar,
  },
};

/** The service worker keeps what this fetches, so that any language can be chosen offline. */
export async function fetchAllLanguages(): Promise<void> {
  const files = Object.values(LANGUAGE_FILES).flatMap(({ strings, dates }) => [strings(), dates()]);
  await Promise.allSettled(files);
}
