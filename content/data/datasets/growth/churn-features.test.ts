import { mean, sum } from 'd3-array';
import { expect, it } from 'vitest';
import type { Variant } from '../../simulation/world';
import { differences, query, VARIANTS } from '../../test/query';

interface Example {
  recency: number;
  frequency: number;
  tenure: number;
  winback: number;
  churned: number;
  is_october: boolean;
}

const standardised = (column: string) =>
  `(${column} - avg(${column}) FILTER (NOT is_october) OVER ())
    / stddev(${column}) FILTER (NOT is_october) OVER ()`;

const inputs = (example: Example) => [1, example.recency, example.frequency, example.tenure];

function fitLogistic(training: Example[]) {
  let weights = [0, 0, 0, 0];
  const predict = (example: Example) =>
    1 / (1 + Math.exp(-sum(inputs(example), (input, i) => input * weights[i]!)));
  for (let step = 0; step < 100; step++) {
    const errors = training.map((example) => predict(example) - example.churned);
    weights = weights.map(
      (weight, i) => weight - mean(training, (example, row) => errors[row]! * inputs(example)[i]!)!,
    );
  }
  return predict;
}

function auc(examples: Example[], score: (example: Example) => number) {
  const gone = examples.filter(({ churned }) => churned).map(score);
  const kept = examples.filter(({ churned }) => !churned).map(score);
  return mean(gone, (high) => mean(kept, (low) => (Math.sign(high - low) + 1) / 2));
}

async function judgeOnOctober(variant: Variant) {
  const examples = await query<Example>(
    `SELECT snapshot_date = '2025-10-01' AS is_october, ${standardised('recency_days')} AS recency,
       ${standardised('orders_90d')} AS frequency, ${standardised('tenure_days')} AS tenure,
       is_winback_sent::INT AS winback, is_churned::INT AS churned FROM churn_features`,
    variant,
  );
  const october = examples.filter(({ is_october }) => is_october);
  return {
    churn: mean(october, ({ churned }) => churned),
    model: auc(october, fitLogistic(examples.filter(({ is_october }) => !is_october))),
    leak: auc(october, ({ winback }) => winback),
  };
}

it('S14: churn can be predicted fairly well, and too well with the win-back flag', async () => {
  const { churn, model, leak } = await judgeOnOctober('full');
  expect(churn).within(0.24, 0.33);
  expect(model).within(0.69, 0.78);
  expect(leak).toBeGreaterThan(0.95);
  const twin = await judgeOnOctober('twin');
  expect(twin.model).within(0.5, twin.leak!);
});

it.each(VARIANTS)('derives the %s features from delivered orders', async (variant) => {
  const derived = `
    SELECT customer_id, snapshot, -max(day) FILTER (day < 0), count_if(day < 0),
      sum(net_amount) FILTER (day < 0), snapshot - signup_date, count_if(day >= 0) = 0,
      coalesce(sum(net_amount) FILTER (day >= 0), 0)
    FROM (SELECT *, ordered_at::DATE - snapshot AS day FROM orders JOIN customers USING (customer_id),
      unnest(['2025-04-01', '2025-07-01', '2025-10-01']::DATE[]) snapshots(snapshot))
    WHERE status = 'delivered' AND day BETWEEN -90 AND 89
    GROUP BY customer_id, snapshot, signup_date HAVING min(day) < 0`;
  const stored = 'SELECT * EXCLUDE is_winback_sent FROM churn_features';
  expect(await differences(derived, stored, variant)).toEqual([]);
});
