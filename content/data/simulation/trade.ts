import type { Shop } from './baskets';
import { checkout } from './checkout';
import type { Shopper } from './customers';
import { courier, isLate } from './deliveries';
import { firstOrderStopRate, type Wish } from './demand';
import { randomStream } from './random';
import { isFull, type Timetable } from './slots';
import { dayOf, type Moment } from './time';
import type { Order, OrderStatus, Slot, World } from './world';

/** First orders are never cancelled or lost; over all orders these make 4% and two thirds. */
const REPEAT_CANCEL_RATE = 0.044;
const REPEAT_LOSS_RATE = 0.73;

type Trade = Pick<World, 'orders' | 'turnaways' | 'deliveries'>;

/** Plays the wishes through in time order, since each booking leaves less room for the next. */
export function trade(shop: Shop, timetable: Timetable, wishes: readonly Wish[]): Trade {
  const random = randomStream(shop.seed, 'trade');
  const checkOut = checkout(shop);
  const deliver = courier(shop.seed);
  const { orders, turnaways, deliveries }: Trade = { orders: [], turnaways: [], deliveries: [] };
  /** When the first delivery reached each customer whom it won over. */
  const wonOverAt = new Map<Shopper, Moment>();

  function place(wish: Wish, status: OrderStatus, slot: Slot | null = null): Order {
    const order = checkOut(wish, { id: orders.length + 1, status, slot });
    orders.push(order);
    return order;
  }

  function book(wish: Wish, slot: Slot | null): Order {
    if (!slot) return place(wish, 'open');
    slot.booked += 1;
    const order = place(wish, 'delivered', slot);
    const delivery = deliver(order, slot);
    deliveries.push(delivery);
    if (wish.isFirst && !random.chance(firstOrderStopRate(wish.shopper, isLate(delivery)))) {
      wonOverAt.set(wish.shopper, delivery.deliveredAt);
    }
    return order;
  }

  function turnAway(wish: Wish, slot: Slot): void {
    const isLost = !wish.isFirst && random.chance(REPEAT_LOSS_RATE);
    const orderId = isLost ? null : book(wish, timetable.findRoom(slot.hub, slot.day)).id;
    turnaways.push({ slot, customerId: wish.shopper.customer.id, orderId });
  }

  for (const wish of wishes) {
    const { shopper, at, isFirst } = wish;
    if (!isFirst && at < (wonOverAt.get(shopper) ?? Infinity)) continue;
    const wanted = timetable.drawWanted(shopper.customer.hub, dayOf(at));
    if (!isFirst && random.chance(REPEAT_CANCEL_RATE)) place(wish, 'cancelled');
    else if (wanted && isFull(wanted)) turnAway(wish, wanted);
    else book(wish, wanted);
  }
  return { orders, turnaways, deliveries };
}
