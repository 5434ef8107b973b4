import type { Shopper } from './customers';
import { randomStream } from './random';
import { day, type Day } from './time';
import type { Arm } from './world';

export const REMINDER_START = day('2025-07-07');
export const REMINDER_DAYS = 84;
export const REMINDER_LIFT = 1.2;

/** Splits everyone who ordered before the test into two equal arms, by customer id. */
export function drawReminderArms(seed: number, shoppers: readonly Shopper[]): Map<number, Arm> {
  const buyers = shoppers.filter(
    ({ kind, firstDay }) => kind !== 'browser' && firstDay < REMINDER_START,
  );
  const drawn = randomStream(seed, 'reminder-arms').shuffled(buyers);
  const treated = new Set(drawn.slice(0, Math.floor(buyers.length / 2)));
  return new Map(
    buyers.map((buyer) => [buyer.customer.id, treated.has(buyer) ? 'treatment' : 'control']),
  );
}

/** How much more often than usual a customer in `arm` orders on that day. */
export function reminderEffect(arm: Arm | undefined, date: Day): number {
  const isRunning = date >= REMINDER_START && date < REMINDER_START + REMINDER_DAYS;
  return arm === 'treatment' && isRunning ? REMINDER_LIFT : 1;
}
