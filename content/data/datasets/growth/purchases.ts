import { group, sum } from 'd3-array';
import { momentOf, type Day } from '../../simulation/time';
import { deliveredOrders, type Centimes, type Order, type World } from '../../simulation/world';
import { perWorld } from '../per-world';

const deliveredByCustomer = perWorld((world) =>
  group(deliveredOrders(world), (order) => order.customer.id),
);

/** A customer's delivered orders in the `days` before `pivot`, and in the `days` from it on. */
export function purchasesAround(
  world: World,
  customerId: number,
  pivot: Day,
  days: number,
): { before: Order[]; after: Order[] } {
  const orders = deliveredByCustomer(world).get(customerId) ?? [];
  const from = (first: Day): Order[] =>
    orders.filter(
      ({ orderedAt }) => orderedAt >= momentOf(first) && orderedAt < momentOf(first + days),
    );
  return { before: from(pivot - days), after: from(pivot) };
}

export function netRevenue(orders: readonly Order[]): Centimes {
  return sum(orders, (order) => order.netAmount);
}
