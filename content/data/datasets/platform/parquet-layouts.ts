import { sort } from 'd3-array';
import { apportion } from '../../simulation/apportion';
import type { Random } from '../../simulation/random';
import { dayOf, isoDate } from '../../simulation/time';
import type { Centimes, Hub, World } from '../../simulation/world';

const ROW_GROUPS = 120;
const BUNDLES = 48_000;
const CUSTOMERS = 1_000_000;

export const LAYOUTS = ['random', 'by_date', 'by_customer'] as const;
export type Layout = (typeof LAYOUTS)[number];

/** A run of like orders. Twelve million rows are modelled as bundles that layouts move whole. */
export interface Bundle {
  firstId: number;
  rows: number;
  date: string;
  customerId: number;
  hub: Hub;
  voucher: string | null;
  amount: Centimes;
}

/** In order of time, with the shop's own mix of days, hubs, vouchers and amounts. */
export function drawBundles(world: World, random: Random): Bundle[] {
  const models = Array.from({ length: BUNDLES }, () => random.pick(world.orders));
  let nextId = 1;
  return sort(models, (order) => order.id).map((order) => {
    const rows = random.int(100, 400);
    nextId += rows;
    return {
      firstId: nextId - rows,
      rows,
      date: isoDate(dayOf(order.orderedAt)),
      customerId: random.int(1, CUSTOMERS),
      hub: order.customer.hub,
      voucher: order.voucherCode,
      amount: order.netAmount,
    };
  });
}

export function rowGroupsOf(bundles: Bundle[], layout: Layout, random: Random): Bundle[][] {
  const arrange = {
    random: () => random.shuffled(bundles),
    by_date: () => [...bundles],
    by_customer: () => sort(bundles, (bundle) => bundle.customerId),
  };
  const queue = arrange[layout]();
  const sizes = Array.from({ length: ROW_GROUPS }, () => random.uniform(0.9, 1.1));
  return apportion(BUNDLES, sizes, (size) => size).map(([, count]) => queue.splice(0, count));
}
