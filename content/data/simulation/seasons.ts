import { monthOf, weekdayOf, type Day } from './time';

const MONTH_WEIGHTS: Readonly<Record<number, number>> = {
  6: 0.95,
  7: 0.8,
  8: 0.9,
  11: 1.1,
  12: 1.25,
};
const WEEKDAY_WEIGHTS = [1, 0.95, 1.05, 1.3, 1.15, 0.7, 0.85];

/** How busy a day is, where an average one is 1. */
export const seasonWeight = (date: Day): number =>
  (MONTH_WEIGHTS[monthOf(date)] ?? 1) * (WEEKDAY_WEIGHTS[weekdayOf(date)] ?? 1);

export const PEAK_SEASON_WEIGHT =
  Math.max(...Object.values(MONTH_WEIGHTS)) * Math.max(...WEEKDAY_WEIGHTS);
