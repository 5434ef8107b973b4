import { randomStream } from '../../simulation/random';
import { day, dayOf, type Day } from '../../simulation/time';
import type { Customer, Order, World } from '../../simulation/world';
import { defineTable } from '../../table';
import { quota } from '../planting';
import { netRevenue, purchasesAround } from './purchases';

const SNAPSHOTS = ['2025-04-01', '2025-07-01', '2025-10-01'].map(day);
const ACTIVITY_DAYS = 90;

interface ActiveCustomer {
  customer: Customer;
  snapshot: Day;
  recency: number;
  before: Order[];
  after: Order[];
  isWinbackSent: boolean;
}

function activeCustomersOf(world: World): ActiveCustomer[] {
  const random = randomStream(world.seed, 'win-back');
  // The offer goes out once the outcome is known, which makes the flag a leak.
  const reachesChurned = quota(random, 19, 20);
  const reachesRetained = quota(random, 1, 100);
  return SNAPSHOTS.flatMap((snapshot) =>
    world.customers.flatMap((customer) => {
      const { before, after } = purchasesAround(world, customer.id, snapshot, ACTIVITY_DAYS);
      const latest = before.at(-1);
      if (!latest) return [];
      const recency = snapshot - dayOf(latest.orderedAt);
      const isWinbackSent = after.length === 0 ? reachesChurned() : reachesRetained();
      return [{ customer, snapshot, recency, before, after, isWinbackSent }];
    }),
  );
}

export const churnFeatures = defineTable({
  name: 'churn_features',
  description: 'One row per snapshot and customer with a delivered order in the 90 days before it.',
  rows: activeCustomersOf,
  columns: {
    customer_id: ['integer', 'The customer, as in customers.', (row) => row.customer.id],
    snapshot_date: ['date', '1 April, 1 July or 1 October 2025.', (row) => row.snapshot],
    recency_days: ['integer', 'Days from the latest order to the snapshot.', (row) => row.recency],
    orders_90d: ['integer', 'Delivered orders in the 90 days before.', (row) => row.before.length],
    revenue_90d: [
      'money',
      'Net revenue in the 90 days before, in CHF.',
      (row) => netRevenue(row.before),
    ],
    tenure_days: [
      'integer',
      'Days from sign-up to the snapshot.',
      (row) => row.snapshot - row.customer.signupDay,
    ],
    is_winback_sent: [
      'boolean',
      'Whether a win-back offer went out at the end of the following 90 days.',
      (row) => row.isWinbackSent,
    ],
    is_churned: [
      'boolean',
      'True without a delivered order in the 90 days from the snapshot.',
      (row) => row.after.length === 0,
    ],
    next_revenue: [
      'money',
      'Net revenue in the 90 days from the snapshot, in CHF.',
      (row) => netRevenue(row.after),
    ],
  },
  sortKey: ['snapshot_date', 'customer_id'],
});
