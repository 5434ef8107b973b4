import { max, min, pairs, range } from 'd3-array';

import { shortNumber } from './scene';
import { allPoints, type ChartData, type Point } from './series';

const MAX_EXACT_CHARS = 6;
const WHOLE = {
  from: 1e4,
  below: 1e7,
  format: new Intl.NumberFormat('en', { maximumFractionDigits: 0 }),
};
const MIN_HISTOGRAM_BARS = 7;
const MAX_EMPTY_SHARE = 0.25;

/** One notation for all bars, since 9656 beside 14.69k reads as the larger of the two. */
export function valueWriter(data: ChartData): (point: Point) => string {
  const points = allPoints(data);
  const largest = max(points, ({ y }) => Math.abs(y)) ?? 0;
  if (largest >= WHOLE.from && largest < WHOLE.below) return ({ y }) => WHOLE.format.format(y);
  const areShort = points.every(({ value }) => value.length <= MAX_EXACT_CHARS);
  return ({ value, y }) => (areShort ? value : shortNumber(y, largest));
}

/** A histogram has no row for an empty bin, and closing the gap would change its shape. */
export function withEmptyBins(categories: string[]): string[] {
  if (categories.length < MIN_HISTOGRAM_BARS) return categories;
  if (!categories.every((name) => /^(0|-?[1-9]\d{0,8})$/.test(name))) return categories;
  const values = categories.map(Number);
  const gaps = pairs(values, (from, to) => to - from);
  const step = min(gaps) ?? 0;
  if (step <= 0 || gaps.some((gap) => gap % step !== 0)) return categories;
  const [first, end] = [values[0] ?? 0, (values.at(-1) ?? 0) + step];
  const emptyShare = 1 - (values.length * step) / (end - first);
  return emptyShare > MAX_EMPTY_SHARE ? categories : range(first, end, step).map(String);
}
