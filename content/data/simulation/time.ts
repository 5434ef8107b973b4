/**
 * The simulation counts naive Swiss time in plain numbers, so that no result depends on the
 * machine's time zone and date arithmetic is ordinary arithmetic.
 */

/** Days since 1970-01-01. */
export type Day = number;
/** Whole seconds since 1970-01-01 00:00:00. */
export type Moment = number;

export const MINUTE = 60;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const dateOf = (value: Day): Date => new Date(value * DAY * 1000);

/** Reads `YYYY-MM-DD`. */
export const day = (iso: string): Day => Date.parse(`${iso}T00:00:00Z`) / 1000 / DAY;
export const dayOf = (moment: Moment): Day => Math.floor(moment / DAY);
export const momentOf = (value: Day, seconds = 0): Moment => value * DAY + Math.round(seconds);

export const yearOf = (value: Day): number => dateOf(value).getUTCFullYear();
/** January is 1. */
export const monthOf = (value: Day): number => dateOf(value).getUTCMonth() + 1;
/** Monday is 0 and Sunday 6. */
export const weekdayOf = (value: Day): number => (value + 3) % 7;
export const weekStart = (value: Day): Day => value - weekdayOf(value);
export const monthStart = (value: Day): Day => value - dateOf(value).getUTCDate() + 1;

/** `YYYY-MM-DD`. */
export const isoDate = (value: Day): string => dateOf(value).toISOString().slice(0, 10);
/** `YYYY-MM-DD HH:MM:SS`. */
export const isoMoment = (moment: Moment): string =>
  new Date(moment * 1000).toISOString().slice(0, 19).replace('T', ' ');

/** Every day from `first` to `last`, both included. */
export const daysBetween = (first: Day, last: Day): Day[] =>
  Array.from({ length: last - first + 1 }, (_, offset) => first + offset);

export const FIRST_DAY = day('2023-01-01');
export const LAST_DAY = day('2025-12-31');
