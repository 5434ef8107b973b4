import { basketFiller, cogsOf, goodsAmountOf, type Shop } from './baskets';
import type { Wish } from './demand';
import { francs } from './money';
import { randomStream } from './random';
import { day, dayOf, type Day } from './time';
import { VOUCHER } from './voucher-test';
import type { Customer, Order, PaymentMethod, Segment } from './world';

const APP_SHARE: Record<Segment, number> = { single: 0.75, family: 0.4, business: 0.2 };
const INVOICE_SHARE: Record<Segment, number> = { single: 0.08, family: 0.15, business: 0.6 };
const TWINT_AFFINITY: Record<Segment, number> = { single: 1.2, family: 1, business: 0.25 };
const TWINT_TREND = { on: day('2023-08-15'), share: 0.3, gainADay: 0.078 / 365 };
/** The share of orders in which a customer keeps to their usual platform and way to pay. */
const HABIT_STRENGTH = 0.7;
const DELIVERY_FEE = francs(6.9);
const FREE_DELIVERY_FROM = francs(100);
const FULFILMENT = { perOrder: francs(13), perLine: francs(0.6) };

/** Where a customer stands, from 0 to 1, in the queue for the app and for TWINT. */
interface Leaning {
  platform: number;
  payment: number;
}

type Booking = Pick<Order, 'id' | 'status' | 'slot'>;

function paymentMethod({ payment }: Leaning, segment: Segment, date: Day): PaymentMethod {
  const twintShare = TWINT_TREND.share + (date - TWINT_TREND.on) * TWINT_TREND.gainADay;
  if (payment < twintShare * TWINT_AFFINITY[segment]) return 'twint';
  return payment < 1 - INVOICE_SHARE[segment] ? 'card' : 'invoice';
}

/** Returns a function that turns a wish into an order, with its basket and amounts. */
export function checkout(shop: Shop): (wish: Wish, booking: Booking) => Order {
  const random = randomStream(shop.seed, 'checkout');
  const fillBasket = basketFiller(shop);
  const habits = new Map<Customer, Leaning>();

  function drawLeaning(customer: Customer): Leaning {
    const whim = { platform: random.uniform(), payment: random.uniform() };
    const habit = habits.get(customer) ?? whim;
    habits.set(customer, habit);
    return random.chance(HABIT_STRENGTH) ? habit : whim;
  }

  return ({ shopper: { customer }, at, isFirst }, { id, status, slot }) => {
    const { segment } = customer;
    const leaning = drawLeaning(customer);
    const platform = leaning.platform < APP_SHARE[segment] ? 'app' : 'web';
    const voucher = isFirst && customer.channel === 'voucher' ? VOUCHER : null;
    const minimumGoods = voucher?.minimumGoods ?? 0;
    const lines = fillBasket({ day: dayOf(at), segment, platform, minimumGoods });
    const goodsAmount = goodsAmountOf(lines);
    const discount = voucher?.discount ?? 0;
    const deliveryFee = goodsAmount < FREE_DELIVERY_FROM ? DELIVERY_FEE : 0;
    return {
      id,
      customer,
      orderedAt: at,
      status,
      slot,
      platform,
      paymentMethod: paymentMethod(leaning, segment, dayOf(at)),
      voucherCode: voucher?.code ?? null,
      lines,
      goodsAmount,
      discount,
      deliveryFee,
      netAmount: goodsAmount - discount + deliveryFee,
      cogs: cogsOf(lines),
      fulfilmentCost: FULFILMENT.perOrder + FULFILMENT.perLine * lines.length,
    };
  };
}
