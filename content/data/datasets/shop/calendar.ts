import { HOLIDAYS, isDeliveryDay } from '../../simulation/reference/calendar';
import { daysBetween, FIRST_DAY, LAST_DAY } from '../../simulation/time';
import { defineTable } from '../../table';

export const calendar = defineTable({
  name: 'calendar',
  description: 'One row per day from 2023-01-01 to 2025-12-31.',
  rows: () => daysBetween(FIRST_DAY, LAST_DAY),
  columns: {
    calendar_date: ['date', 'The day.', (day) => day],
    holiday: [
      'text',
      'Name of the national holiday; NULL on other days.',
      (day) => HOLIDAYS.get(day) ?? null,
    ],
    is_delivery_day: ['boolean', 'False on Sundays and national holidays.', isDeliveryDay],
  },
  sortKey: ['calendar_date'],
});
