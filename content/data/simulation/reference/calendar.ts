import { day, weekdayOf, type Day } from '../time';

const SUNDAY = 6;
const ASCENSION_BY_YEAR = { 2023: '05-18', 2024: '05-09', 2025: '05-29' };

/** The four holidays that every canton keeps. */
export const HOLIDAYS: ReadonlyMap<Day, string> = new Map(
  Object.entries(ASCENSION_BY_YEAR).flatMap(([year, ascension]): [Day, string][] => [
    [day(`${year}-01-01`), 'New Year'],
    [day(`${year}-${ascension}`), 'Ascension'],
    [day(`${year}-08-01`), 'National Day'],
    [day(`${year}-12-25`), 'Christmas'],
  ]),
);

export const isDeliveryDay = (date: Day): boolean =>
  weekdayOf(date) !== SUNDAY && !HOLIDAYS.has(date);

export const deliveryDayFrom = (date: Day): Day =>
  isDeliveryDay(date) ? date : deliveryDayFrom(date + 1);
