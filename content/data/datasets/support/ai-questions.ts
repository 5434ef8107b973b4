import { cross, sum } from 'd3-array';
import { dayOf, yearOf } from '../../simulation/time';
import type { Order, World } from '../../simulation/world';

export type Mistake =
  'noStatusFilter' | 'wrongMeasure' | 'noYearFilter' | 'fanOut' | 'madeUpColumn';

export interface Attempt {
  sql: string;
  /** What the query really returns on the shop's tables; null when it does not run. */
  answer: number | null;
}

export interface Question {
  text: string;
  truth: number;
  right: Attempt;
  wrong: Record<Mistake, Attempt>;
}

interface Measure {
  sql: string;
  of: (orders: Order[]) => number;
}

const total = (expression: string, amount: (order: Order) => number): Measure => ({
  sql: `sum(${expression})`,
  of: (orders) => sum(orders, amount) / 100,
});

const average = (expression: string, amount: (order: Order) => number): Measure => ({
  sql: `round(avg(${expression}), 2)`,
  of: (orders) => Math.round(sum(orders, amount) / orders.length) / 100,
});

const ROWS: Measure = { sql: 'count(*)', of: (orders) => orders.length };
const BUYERS: Measure = {
  sql: 'count(DISTINCT customer_id)',
  of: (orders) => new Set(orders.map((order) => order.customer)).size,
};

const METRICS: [asks: string, right: Measure, mistaken: Measure][] = [
  [
    'What was net revenue',
    total('net_amount', (order) => order.netAmount),
    total('goods_amount', (order) => order.goodsAmount),
  ],
  ['How many orders were there', ROWS, BUYERS],
  [
    'What was the average order value',
    average('net_amount', (order) => order.netAmount),
    average('goods_amount', (order) => order.goodsAmount),
  ],
  ['How many buyers were there', BUYERS, ROWS],
  [
    'What was the gross margin',
    total('net_amount - cogs', (order) => order.netAmount - order.cogs),
    total('goods_amount - cogs', (order) => order.goodsAmount - order.cogs),
  ],
];

const DIMENSIONS = {
  hub: (order: Order) => order.customer.hub,
  platform: (order: Order) => order.platform,
  customer_segment: (order: Order) => order.customer.segment,
  payment_method: (order: Order) => order.paymentMethod,
};

const SCOPES: [words: string, column: keyof typeof DIMENSIONS, value: string][] = [
  ['at the Zurich hub', 'hub', 'Zurich'],
  ['at the Bern hub', 'hub', 'Bern'],
  ['at the Lausanne hub', 'hub', 'Lausanne'],
  ['in the app', 'platform', 'app'],
  ['on the website', 'platform', 'web'],
  ['among singles', 'customer_segment', 'single'],
  ['among families', 'customer_segment', 'family'],
  ['among businesses', 'customer_segment', 'business'],
  ['with payment by TWINT', 'payment_method', 'twint'],
  ['with payment by card', 'payment_method', 'card'],
];

/** Five metrics in ten scopes and two years, each with its right query and five wrong ones. */
export function questionsOf(world: World): Question[] {
  return cross([2024, 2025], SCOPES).flatMap(([year, [words, column, value]]) => {
    const isDelivered = (order: Order): boolean => order.status === 'delivered';
    const inScope = world.orders.filter((order) => DIMENSIONS[column](order) === value);
    const inYear = inScope.filter((order) => yearOf(dayOf(order.orderedAt)) === year);
    const counted = inYear.filter(isDelivered);
    const allYears = inScope.filter(isDelivered);
    const perLine = counted.flatMap((order) => order.lines.map(() => order));

    const scope = `${column} = '${value}'`;
    const status = `status = 'delivered'`;
    const period = `year(ordered_at) = ${year}`;
    const filters = [status, scope, period];
    const ask = (
      measure: Measure,
      rows: Order[] | null,
      where: string[],
      from = 'orders',
    ): Attempt => ({
      sql: `SELECT ${measure.sql} FROM ${from} WHERE ${where.join(' AND ')}`,
      answer: rows && measure.of(rows),
    });

    return METRICS.map(([asks, measure, mistaken]) => ({
      text: `${asks} ${words} in ${year}?`,
      truth: measure.of(counted),
      right: ask(measure, counted, filters),
      wrong: {
        noStatusFilter: ask(measure, inYear, [scope, period]),
        wrongMeasure: ask(mistaken, counted, filters),
        noYearFilter: ask(measure, allYears, [status, scope]),
        fanOut: ask(measure, perLine, filters, 'orders JOIN order_items USING (order_id)'),
        madeUpColumn: ask(measure, null, [status, scope, `year(order_date) = ${year}`]),
      },
    }));
  });
}
