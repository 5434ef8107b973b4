import { millisecondsInDay } from 'date-fns/constants';

/** Counts a calendar date such as 2027-01-08 in whole days, which no clock change can stretch. */
export function dayNumber(day: string): number {
  return Date.parse(day) / millisecondsInDay;
}

export function dayName(number: number): string {
  return new Date(number * millisecondsInDay).toISOString().slice(0, 10);
}
