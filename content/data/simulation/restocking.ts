import { mean, sum } from 'd3-array';
import type { Random } from './random';
import { deliveryDayFrom } from './reference/calendar';
import { day, daysBetween, LAST_DAY, type Day } from './time';

export const FIRST_STOCK_DAY = day('2025-01-01');

const DAYS_BETWEEN_ORDERS = [6, 11] as const;
/** Safety stock lasts this many days, so a later delivery finds the shelf empty. */
const SAFETY_DAYS = 4;
const LONGEST_EXTRA_WAIT = 4;

export interface Supplier {
  name: string;
  leadDays: number;
  /** The share of deliveries that come later than the safety stock lasts. */
  failureRate: number;
}

export interface Replenishment {
  placedDay: Day;
  /** Null while it is still on its way. */
  receivedDay: Day | null;
  quantity: number;
}

export interface StockCount {
  day: Day;
  opening: number;
  received: number;
  sold: number;
  wasted: number;
  closing: number;
}

interface Shelf {
  supplier: Supplier;
  wasteRate: number;
  soldOn: (day: Day) => number;
}

interface Trip {
  placedDay: Day;
  arrivalDay: Day;
  /** The share of the safety stock that is still there when it arrives. */
  safetyLeft: number;
}

function drawTrip(random: Random, { supplier, soldOn }: Shelf, placedDay: Day): Trip {
  const dueDay = placedDay + supplier.leadDays;
  if (!random.chance(supplier.failureRate)) {
    const arrivalDay = deliveryDayFrom(dueDay + (random.chance(0.15) ? 1 : 0));
    const unused = 1 - (arrivalDay - dueDay) / SAFETY_DAYS;
    return { placedDay, arrivalDay, safetyLeft: Math.max(0, random.normal(unused, 0.45)) };
  }
  const lateDay = deliveryDayFrom(dueDay + SAFETY_DAYS + random.int(0, 4));
  const neededDay = daysBetween(lateDay, lateDay + LONGEST_EXTRA_WAIT).find((on) => soldOn(on) > 0);
  return { placedDay, arrivalDay: neededDay ?? lateDay, safetyLeft: 0 };
}

function drawTrips(random: Random, shelf: Shelf): Trip[] {
  const trips: Trip[] = [];
  let placedDay = deliveryDayFrom(FIRST_STOCK_DAY + random.int(0, 7));
  while (placedDay <= LAST_DAY) {
    const trip = drawTrip(random, shelf, placedDay);
    trips.push(trip);
    const nextDay = placedDay + random.int(...DAYS_BETWEEN_ORDERS);
    placedDay = deliveryDayFrom(Math.max(nextDay, trip.arrivalDay));
  }
  return trips;
}

/**
 * A year of one product at one hub. Its sales are already fixed by the orders, so stock is worked
 * out backwards: each delivery brings what will go out before the next, plus what is left by then.
 */
export function restock(
  random: Random,
  shelf: Shelf,
): { counts: StockCount[]; replenishments: Replenishment[] } {
  const days = daysBetween(FIRST_STOCK_DAY, LAST_DAY);
  const dailySales = mean(days, shelf.soldOn) ?? 0;
  const safetyStock = 2 + SAFETY_DAYS * dailySales;
  const waste = new Map(days.map((on) => [on, random.poisson(dailySales * shelf.wasteRate)]));
  const outflow = (on: Day): number =>
    on > LAST_DAY ? dailySales : shelf.soldOn(on) + (waste.get(on) ?? 0);
  const trips = drawTrips(random, shelf);

  function stockNeededOn(from: Day): number {
    const next = trips.find(({ arrivalDay }) => arrivalDay > from);
    const until = next?.arrivalDay ?? Math.max(from + DAYS_BETWEEN_ORDERS[0], LAST_DAY + 1);
    const left = safetyStock * (next?.safetyLeft ?? 1);
    return Math.round(sum(daysBetween(from, until - 1), outflow) + left);
  }

  const replenishments: Replenishment[] = [];
  const counts: StockCount[] = [];
  for (const [on, wasted] of waste) {
    const opening = counts.at(-1)?.closing ?? stockNeededOn(on);
    const trip = trips.find(({ arrivalDay }) => arrivalDay === on);
    const received = trip ? Math.max(0, stockNeededOn(on) - opening) : 0;
    if (trip && received > 0) {
      replenishments.push({ placedDay: trip.placedDay, receivedDay: on, quantity: received });
    }
    const sold = shelf.soldOn(on);
    counts.push({
      day: on,
      opening,
      received,
      sold,
      wasted,
      closing: opening + received - sold - wasted,
    });
  }
  for (const { placedDay } of trips.filter(({ arrivalDay }) => arrivalDay > LAST_DAY)) {
    const quantity = Math.ceil(dailySales * random.int(...DAYS_BETWEEN_ORDERS));
    if (quantity > 0) replenishments.push({ placedDay, receivedDay: null, quantity });
  }
  return { counts, replenishments };
}
