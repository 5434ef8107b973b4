import { expect } from 'vitest';
import type { Variant } from '../../../simulation/world';
import { differences, query } from '../../../test/query';

type Range = [low: number, high: number];

export const above = (low: number): Range => [low + 1e-9, Infinity];
export const below = (high: number): Range => [-Infinity, high - 1e-9];

/** Every row of the query, which must return some, has each named figure in its range. */
export async function expectRanges(sql: string, ranges: Record<string, Range>, variant?: Variant) {
  const rows = await query<Record<string, number>>(sql, variant);
  expect(rows).not.toEqual([]);
  for (const row of rows) {
    for (const [name, [low, high]] of Object.entries(ranges)) {
      expect.soft(row[name], name).toBeGreaterThanOrEqual(low);
      expect.soft(row[name], name).toBeLessThanOrEqual(high);
    }
  }
}

export const checksOn = (variant: Variant) => ({
  expectSame: async (left: string, right: string) =>
    expect(await differences(left, right, variant)).toEqual([]),
  expectNone: async (sql: string) => expect(await query(`${sql} LIMIT 5`, variant)).toEqual([]),
});

/** Order lines with the price and cost that held on the order's day. */
export const PRICED_LINES = `(
  SELECT order_id, l.product_id, quantity, unit_price, list_price, price, unit_cost
  FROM (FROM order_items JOIN orders USING (order_id)) l
    ASOF JOIN price_history h ON h.product_id = l.product_id AND ordered_at::DATE >= from_date)`;

export const DELIVERED = `(
  SELECT *, ordered_at::DATE AS order_date, net_amount - cogs - fulfilment_cost AS contribution
  FROM orders WHERE status = 'delivered')`;

/** A row a buyer. `repeated` and `clv` are NULL for those not observed long enough. */
export const BUYERS = `(
  SELECT customer_id, min(order_id) AS order_id, sum(net_amount) AS revenue,
    bool_or(voucher_code IS NOT NULL) AS had_voucher,
    if(first_date + 90 < DATE '2026-01-01',
      bool_or(order_date - first_date BETWEEN 1 AND 90)::INT, NULL) AS repeated,
    if(first_date + 365 <= DATE '2026-01-01',
      sum(contribution) FILTER (order_date - first_date < 365), NULL) AS clv
  FROM (SELECT *, min(order_date) OVER (PARTITION BY customer_id) AS first_date FROM ${DELIVERED})
  GROUP BY customer_id, first_date)`;
