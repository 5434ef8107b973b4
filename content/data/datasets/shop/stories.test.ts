import { describe, expect, it } from 'vitest';
import { query } from '../../test/query';
import { above, below, BUYERS, DELIVERED, expectRanges } from './test/stories';

describe("S01: Simpson's paradox", () => {
  const ratio = `SELECT avg(net_amount) FILTER (platform = 'app')
    / avg(net_amount) FILTER (platform = 'web') AS app_to_web FROM ${DELIVERED}`;

  it('makes app orders smaller overall', async () => {
    await expectRanges(ratio, { app_to_web: [0.81, 0.9] });
    await expectRanges(ratio, { app_to_web: below(1) }, 'twin');
  });

  it('makes them larger within every segment', async () => {
    await expectRanges(`${ratio} GROUP BY customer_segment`, { app_to_web: [1.06, 1.18] });
    await expectRanges(`${ratio} GROUP BY customer_segment`, { app_to_web: above(1) }, 'twin');
  });
});

describe('S02: seasonality', () => {
  it('peaks each December and dips each July against a centred yearly average', async () => {
    const sql = `
      WITH months AS (
        SELECT date_trunc('month', order_date) AS m, count(*) AS n FROM ${DELIVERED} GROUP BY m),
      indexed AS (
        SELECT m, 2 * n / (avg(n) OVER (ORDER BY m ROWS BETWEEN 6 PRECEDING AND 5 FOLLOWING)
          + avg(n) OVER (ORDER BY m ROWS BETWEEN 5 PRECEDING AND 6 FOLLOWING)) AS season
        FROM months)
      SELECT max(season) FILTER (month(m) = 12) AS december, max(season) FILTER (month(m) = 7) AS july
      FROM indexed WHERE year(m) < 2025 GROUP BY year(m)`;
    await expectRanges(sql, { december: [1.15, 1.3], july: [0.74, 0.87] });
    await expectRanges(sql, { december: above(1), july: below(1) }, 'twin');
  });

  it('brings more orders on Thursdays than on Saturdays', async () => {
    const sql = `SELECT count(*) FILTER (isodow(order_date) = 4)
      / count(*) FILTER (isodow(order_date) = 6) AS ratio FROM ${DELIVERED}`;
    await expectRanges(sql, { ratio: [1.7, 2] });
    await expectRanges(sql, { ratio: above(1) }, 'twin');
  });
});

describe('S03: skew', () => {
  it('concentrates revenue in a few buyers and lifts the mean order above the median', async () => {
    const sql = `
      SELECT sum(revenue) FILTER (fifth = 1) / sum(revenue) AS top_fifth,
        (SELECT avg(net_amount) / median(net_amount) FROM ${DELIVERED}) AS mean_to_median
      FROM (SELECT revenue, ntile(5) OVER (ORDER BY revenue DESC) AS fifth FROM ${BUYERS})`;
    await expectRanges(sql, { top_fifth: [0.63, 0.72], mean_to_median: [1.08, 1.2] });
    await expectRanges(sql, { top_fifth: above(0.5), mean_to_median: above(1) }, 'twin');
  });
});

describe('S04: vouchers', () => {
  it('win four times the buyers from equally many prospects', async () => {
    const sql = `SELECT arm, count(*) AS prospects, count(customer_id) AS buyers
      FROM voucher_test GROUP BY arm ORDER BY arm`;
    expect(await query(sql)).toEqual([
      { arm: 'control', prospects: 10_000, buyers: 125 },
      { arm: 'treatment', prospects: 10_000, buyers: 500 },
    ]);
    expect(await query(sql, 'twin')).toEqual([
      { arm: 'control', prospects: 1000, buyers: 13 },
      { arm: 'treatment', prospects: 1000, buyers: 51 },
    ]);
  });

  it('win buyers who rarely return', async () => {
    const sql = `SELECT avg(repeated) FILTER (had_voucher) AS voucher,
      avg(repeated) FILTER (NOT had_voucher) AS rest, rest - voucher AS gap FROM ${BUYERS}`;
    await expectRanges(sql, { voucher: [0.19, 0.3], rest: [0.52, 0.61] });
    await expectRanges(sql, { gap: above(0) }, 'twin');
  });
});

describe('calibration', () => {
  it('grows to about CHF 2.1 million and 21,000 orders a year', async () => {
    await expectRanges(
      `SELECT count(*) FILTER (year(ordered_at) = 2023) AS in_2023,
        count(*) FILTER (year(ordered_at) = 2024) AS in_2024,
        count(*) FILTER (year(ordered_at) = 2025) AS in_2025,
        avg((status = 'cancelled')::INT) AS cancelled,
        (SELECT count(*) FROM order_items) AS lines
      FROM orders`,
      {
        in_2023: [7700, 8500],
        in_2024: [15_100, 16_700],
        in_2025: [20_000, 22_000],
        cancelled: [0.035, 0.045],
        lines: [285_000, 315_000],
      },
    );
    await expectRanges(
      `SELECT sum(net_amount) AS revenue, avg(net_amount) AS aov,
        1 - sum(cogs) / revenue AS margin_rate, avg(contribution) AS per_order,
        (SELECT avg(clv) FROM ${BUYERS}) AS clv
      FROM ${DELIVERED} WHERE year(order_date) = 2025`,
      {
        revenue: [2e6, 2.2e6],
        aov: [98, 104],
        margin_rate: [0.36, 0.38],
        per_order: [20, 22],
        clv: [125, 155],
      },
    );
  });

  it("raises TWINT's share from about 30% to 45%", async () => {
    const sql = `SELECT avg(twint) FILTER (y = 2023) AS early, avg(twint) FILTER (y = 2025) AS late, late - early AS rise
      FROM (SELECT year(ordered_at) AS y, (payment_method = 'twint')::INT AS twint FROM orders)`;
    await expectRanges(sql, { early: [0.27, 0.33], late: [0.42, 0.48] });
    await expectRanges(sql, { rise: above(0) }, 'twin');
  });

  it('puts sauces in the baskets that hold pasta', async () => {
    const sql = `
      SELECT avg(pasta * sauce) / avg(pasta) / avg(sauce) AS lift FROM (
        SELECT bool_or(category_name = 'Pasta')::INT AS pasta,
          bool_or(category_name = 'Sauces')::INT AS sauce
        FROM ${DELIVERED} JOIN order_items USING (order_id)
          JOIN products USING (product_id) JOIN categories USING (category_id)
        WHERE order_date >= DATE '2025-12-01' GROUP BY order_id)`;
    await expectRanges(sql, { lift: above(2) });
    await expectRanges(sql, { lift: above(1) }, 'twin');
  });
});
