import { REMINDER_DAYS, REMINDER_START } from '../../simulation/reminder-test';
import { defineTable } from '../../table';
import { netRevenue, purchasesAround } from './purchases';

export const reminderTest = defineTable({
  name: 'reminder_test',
  description: 'One row per earlier buyer in the test of reminders that began on 2025-07-07.',
  rows: (world) =>
    [...world.reminderArms].map(([customerId, arm]) => ({
      customerId,
      arm,
      ...purchasesAround(world, customerId, REMINDER_START, REMINDER_DAYS),
    })),
  columns: {
    customer_id: ['integer', 'The buyer, as in customers.', (row) => row.customerId],
    arm: ['text', 'control or treatment (got reminders), chosen at random.', (row) => row.arm],
    pre_revenue: [
      'money',
      'Net revenue in the 84 days before 2025-07-07, in CHF.',
      (row) => netRevenue(row.before),
    ],
    post_revenue: [
      'money',
      'Net revenue in the 84 days from 2025-07-07, in CHF.',
      (row) => netRevenue(row.after),
    ],
  },
  sortKey: ['customer_id'],
});
