import { describe, it } from 'vitest';
import { above, below, BUYERS, DELIVERED, expectRanges } from '../shop/test/stories';

const SLOTS = `(SELECT *, hub = 'Zurich' AND daypart = 'evening' AS is_tight FROM slots)`;
const TIGHT_2025 = `(FROM ${SLOTS} WHERE is_tight AND year(slot_date) = 2025)`;
const ELASTICITY =
  'SELECT regr_slope(ln(units / order_count), ln(price_index)) AS elasticity FROM coffee_weeks';

it('S05: coffee has an elasticity near -1.6', async () => {
  await expectRanges(ELASTICITY, { elasticity: [-1.9, -1.3] });
  await expectRanges(ELASTICITY, { elasticity: below(-1) }, 'twin');
});

describe('S06: Zurich evenings', () => {
  const compare = (share: string, source: string, year: number) => `
    SELECT avg((${share})::INT) FILTER (is_tight) AS there,
      avg((${share})::INT) FILTER (NOT is_tight) AS elsewhere, there - elsewhere AS gap
    FROM ${source} WHERE year(slot_date) = ${year}`;
  const onTime = (year: number) =>
    compare('delivered_at <= due_at', `${SLOTS} JOIN deliveries USING (slot_id)`, year);

  it('are mostly full in 2025', async () => {
    const sql = compare('booked = capacity', SLOTS, 2025);
    await expectRanges(sql, { there: [0.8, 0.95], elsewhere: below(0.02) });
    await expectRanges(sql, { gap: above(0) }, 'twin');
  });

  it('turn customers away, and lose two thirds of them', async () => {
    const sql = `SELECT count(*) AS turned_away, avg((order_id IS NULL)::INT) AS lost
      FROM turnaways JOIN ${TIGHT_2025} USING (slot_id)`;
    await expectRanges(sql, { turned_away: [1600, 2400], lost: [0.63, 0.7] });
    await expectRanges(sql, { lost: above(0.5) }, 'twin');
  });

  it('run late from 2024 on', async () => {
    await expectRanges(onTime(2023), { gap: [-0.03, 0.03] });
    await expectRanges(onTime(2024), { gap: below(-0.05) });
    await expectRanges(onTime(2025), { there: [0.68, 0.76], elsewhere: [0.92, 0.96] });
    await expectRanges(onTime(2025), { gap: below(0) }, 'twin');
  });
});

describe('S07: lateness', () => {
  it('of the first delivery keeps buyers from returning', async () => {
    const sql = `SELECT avg(repeated) FILTER (delivered_at <= due_at)
        - avg(repeated) FILTER (delivered_at > due_at) AS gap
      FROM ${BUYERS} JOIN deliveries USING (order_id) WHERE NOT had_voucher`;
    await expectRanges(sql, { gap: [0.12, 0.25] });
    await expectRanges(sql, { gap: above(0) }, 'twin');
  });

  it('lowers ratings and grows slightly with distance', async () => {
    const sql = `SELECT count(rating) / count(*) AS rated,
      avg(rating) FILTER (delivered_at <= due_at) - avg(rating) FILTER (delivered_at > due_at) AS gap,
      corr(distance_km, epoch(delivered_at - due_at)) AS correlation FROM deliveries`;
    await expectRanges(sql, { rated: [0.38, 0.42], gap: [0.8, 1.8], correlation: [0.05, 0.25] });
    await expectRanges(sql, { gap: above(0), correlation: above(0) }, 'twin');
  });
});

it("S08: only Dairy's margin rate falls in 2025", async () => {
  const fall = (filter: string) => `
    SELECT max(rate) FILTER (y = 2024) - max(rate) FILTER (y = 2025) AS fall FROM (
      SELECT category, year(month_date) AS y, 1 - sum(cogs) / sum(sales) AS rate
      FROM product_months JOIN products USING (product_id) WHERE ${filter} GROUP BY ALL)
    GROUP BY category`;
  await expectRanges(fall("category = 'Dairy'"), { fall: [0.05, 0.08] });
  await expectRanges(fall("category <> 'Dairy'"), { fall: [-0.02, 0.02] });
  await expectRanges(fall("category = 'Dairy'"), { fall: above(0.02) }, 'twin');
});

it('S09: the one erratic supplier causes the stock-outs', async () => {
  const sql = `
    WITH lead_times AS (
      SELECT supplier, stddev(received_date - placed_date) AS spread
      FROM purchase_orders GROUP BY supplier),
    outages AS (
      SELECT supplier, avg((closing = 0)::INT) AS share FROM stock_days
        JOIN (SELECT DISTINCT product_id, supplier FROM purchase_orders) USING (product_id)
      GROUP BY supplier)
    SELECT max(spread) / max(spread) FILTER (NOT is_worst) AS spread_ratio,
      max(share) FILTER (is_worst) AS its_outages, max(share) FILTER (NOT is_worst) AS other_outages,
      its_outages - other_outages AS gap
    FROM (SELECT *, spread = max(spread) OVER () AS is_worst FROM lead_times)
      JOIN outages USING (supplier)`;
  await expectRanges(sql, {
    spread_ratio: above(3),
    its_outages: [0.08, 0.14],
    other_outages: below(0.02),
  });
  await expectRanges(sql, { spread_ratio: above(2), gap: above(0) }, 'twin');
});

describe('the capstone: twelve months of extra contribution, less the budget', () => {
  const vouchers = `
    SELECT sum(if(arm = 'treatment', clv + 30, -clv)) AS gain
    FROM voucher_test JOIN ${BUYERS} USING (customer_id)`;
  const coffee = `
    WITH year_orders AS (FROM ${DELIVERED} WHERE year(order_date) = 2025),
    at_list AS (
      FROM year_orders JOIN coffee_weeks ON week_date = date_trunc('week', order_date)
      WHERE price_index = 1 AND year(week_date) = 2025)
    SELECT sum(quantity * (0.9 * unit_price - unit_cost)) * (pow(0.9, (${ELASTICITY})) - 1)
      * (SELECT count(*) FROM year_orders) / (SELECT count(*) FROM at_list) AS gain
    FROM at_list JOIN order_items USING (order_id) JOIN products USING (product_id)
    WHERE category = 'Coffee'`;
  const van = `
    SELECT sum(least(asked, capacity)) * sum(lost) / sum(asked) * (
      SELECT avg(contribution) FROM ${DELIVERED}
        JOIN deliveries USING (order_id) JOIN ${TIGHT_2025} USING (slot_id)) AS gain
    FROM (SELECT slot_id, capacity, count(*) AS asked, count(*) - count(order_id) AS lost
      FROM turnaways JOIN ${TIGHT_2025} USING (slot_id) GROUP BY ALL)`;
  const net = (gain: string, budget: number) => `SELECT gain - ${budget} AS net FROM (${gain})`;

  it('loses on vouchers', async () => {
    await expectRanges(net(vouchers, 15_000), { net: [-14_000, -4000] });
    await expectRanges(net(vouchers, 1500), { net: below(0) }, 'twin');
  });

  it("keeps the whole 95% interval of the vouchers' effect below zero", async () => {
    const sql = `
      SELECT sum(if(arm = 'treatment', total, -total)) + 1.96 * sqrt(sum(spread)) AS upper_bound
      FROM (SELECT arm, sum(clv) AS total, count(*) * var_samp(coalesce(clv, 0)) AS spread
        FROM voucher_test LEFT JOIN ${BUYERS} USING (customer_id) GROUP BY arm)`;
    await expectRanges(sql, { upper_bound: below(0) });
  });

  it('loses on cheaper coffee', async () => {
    await expectRanges(net(coffee, 15_000), { net: [-8500, -5000] });
    await expectRanges(net(coffee, 1500), { net: below(0) }, 'twin');
  });

  it('gains on a second van', async () => {
    await expectRanges(net(van, 15_000), { net: [4000, 11_000] });
    await expectRanges(net(van, 1500), { net: above(0) }, 'twin');
  });

  it("hides the van's case behind flat bookings", async () => {
    const growth = (filter: string) => `
      SELECT sum(booked) FILTER (year(slot_date) = 2025)
        / sum(booked) FILTER (year(slot_date) = 2024) - 1 AS growth
      FROM ${SLOTS} WHERE quarter(slot_date) = 4 AND ${filter}`;
    await expectRanges(growth('is_tight'), { growth: [0, 0.07] });
    await expectRanges(growth('true'), { growth: [0.18, 0.34] });
  });
});
