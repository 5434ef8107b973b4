import type { Shopper } from './customers';
import { randomStream, type Random } from './random';
import { REMINDER_LIFT, reminderEffect } from './reminder-test';
import { PEAK_SEASON_WEIGHT, seasonWeight } from './seasons';
import { HOUR, LAST_DAY, momentOf, type Day, type Moment } from './time';
import type { Arm } from './world';

const DAYS_A_MONTH = 365.25 / 12;
const MONTHLY_ORDERS = { shape: 1.5, mean: 0.83 };
const MONTHLY_STOP_RATE = 0.035;
const FIRST_ORDER_HOUR = 6;
/** From 06:00 to midnight, with peaks at lunch and after dinner. */
const HOUR_WEIGHTS = [1, 3, 4, 5, 5, 6, 8, 6, 4, 4, 5, 6, 7, 9, 11, 9, 5, 2];
const PEAK_WEIGHT = PEAK_SEASON_WEIGHT * REMINDER_LIFT;

/** A wish to order, which a bad start or a full slot may still prevent. */
export interface Wish {
  shopper: Shopper;
  at: Moment;
  isFirst: boolean;
}

/** The share of buyers who never come back after their first delivery. */
export function firstOrderStopRate({ kind }: Shopper, wasLate: boolean): number {
  if (kind === 'bargain-hunter') return 0.8;
  return wasLate ? 0.45 : 0.2;
}

/** A Poisson process at the customer's own rate, drawn at its peak and thinned to each day's. */
function drawReturnDays(random: Random, shopper: Shopper, arm: Arm | undefined): Day[] {
  const monthlyOrders = random.gamma(MONTHLY_ORDERS.shape, MONTHLY_ORDERS.mean);
  const meanGap = DAYS_A_MONTH / (monthlyOrders * PEAK_WEIGHT);
  const start = shopper.firstDay + 1;
  const end = Math.min(LAST_DAY + 1, start + random.exponential(DAYS_A_MONTH / MONTHLY_STOP_RATE));
  const days: Day[] = [];
  for (let at = start + random.exponential(meanGap); at < end; at += random.exponential(meanGap)) {
    const date = Math.floor(at);
    if (!random.chance((seasonWeight(date) * reminderEffect(arm, date)) / PEAK_WEIGHT)) continue;
    days.push(date);
    if (shopper.kind === 'bargain-hunter' && random.chance(0.5)) break;
  }
  return days;
}

/** Every wish to order, earliest first. */
export function drawWishes(
  seed: number,
  shoppers: readonly Shopper[],
  reminderArms: ReadonlyMap<number, Arm>,
): Wish[] {
  const random = randomStream(seed, 'demand');
  const drawHour = random.sampler([...HOUR_WEIGHTS.entries()], ([, weight]) => weight);
  const during = (date: Day): Moment =>
    momentOf(date, (FIRST_ORDER_HOUR + drawHour()[0]) * HOUR + random.int(0, HOUR - 1));

  return shoppers
    .filter(({ kind }) => kind !== 'browser')
    .flatMap((shopper) =>
      [
        shopper.firstDay,
        ...drawReturnDays(random, shopper, reminderArms.get(shopper.customer.id)),
      ].map((date, index) => ({ shopper, at: during(date), isFirst: index === 0 })),
    )
    .sort((a, b) => a.at - b.at);
}
