import { group, sum } from 'd3-array';
import { francs, roundTo } from './money';
import { randomStream } from './random';
import { HUB_SHARES } from './reference/cantons';
import { dayOf, FIRST_DAY, monthStart, yearOf, type Day } from './time';
import { deliveredOrders, type Centimes, type Hub, type World } from './world';

const MONTHLY_OVERHEAD = { atOpening: francs(20_000), yearlyRise: francs(2300) };
/** The plan's costs as shares of its revenue. It foresaw no rise in dairy costs. */
const PLANNED_SHARE = { cogs: 0.62, fulfilment: 0.168 };
const BUDGET_STEP = francs(100);

export interface LedgerEntry {
  month: Day;
  hub: Hub;
  account: 'net_revenue' | 'cogs' | 'fulfilment' | 'marketing' | 'overhead';
  actual: Centimes;
  budget: Centimes;
}

/** The monthly accounts of each hub, with orders booked in the month they were placed. */
export function keepLedger(world: World): LedgerEntry[] {
  const { seed, scale, turnaways, marketingSpend } = world;
  const random = randomStream(seed, 'ledger');
  const delivered = group(
    deliveredOrders(world),
    ({ orderedAt }) => monthStart(dayOf(orderedAt)),
    ({ customer }) => customer.hub,
  );
  const lost = group(
    turnaways.filter(({ orderId }) => orderId === null),
    ({ slot }) => monthStart(slot.day),
    ({ slot }) => slot.hub,
  );

  return marketingSpend.flatMap(({ month, hub, amount: marketing }) => {
    const sales = delivered.get(month)?.get(hub) ?? [];
    const revenue = sum(sales, ({ netAmount }) => netAmount);
    // The plan counted on all demand, including the orders that full slots lost.
    const demand = 1 + (lost.get(month)?.get(hub)?.length ?? 0) / sales.length;
    const plan = random.logNormal(revenue * demand, 0.05);
    const years = yearOf(month) - yearOf(FIRST_DAY);
    const overhead =
      (MONTHLY_OVERHEAD.atOpening + years * MONTHLY_OVERHEAD.yearlyRise) * HUB_SHARES[hub] * scale;

    const entry = (
      account: LedgerEntry['account'],
      actual: number,
      budget: number,
    ): LedgerEntry => ({
      month,
      hub,
      account,
      actual: Math.round(actual),
      budget: roundTo(BUDGET_STEP * scale, budget),
    });
    return [
      entry('net_revenue', revenue, plan),
      entry(
        'cogs',
        sum(sales, ({ cogs }) => cogs),
        plan * PLANNED_SHARE.cogs,
      ),
      entry(
        'fulfilment',
        sum(sales, (order) => order.fulfilmentCost),
        plan * PLANNED_SHARE.fulfilment,
      ),
      entry('marketing', marketing, random.logNormal(marketing, 0.08)),
      entry('overhead', random.logNormal(overhead, 0.03), overhead),
    ];
  });
}
