import { group, range, sort, sum } from 'd3-array';
import { randomStream, type Random } from '../../simulation/random';
import { DAY, dayOf, HOUR, LAST_DAY, momentOf, type Day, type Moment } from '../../simulation/time';
import type { Customer, Order, World } from '../../simulation/world';
import { QUARTER_START, quarterOrders } from '../fourth-quarter';
import { dealer, sample } from '../planting';

export type Device = 'ios' | 'android' | 'web';
export type Source = 'direct' | 'organic' | 'search' | 'social' | 'email';

export interface Visit {
  /** The moment of the last step, so that a purchase falls exactly on its order's time. */
  endsAt: Moment;
  device: Device;
  source: Source;
  order: Order | null;
}

export interface Visitor {
  customer: Customer | null;
  /** Oldest first. */
  visits: Visit[];
}

const VISITS_PER_ORDER = 10;
const BROWSING_CUSTOMER_SHARE = 0.3;
const PAUSE_BETWEEN_VISITS = 2 * HOUR;

// Social ads open the journey to a first order and search closes it, so the choice of
// attribution model decides which of the two looks good.
const SOURCE_MIXES = {
  opening: { direct: 11, organic: 14, search: 5, social: 15, email: 5 },
  closing: { direct: 15, organic: 8, search: 15, social: 5, email: 7 },
  habit: { direct: 26, organic: 6, search: 6, social: 2, email: 10 },
  discovery: { direct: 12, organic: 14, search: 11, social: 13, email: 0 },
  comeback: { direct: 20, organic: 11, search: 8, social: 6, email: 5 },
};
const RETURN_CHANCE = { direct: 0.57, organic: 0.46, search: 0.41, social: 0.3, email: 0.6 };

interface Draws {
  random: Random;
  source: Record<keyof typeof SOURCE_MIXES, () => Source>;
  /** A day of the quarter, in proportion to its orders. */
  anyDay: () => Day;
  /** A time of that day, at the hours when people order. */
  timeOn: (day: Day) => Moment;
}

/** Sorts the moments and drops those that crowd one another or lie outside the bounds. */
function spacedOut(moments: Moment[], after: Moment, before: Moment): Moment[] {
  return sort(moments.filter((moment) => moment > after && moment < before)).filter(
    (moment, i, all) => moment - (all[i - 1] ?? -Infinity) >= PAUSE_BETWEEN_VISITS,
  );
}

function buyer(customer: Customer, orders: Order[], { random, source, timeOn }: Draws): Visitor {
  const phone = random.choose({ ios: 52, android: 48 });
  const visits = orders.flatMap((order, i): Visit[] => {
    const previous = orders[i - 1];
    const device = order.platform === 'app' ? phone : 'web';
    const looks = spacedOut(
      range(random.poisson(previous ? 0.5 : 1.6)).map(() =>
        timeOn(dayOf(order.orderedAt) - Math.round(random.exponential(3))),
      ),
      previous ? previous.orderedAt + PAUSE_BETWEEN_VISITS : momentOf(QUARTER_START),
      order.orderedAt - PAUSE_BETWEEN_VISITS,
    );
    const lookSource = (position: number): Source =>
      !previous && position === 0 ? source.opening() : source.comeback();
    return [
      ...looks.map((endsAt, position) => ({
        endsAt,
        device: random.chance(0.7) ? device : random.pick<Device>([phone, 'web']),
        source: lookSource(position),
        order: null,
      })),
      { endsAt: order.orderedAt, device, source: source[previous ? 'habit' : 'closing'](), order },
    ];
  });
  return { customer, visits };
}

function browser(customer: Customer | null, { random, source, anyDay, timeOn }: Draws): Visitor {
  const device = random.choose({ ios: 25, android: 23, web: 52 });
  const firstSource = source.discovery();
  const days = [anyDay()];
  while (random.chance(RETURN_CHANCE[firstSource])) {
    const soon = Math.max(...days) + Math.round(random.exponential(3));
    days.push(random.chance(0.5) ? soon : anyDay());
  }
  const moments = spacedOut(days.map(timeOn), momentOf(QUARTER_START), momentOf(LAST_DAY + 1));
  const visits = moments.map((endsAt, position) => ({
    endsAt,
    device,
    source: position === 0 ? firstSource : source.comeback(),
    order: null,
  }));
  return { customer, visits };
}

/** Everyone who came by in the quarter: its buyers, some idle customers and many strangers. */
export function drawVisitors(world: World): Visitor[] {
  const random = randomStream(world.seed, 'visits');
  const orders = quarterOrders(world);
  const draws: Draws = {
    random,
    source: {
      opening: dealer(random, SOURCE_MIXES.opening),
      closing: dealer(random, SOURCE_MIXES.closing),
      habit: dealer(random, SOURCE_MIXES.habit),
      discovery: dealer(random, SOURCE_MIXES.discovery),
      comeback: dealer(random, SOURCE_MIXES.comeback),
    },
    anyDay: () => dayOf(random.pick(orders).orderedAt),
    timeOn: (day) => momentOf(day, (random.pick(orders).orderedAt + random.int(-HOUR, HOUR)) % DAY),
  };

  const ordersOf = group(orders, (order) => order.customer);
  const visitors = [...ordersOf].map(([customer, own]) => buyer(customer, own, draws));
  const idle = world.customers.filter((customer) => !ordersOf.has(customer));
  const curious = sample(random, idle, idle.length * BROWSING_CUSTOMER_SHARE);

  let missing = orders.length * VISITS_PER_ORDER - sum(visitors, ({ visits }) => visits.length);
  while (missing > 0) {
    const visitor = browser(curious.pop() ?? null, draws);
    visitors.push(visitor);
    missing -= visitor.visits.length;
  }
  return visitors;
}
