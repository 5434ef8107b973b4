import './plural-rules';

import type { Locale } from '@datacairn/core/locale';
import { enGB } from 'date-fns/locale/en-GB';
import { setDefaultOptions } from 'date-fns/setDefaultOptions';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { LANGUAGE_FILES } from './languages';
import en from './locales/en.json';
import { useShownLocale } from './use-locale';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: en } },
  // React renders text as text; escaping it here would show the entities.
  interpolation: { escapeValue: false },
});

let wanted: Locale = 'en';

/** Fetches a language if need be, then switches every string, date and direction to it. */
export async function showLanguage(locale: Locale): Promise<void> {
  wanted = locale;
  const [strings, dates] =
    locale === 'en'
      ? [{ default: en }, enGB]
      : await Promise.all([LANGUAGE_FILES[locale].strings(), LANGUAGE_FILES[locale].dates()]);
  if (wanted !== locale) return;

  if (!i18n.hasResourceBundle(locale, 'translation'))
    i18n.addResourceBundle(locale, 'translation', strings.default);
  setDefaultOptions({ locale: dates });
  await i18n.changeLanguage(locale);
  useShownLocale.setState({ locale });
}
