import type { Locale } from '@datacairn/core/locale';
import { format } from 'date-fns/format';
import { formatDuration } from 'date-fns/formatDuration';

import { useLocale } from './use-locale';

export interface Format {
  number: (value: number) => string;
  /** Takes 0 to 100. */
  percent: (value: number) => string;
  megabytes: (bytes: number) => string;
  money: (amount: number, currency: string) => string;
  date: (date: Date | string | number) => string;
  /** Hours and minutes in words, rounded up. */
  duration: (milliseconds: number) => string;
}

function createFormat(locale: Locale): Format {
  const tag = locale === 'de' ? 'de-CH' : `${locale}-u-nu-latn`;
  const numbers = new Intl.NumberFormat(tag);
  const percentages = new Intl.NumberFormat(tag, { style: 'percent' });
  return {
    number: (value) => numbers.format(value),
    percent: (value) => percentages.format(value / 100),
    megabytes: (bytes) =>
      (bytes / 1e6).toLocaleString(tag, {
        style: 'unit',
        unit: 'megabyte',
        maximumFractionDigits: 1,
      }),
    money: (amount, currency) => amount.toLocaleString(tag, { style: 'currency', currency }),
    date: (date) => format(date, 'PPP'),
    duration(milliseconds) {
      const minutes = Math.max(1, Math.ceil(milliseconds / 60_000));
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
