import { describe, expect, it } from 'vitest';
import { differences, expectOwnAnswerOnTwin, figures, query, VARIANTS } from '../../test/query';

const COMPLETION = `
  WITH rates AS (
    SELECT device = 'android' AND event_at::DATE BETWEEN '2025-11-10' AND '2025-11-16' AS is_faulty,
      count_if(step = 'purchase') / count_if(step = 'checkout') AS rate
    FROM events JOIN web_sessions USING (session_id) GROUP BY device, is_faulty)
  SELECT min(rate) FILTER (is_faulty) AS faulty, min(rate) FILTER (NOT is_faulty) AS lowest,
    max(rate) AS highest FROM rates`;

const FIRST_TO_LAST_TOUCH = `
  WITH journeys AS (
    SELECT arg_min(source, started_at) AS opened,
      arg_min(source, started_at) FILTER (order_id IS NOT NULL) AS closed
    FROM web_sessions GROUP BY visitor_id HAVING count(order_id) > 0)
  SELECT count_if(opened = 'social') / count_if(closed = 'social') AS social,
    count_if(opened = 'search') / count_if(closed = 'search') AS search FROM journeys`;

it('has about 60,000 visits by 30,000 visitors, in a funnel of 100/60/25/15/10%', async () => {
  const { visits, visitors } = await figures(
    'SELECT count(*) AS visits, count(DISTINCT visitor_id) AS visitors FROM web_sessions',
  );
  expect(visits).within(55_000, 66_000);
  expect(visitors).within(27_000, 34_000);
  expect(
    await query(`SELECT count(*) / max(count(*)) OVER () AS share FROM events
      GROUP BY step ORDER BY share DESC`),
  ).toEqual([1, 0.6, 0.25, 0.15, 0.1].map((share) => ({ share: expect.closeTo(share, 1.7) })));
});

it('S10: Android checkouts fail for a week in November', async () => {
  const { faulty, lowest, highest } = await figures(COMPLETION);
  expect(faulty).within(0.25, 0.45);
  expect(lowest).within(0.63, 0.75);
  expect(highest).within(0.63, 0.75);
  const twin = await figures<'faulty' | 'lowest'>(COMPLETION, 'twin');
  expect(twin.faulty).toBeLessThan(twin.lowest);
});

it('S11: social opens the way to a first order, and search closes it', async () => {
  const { social, search } = await figures(FIRST_TO_LAST_TOUCH);
  expect(social).within(1.8, 3);
  expect(search).within(0.4, 0.7);
  const twin = await figures(FIRST_TO_LAST_TOUCH, 'twin');
  expect(twin.social).toBeGreaterThan(1);
  expect(twin.search).toBeLessThan(1);
});

describe.each(VARIANTS)('the %s traffic', (variant) => {
  it('has one visit and one purchase for each order of the quarter', async () => {
    const purchases = `SELECT order_id, customer_id, event_at, if(device = 'web', 'web', 'app')
      FROM web_sessions FULL JOIN (FROM events WHERE step = 'purchase') USING (session_id)
      WHERE order_id IS NOT NULL OR step IS NOT NULL`;
    const placed = `SELECT order_id, customer_id, ordered_at, platform FROM orders
      WHERE ordered_at >= '2025-10-01'`;
    expect(await differences(purchases, placed, variant)).toEqual([]);
  });

  it('counts a click for each visit from a campaign', async () => {
    const visits = `SELECT campaign_id, source, started_at::DATE, count(*) FROM web_sessions
      WHERE campaign_id IS NOT NULL OR source IN ('search', 'social') GROUP BY ALL`;
    const clicks = `SELECT campaign_id, source, spend_date, clicks FROM campaign_days
      WHERE clicks BETWEEN 1 AND impressions`;
    expect(await differences(visits, clicks, variant)).toEqual([]);
  });

  it('costs what the ledger books as marketing, month by month', async () => {
    const cost = `SELECT date_trunc('month', spend_date), sum(cost) FROM campaign_days GROUP BY 1`;
    const booked = `SELECT month_date, sum(actual) FROM ledger
      WHERE account = 'marketing' AND month_date >= '2025-10-01' GROUP BY 1`;
    expect(await differences(cost, booked, variant)).toEqual([]);
  });

  it.each(
    Object.entries({
      'steps skipped, out of order or at one instant': `SELECT session_id
        FROM events JOIN web_sessions USING (session_id) GROUP BY session_id, started_at
        HAVING min(event_at) <> started_at OR count(DISTINCT event_at) < count(*)
          OR NOT starts_with('visit product cart checkout purchase',
            string_agg(step, ' ' ORDER BY event_at))`,
      'events outside the quarter': `FROM events
        WHERE event_at::DATE NOT BETWEEN '2025-10-01' AND '2025-12-31'`,
      'customer with two visitor ids': `SELECT customer_id FROM web_sessions
        WHERE customer_id IS NOT NULL GROUP BY 1 HAVING count(DISTINCT visitor_id) > 1`,
      'customer before sign-up': `FROM web_sessions JOIN customers USING (customer_id)
        WHERE started_at < signup_date - INTERVAL 2 HOUR`,
      'tie between the visits of one visitor': `SELECT visitor_id, started_at FROM web_sessions
        GROUP BY ALL HAVING count(*) > 1`,
    }),
  )('has no %s', async (_, sql) => {
    expect(await query(sql, variant)).toEqual([]);
  });
});

it('gives labs orders from each campaign and returning visitors from each source', async () => {
  await expectOwnAnswerOnTwin(`SELECT campaign_id, count(order_id) FROM web_sessions GROUP BY 1
    QUALIFY count_if(count(order_id) > 0) OVER () >= 7`);
  await expectOwnAnswerOnTwin(`SELECT source, avg((visits > 1)::INT) FROM (
    SELECT arg_min(source, started_at) AS source, count(*) AS visits
    FROM web_sessions GROUP BY visitor_id) GROUP BY 1`);
});
