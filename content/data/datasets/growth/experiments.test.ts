import { describe, expect, it } from 'vitest';
import { differences, figures, query, VARIANTS } from '../../test/query';

/** What an analyst would have seen at the end of each day of an experiment. */
const dailyLooks = (experiment: string) => `
  WITH known AS (
    SELECT day, arm = 'treatment' AS treated,
      coalesce(converted_at < start_date + day::INT, false)::INT AS converted
    FROM assignments JOIN experiments USING (experiment), range(1, 29) days(day)
    WHERE experiment = '${experiment}' AND assigned_at < start_date + day::INT)
  SELECT day, avg(treated::INT) AS share, count(*) * (2 * share - 1) ** 2 AS chi_square,
    avg(converted) FILTER (NOT treated) AS control,
    avg(converted) FILTER (treated) - control AS lift,
    lift / sqrt(var_pop(converted) / count(*) / share / (1 - share)) AS z
  FROM known GROUP BY day`;

const finalLook = (experiment: string) => `FROM (${dailyLooks(experiment)}) WHERE day = 28`;

const CUPED = `
  WITH adjusted AS (
    SELECT arm, post_revenue, post_revenue - regr_slope(post_revenue, pre_revenue) OVER ()
      * (pre_revenue - avg(pre_revenue) OVER ()) AS revenue FROM reminder_test),
  arms AS (SELECT arm, avg(revenue) AS mean, var_samp(revenue) / count(*) AS noise
    FROM adjusted GROUP BY arm)
  SELECT (SELECT 1 - var_samp(revenue) / var_samp(post_revenue) FROM adjusted) AS removed,
    t.mean / c.mean - 1 AS lift, (t.mean - c.mean) / sqrt(t.noise + c.noise) AS z
  FROM arms t, arms c WHERE t.arm = 'treatment' AND c.arm = 'control'`;

describe.each(VARIANTS)('the %s experiments', (variant) => {
  it('S12: the checkout lifts conversion, between arms of equal size', async () => {
    const { lift, chi_square } = await figures(finalLook('checkout'), variant);
    expect(lift).within(0.014, 0.028);
    expect(chi_square).toBeLessThan(3.84);
  });

  it('S12: the banner loses treated visitors, on Android alone', async () => {
    expect((await figures(finalLook('banner'), variant)).share).within(0.46, 0.48);
    expect(
      await query(
        `SELECT device FROM assignments WHERE experiment = 'banner'
         GROUP BY device HAVING avg((arm = 'treatment')::INT) < 0.41`,
        variant,
      ),
    ).toEqual([{ device: 'android' }]);
  });

  it('S12: the button looks significant on the way, but not at the end', async () => {
    const { peak, last, crossings } = await figures(
      `SELECT max(z) FILTER (day % 7 = 0) AS peak, arg_max(z, day) AS last,
         count_if(day % 7 = 0 AND abs(z) > [4.05, 2.86, 2.34, 2.02][day // 7]) AS crossings
       FROM (${dailyLooks('button')})`,
      variant,
    );
    expect(peak).toBeGreaterThan(1.96);
    expect(last).within(-1, 1);
    expect(crossings).toBe(0);
  });

  it('assigns visitors at their first visit and takes outcomes from their orders', async () => {
    const derived = `
      SELECT experiment, visitor_id, min(started_at), arg_min(device, started_at), min(ordered_at),
        coalesce(sum(net_amount) FILTER (status = 'delivered'), 0)
      FROM experiments JOIN web_sessions s ON started_at::DATE BETWEEN start_date AND end_date
      LEFT JOIN orders o ON o.order_id = s.order_id AND ordered_at::DATE <= end_date
      SEMI JOIN assignments USING (experiment, visitor_id) GROUP BY ALL`;
    const stored = `SELECT experiment, visitor_id, assigned_at, device, converted_at, revenue
      FROM assignments`;
    expect(await differences(derived, stored, variant)).toEqual([]);
  });

  it('takes the revenues of the reminder test from delivered orders', async () => {
    const derived = `
      SELECT customer_id, coalesce(sum(net_amount) FILTER (day BETWEEN -84 AND -1), 0),
        coalesce(sum(net_amount) FILTER (day BETWEEN 0 AND 83), 0)
      FROM (SELECT *, ordered_at::DATE - DATE '2025-07-07' AS day FROM orders)
      WHERE status = 'delivered' GROUP BY 1 HAVING min(day) < 0`;
    const stored = 'SELECT customer_id, pre_revenue, post_revenue FROM reminder_test';
    expect(await differences(derived, stored, variant)).toEqual([]);
  });
});

it('S12: at full size, the lift and the sample-ratio mismatch are both significant', async () => {
  const checkout = await figures(finalLook('checkout'));
  expect(checkout.control).within(0.07, 0.09);
  expect(checkout.z).toBeGreaterThan(3);
  expect((await figures(finalLook('banner'))).chi_square).toBeGreaterThan(10.83);
});

it('S13: CUPED removes variance and shows that reminders work', async () => {
  const { removed, lift, z } = await figures(CUPED);
  expect(removed).within(0.3, 0.48);
  expect(lift).within(0.1, 0.3);
  expect(z).toBeGreaterThan(1.96);
  const twin = await figures(CUPED, 'twin');
  expect(twin.removed).toBeGreaterThan(0.1);
  expect(twin.lift).toBeGreaterThan(0);
});
