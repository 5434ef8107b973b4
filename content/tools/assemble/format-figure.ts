import { cellNumber, formatCell, type Cell } from '@datacairn/core/check';
import type { Locale } from '@datacairn/core/locale';

/** Why a `{{figure}}` cannot be filled in. */
export class FigureError extends Error {}

const REGIONAL_TAGS: Partial<Record<Locale, string>> = { en: 'en-GB', de: 'de-CH' };

const NUMBER_FORMAT = /^(?<unsigned>abs:?)?(?<style>%|chf|plain|short)?(?<decimals>\d)?$/;
const NUMBER_STYLES: Record<string, Intl.NumberFormatOptions> = {
  '': { maximumFractionDigits: 2 },
  '%': { style: 'percent' },
  chf: { style: 'currency', currency: 'CHF', currencyDisplay: 'code', maximumFractionDigits: 0 },
  plain: { useGrouping: false },
  short: { notation: 'compact', compactDisplay: 'long' },
};
const DATE_STYLES = new Map<string, Intl.DateTimeFormatOptions>([
  ['', { dateStyle: 'long' }],
  ['month', { month: 'long', year: 'numeric' }],
  ['weekday', { weekday: 'long' }],
  ['time', { timeStyle: 'short' }],
]);

function formatNumber(value: number, format: string, tag: string): string {
  const parts = NUMBER_FORMAT.exec(format)?.groups;
  if (!parts) throw new FigureError(`"${format}" is no number format.`);
  const decimals = Number(parts.decimals);
  return new Intl.NumberFormat(tag, {
    ...NUMBER_STYLES[parts.style ?? ''],
    ...(parts.decimals && { minimumFractionDigits: decimals, maximumFractionDigits: decimals }),
    signDisplay: parts.unsigned ? 'never' : 'negative',
  }).format(value);
}

function formatDate(text: string, format: string, tag: string): string {
  const style = DATE_STYLES.get(format);
  if (!style) throw new FigureError(`"${format}" is no date format.`);
  const [day, time = '00:00'] = text.split(' ');
  return new Intl.DateTimeFormat(tag, { ...style, timeZone: 'UTC' }).format(
    new Date(`${day}T${time}Z`),
  );
}

export function formatFigure(cell: Cell, format: string, locale: Locale): string {
  // Figures are read beside result grids, whose digits are Latin in every language.
  const tag = `${REGIONAL_TAGS[locale] ?? locale}-u-nu-latn`;
  const text = formatCell(cell);
  const value = cellNumber(cell);
  if (text === null) throw new FigureError('Its value is NULL.');
  if (value !== undefined) return formatNumber(value, format, tag);
  if (typeof cell === 'object') return formatDate(text, format, tag);
  if (format) throw new FigureError(`The text "${text}" takes no format.`);
  return text;
}
