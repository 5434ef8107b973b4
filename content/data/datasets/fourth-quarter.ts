import { day, daysBetween, LAST_DAY, momentOf } from '../simulation/time';
import type { Order, World } from '../simulation/world';

/** Web traffic and the logs of the data platform cover the last quarter only. */
export const QUARTER_START = day('2025-10-01');
export const QUARTER_DAYS = daysBetween(QUARTER_START, LAST_DAY);

export function quarterOrders(world: World): Order[] {
  return world.orders.filter((order) => order.orderedAt >= momentOf(QUARTER_START));
}
