import { range } from 'd3-array';
import { randomStream, type Random } from './random';
import { HUBS } from './reference/cantons';
import { DAYPARTS, isBottleneck } from './slots';
import { day, HOUR, MINUTE, momentOf } from './time';
import type { Daypart, Delivery, Hub, Order, Slot } from './world';

const DRIVERS_PER_DAYPART: Record<Hub, number> = { Zurich: 3, Bern: 2, Lausanne: 2 };
/** How much likelier a driver is to work their usual daypart than another. */
const USUAL_SHIFT_WEIGHT = 6;
const DUE_HOURS: Record<Daypart, readonly number[]> = {
  morning: [9, 10, 11, 12],
  afternoon: [14, 15, 16, 17],
  evening: [19, 20, 21],
};
/** A trip's length varies; the promise leaves enough time for about 94% of them. */
const TRIP_MINUTES = { shape: 6, mean: 48, allowed: 86 };
const MINUTES_PER_KM = 0.07;
/** Zurich evenings fall behind gradually during 2024, and stay there. */
const CONGESTION = { from: day('2024-01-01'), buildUpDays: 300, minutes: 24 };
const RATED_SHARE = 0.4;

interface Driver {
  id: number;
  hub: Hub;
  usualDaypart: Daypart;
  extraMinutes: number;
}

const clamp = (value: number, min: number, max: number): number =>
  Math.min(max, Math.max(min, value));

export const isLate = ({ deliveredAt, dueAt }: Delivery): boolean => deliveredAt > dueAt;

function hireDrivers(random: Random): Driver[] {
  return HUBS.flatMap((hub) =>
    range(DRIVERS_PER_DAYPART[hub]).flatMap(() =>
      DAYPARTS.map((usualDaypart) => ({ hub, usualDaypart })),
    ),
  ).map((post, index) => ({ ...post, id: index + 1, extraMinutes: random.normal(0, 2.5) }));
}

function congestionMinutes(slot: Slot): number {
  if (!isBottleneck(slot)) return 0;
  return CONGESTION.minutes * clamp((slot.day - CONGESTION.from) / CONGESTION.buildUpDays, 0, 1);
}

function drawRating(random: Random, delayMinutes: number): number | null {
  if (!random.chance(RATED_SHARE)) return null;
  const annoyance = delayMinutes > 0 ? 1 + delayMinutes / 30 : 0;
  return clamp(Math.round(random.normal(4.45 - annoyance, 0.8)), 1, 5);
}

/** Returns a function that drives an order to its customer. One driver serves a whole slot. */
export function courier(seed: number): (order: Order, slot: Slot) => Delivery {
  const random = randomStream(seed, 'deliveries');
  const drivers = hireDrivers(random);
  const rota = new Map<Slot, Driver>();
  const drawDriver = (slot: Slot): Driver =>
    random.sampler(
      drivers.filter(({ hub }) => hub === slot.hub),
      ({ usualDaypart }) => (usualDaypart === slot.daypart ? USUAL_SHIFT_WEIGHT : 1),
    )();

  return ({ id, customer: { distanceKm } }, slot) => {
    const driver = rota.get(slot) ?? drawDriver(slot);
    rota.set(slot, driver);
    const dueAt = momentOf(slot.day, random.pick(DUE_HOURS[slot.daypart]) * HOUR);
    // Whole minutes, so that every way of measuring a delay gives the same figure.
    const delayMinutes = Math.round(
      random.gamma(TRIP_MINUTES.shape, TRIP_MINUTES.mean) +
        distanceKm * MINUTES_PER_KM +
        driver.extraMinutes +
        congestionMinutes(slot) -
        TRIP_MINUTES.allowed,
    );
    return {
      orderId: id,
      slot,
      driverId: driver.id,
      distanceKm,
      dueAt,
      deliveredAt: dueAt + delayMinutes * MINUTE,
      rating: drawRating(random, delayMinutes),
    };
  };
}
