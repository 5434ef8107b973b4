import { cross } from 'd3-array';
import { apportion } from './apportion';
import { francs } from './money';
import { randomStream } from './random';
import { HUB_SHARES, HUBS } from './reference/cantons';
import { daysBetween, FIRST_DAY, LAST_DAY, monthStart } from './time';
import type { MarketingSpend } from './world';

/** Francs spent on advertising in each quarter, from the launch on. */
const QUARTERLY_SPEND = [
  21_000, 13_500, 12_000, 15_500, 15_000, 15_500, 13_500, 17_000, 16_000, 16_500, 14_500, 18_000,
];

export function drawMarketingSpend(seed: number, scale: number): MarketingSpend[] {
  const random = randomStream(seed, 'marketing');
  const months = [...new Set(daysBetween(FIRST_DAY, LAST_DAY).map(monthStart))];
  return QUARTERLY_SPEND.flatMap((total, quarter) =>
    apportion(
      francs(total * scale),
      cross(months.slice(3 * quarter, 3 * quarter + 3), HUBS),
      ([, hub]) => random.logNormal(HUB_SHARES[hub], 0.08),
    ).map(([[month, hub], amount]) => ({ month, hub, amount })),
  );
}
