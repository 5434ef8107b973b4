import type { Locale } from '@datacairn/core/locale';
import { format } from 'date-fns/format';
import { formatDuration } from 'date-fns/formatDuration';
import { Platform } from 'react-native';

import { useLocale } from './use-locale';

export interface Format {
  number: (value: number) => string;
  /** Takes 0 to 100. */
  percent: (value: number) => string;
  megabytes: (bytes: number) => string;
  money: (amount: number, currency: string) => string;
  date: (date: Date | string | number) => string;
  /** Hours and minutes in words, to the nearest minute. */
  duration: (milliseconds: number) => string;
}

// Not Intl's unit style, which on iOS may convert to a unit of the system's choosing.
const MEGABYTE: Partial<Record<Locale, string>> = { fr: '\u202fMo', ar: ' م.ب' };

function numberTag(locale: Locale): string {
  // Hermes on iOS drops the request for Latin digits.
  if (locale === 'ar' && Platform.OS === 'ios') return 'en';
  return locale === 'de' ? 'de-CH' : `${locale}-u-nu-latn`;
}

function createFormat(locale: Locale): Format {
  const tag = numberTag(locale);
  const tenths = new Intl.NumberFormat(tag, { maximumFractionDigits: 1 });
  const numbers = new Intl.NumberFormat(tag);
  const percentages = new Intl.NumberFormat(tag, { style: 'percent' });
  return {
    number: (value) => numbers.format(value),
    percent: (value) => percentages.format(value / 100),
    megabytes: (bytes) => tenths.format(bytes / 1e6) + (MEGABYTE[locale] ?? ' MB'),
    money: (amount, currency) => amount.toLocaleString(tag, { style: 'currency', currency }),
    date: (date) => format(date, 'PPP'),
    duration(milliseconds) {
      const minutes = Math.max(1, Math.round(milliseconds / 60_000));
      return formatDuration({ hours: Math.floor(minutes / 60), minutes: minutes % 60 });
    },
  };
}

const formats: Partial<Record<Locale, Format>> = {};

/** Numbers, dates and durations as the learner's language writes them. */
export function useFormat(): Format {
  return formatFor(useLocale());
}

function formatFor(locale: Locale): Format {
  return (formats[locale] ??= createFormat(locale));
}
