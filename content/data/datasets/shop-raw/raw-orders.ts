import { groups, sort, sum } from 'd3-array';
import { randomStream, type Random } from '../../simulation/random';
import {
  dayOf,
  HOUR,
  isoMoment,
  LAST_DAY,
  momentOf,
  monthStart,
  yearOf,
  type Day,
} from '../../simulation/time';
import type { Centimes, Hub, Order, OrderStatus, World } from '../../simulation/world';
import { defineTable } from '../../table';
import { sample } from '../planting';
import { mixedAmounts, mixedDates, strayCaseOrSpaces } from './dirt';

const EXPORT_YEAR = 2025;
const EXPORT_TIME = 3 * HOUR;
const SHARES = { copies: 0.02, earlierExports: 0.03, testOrders: 0.005 };
const TEST_ORDERS = { firstId: 900_001, customerId: 0, amounts: [100, 9_999, 12_345, 50_000] };

interface OrderState {
  id: number;
  customerId: number;
  orderDay: Day;
  status: OrderStatus;
  hub: Hub;
  amount: Centimes;
  /** A row is exported in the night after it changes. */
  changeDay: Day;
}

type Field = 'id' | 'customerId' | 'date' | 'status' | 'hub' | 'amount' | 'exportedAt';

const exportedOrders = (world: World): Order[] =>
  world.orders.filter((order) => yearOf(dayOf(order.orderedAt)) === EXPORT_YEAR);

function finalState(order: Order): OrderState {
  const orderDay = dayOf(order.orderedAt);
  const cancelDay = Math.min(orderDay + 1, LAST_DAY);
  return {
    id: order.id,
    customerId: order.customer.id,
    orderDay,
    status: order.status,
    hub: order.customer.hub,
    amount: order.netAmount,
    changeDay: order.slot?.day ?? (order.status === 'cancelled' ? cancelDay : orderDay),
  };
}

function statesOf(world: World, random: Random): OrderState[] {
  const finals = exportedOrders(world).map(finalState);
  const changed = finals.filter((state) => state.changeDay > state.orderDay);
  const earlier = sample(random, changed, finals.length * SHARES.earlierExports).map(
    (state): OrderState => ({ ...state, status: 'open', changeDay: state.orderDay }),
  );
  const models = sample(random, finals, finals.length * SHARES.testOrders);
  const tests = sort(models, (state) => state.id).map((state, i) => ({
    ...state,
    id: TEST_ORDERS.firstId + i,
    customerId: TEST_ORDERS.customerId,
    amount: random.pick(TEST_ORDERS.amounts),
  }));
  return [...finals, ...earlier, ...tests];
}

function exportOrders(world: World): Record<Field, string>[] {
  const random = randomStream(world.seed, 'raw-orders');
  const writeDate = mixedDates(random);
  const writeStatus = strayCaseOrSpaces(random);
  const writeAmount = mixedAmounts(random);
  const rows = statesOf(world, random).map((state) => ({
    id: String(state.id),
    customerId: String(state.customerId),
    date: writeDate(state.orderDay),
    status: writeStatus(state.status),
    hub: state.hub,
    amount: writeAmount(state.amount),
    exportedAt: isoMoment(momentOf(state.changeDay + 1, EXPORT_TIME)),
  }));
  const copies = sample(random, rows, rows.length * SHARES.copies);
  // Shuffled first, so that position says nothing about which export of an order is the latest.
  return sort(random.shuffled([...rows, ...copies]), (row) => Number(row.id));
}

export const rawOrders = defineTable({
  name: 'raw_orders',
  description: 'The nightly exports of 2025 orders, all text, with copies and test orders.',
  rows: exportOrders,
  columns: {
    order_id: ['text', 'Identifies the order, which may have several rows.', (row) => row.id],
    customer_id: ['text', 'Who ordered; 0 marks a test order.', (row) => row.customerId],
    order_date: ['text', 'Day of the order, as yyyy-mm-dd or dd.mm.yyyy.', (row) => row.date],
    status: ['text', 'delivered, cancelled or open, in untidy spellings.', (row) => row.status],
    hub: ['text', 'Zurich, Bern or Lausanne.', (row) => row.hub],
    net_amount: [
      'text',
      'Amount, like 84.50, CHF 84.50, 84,50 or 8450 (centimes).',
      (row) => row.amount,
    ],
    exported_at: ['text', 'Time of the export, as yyyy-mm-dd hh:mm:ss.', (row) => row.exportedAt],
  },
  sortKey: [],
});

export const controlTotals = defineTable({
  name: 'control_totals',
  description: 'One row per month of 2025, with the totals that the cleaned orders must match.',
  rows: (world) =>
    groups(
      exportedOrders(world).filter((order) => order.status === 'delivered'),
      (order) => monthStart(dayOf(order.orderedAt)),
    ),
  columns: {
    month_date: ['date', 'First day of the month in which the orders were placed.', ([day]) => day],
    order_count: ['integer', 'Number of delivered orders.', ([, orders]) => orders.length],
    net_revenue: [
      'money',
      'Net amount of the delivered orders, in CHF.',
      ([, orders]) => sum(orders, (order) => order.netAmount),
    ],
  },
  sortKey: ['month_date'],
});
