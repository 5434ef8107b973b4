import { cross, group } from 'd3-array';
import { randomStream } from './random';
import { deliveryDayFrom, isDeliveryDay } from './reference/calendar';
import { HUBS } from './reference/cantons';
import { daysBetween, FIRST_DAY, LAST_DAY, type Day } from './time';
import type { Daypart, Hub, Slot, Variant } from './world';

export const DAYPARTS: readonly Daypart[] = ['morning', 'afternoon', 'evening'];

const DAYPART_DEMAND: Record<Daypart, number> = { morning: 28, afternoon: 24, evening: 48 };
const CAPACITY: Record<Variant, { usual: number; bottleneck: number }> = {
  full: { usual: 24, bottleneck: 10 },
  twin: { usual: 5, bottleneck: 1 },
};

export const isBottleneck = ({ hub, daypart }: Pick<Slot, 'hub' | 'daypart'>): boolean =>
  hub === 'Zurich' && daypart === 'evening';

export const isFull = (slot: Slot): boolean => slot.booked >= slot.capacity;

/** Both lookups give null for a delivery that falls after the data ends. */
export interface Timetable {
  slots: Slot[];
  drawWanted(hub: Hub, orderDay: Day): Slot | null;
  /** The latest slot with room on that day, or else on the first later day that has one. */
  findRoom(hub: Hub, from: Day): Slot | null;
}

export function openTimetable(seed: number, variant: Variant): Timetable {
  const random = randomStream(seed, 'slots');
  const days = daysBetween(FIRST_DAY, LAST_DAY).filter(isDeliveryDay);
  const slots = cross(days, cross(HUBS, DAYPARTS)).map(([day, [hub, daypart]], index): Slot => ({
    id: index + 1,
    hub,
    day,
    daypart,
    capacity: CAPACITY[variant][isBottleneck({ hub, daypart }) ? 'bottleneck' : 'usual'],
    booked: 0,
  }));
  const byHubAndDay = group(
    slots,
    ({ hub }) => hub,
    ({ day }) => day,
  );
  const slotsOn = (hub: Hub, day: Day): Slot[] => byHubAndDay.get(hub)?.get(day) ?? [];

  function drawWanted(hub: Hub, orderDay: Day): Slot | null {
    const day = deliveryDayFrom(orderDay + random.int(1, 2));
    const daypart = random.choose(DAYPART_DEMAND);
    return slotsOn(hub, day).find((slot) => slot.daypart === daypart) ?? null;
  }

  function findRoom(hub: Hub, from: Day): Slot | null {
    if (from > LAST_DAY) return null;
    return slotsOn(hub, from).findLast((slot) => !isFull(slot)) ?? findRoom(hub, from + 1);
  }

  return { slots, drawWanted, findRoom };
}
