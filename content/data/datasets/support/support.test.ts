import { describe, expect, it } from 'vitest';
import { expectOwnAnswerOnTwin, figures, query, VARIANTS } from '../../test/query';

const LABELLING = `
  SELECT avg(hit) FILTER (language = 'de') AS german, avg(hit) FILTER (language <> 'de') AS others,
    avg(ai_confidence - hit) AS overconfidence, corr(hit, ai_confidence) AS insight
  FROM (SELECT *, (topic = ai_topic)::INT AS hit FROM tickets)`;

const IS_WRONG = 'coalesce(abs(answer / truth - 1) > 0.005, true)';

it('S15: AI topics are best in German, and the model is too sure of itself', async () => {
  const { german, others, overconfidence, insight } = await figures(LABELLING);
  expect(german).within(0.87, 0.93);
  expect(others).within(0.67, 0.77);
  expect(overconfidence).within(0.05, 0.12);
  expect(insight).toBeGreaterThan(0.3);
  const twin = await figures<'german' | 'others' | 'overconfidence'>(LABELLING, 'twin');
  expect(twin.german).toBeGreaterThan(twin.others);
  expect(twin.overconfidence).toBeGreaterThan(0);
});

describe.each(VARIANTS)('the %s support desk', (variant) => {
  it('has varied summaries, one in twenty with an e-mail address', async () => {
    const { addresses, variety } = await figures(
      `SELECT avg(contains(summary, '@')::INT) AS addresses,
         count(DISTINCT summary) / count(*) AS variety FROM tickets`,
      variant,
    );
    expect(addresses).toBeCloseTo(0.05);
    expect(variety).toBeGreaterThan(0.75);
  });

  it('has no ticket that contradicts its delivery or the clock', async () => {
    const contradictions = `FROM tickets LEFT JOIN deliveries USING (order_id)
      WHERE opened_at <= delivered_at OR closed_at <= opened_at
        OR greatest(opened_at, closed_at) >= '2026-01-01'
        OR (topic = 'late' AND delivered_at <= due_at)`;
    expect(await query(contradictions, variant)).toEqual([]);
  });

  it('gets a quarter of AI answers wrong, most often by omitting the status filter', async () => {
    const { wrong, unfiltered } = await figures(
      `SELECT avg(${IS_WRONG}::INT) AS wrong,
         avg((sql_text NOT LIKE '%status%')::INT) FILTER (${IS_WRONG}) AS unfiltered FROM ai_answers`,
      variant,
    );
    expect(wrong).within(0.22, 0.28);
    expect(unfiltered).toBeGreaterThan(0.3);
  });
});

it('stores with each AI query what it really returns', async () => {
  const attempts = await query<{ sql_text: string; answer: number | null }>(
    'SELECT DISTINCT sql_text, answer FROM ai_answers',
  );
  for (const { sql_text, answer } of attempts) {
    const returned = figures(sql_text).then(Object.values);
    if (answer === null) await expect(returned).rejects.toThrow('order_date');
    else expect(await returned, sql_text).toEqual([answer]);
  }
});

it.each(
  Object.entries({
    'open tickets': 'FROM tickets WHERE closed_at IS NULL',
    'general tickets': 'FROM tickets WHERE order_id IS NULL',
    'doubtful labels': 'FROM tickets WHERE ai_confidence < 0.7',
    'accuracies by model': `SELECT model, count_if(${IS_WRONG}) FROM ai_answers GROUP BY 1`,
    'failed queries': 'FROM ai_answers WHERE answer IS NULL',
    'inconsistent attempts': `SELECT question_id, model FROM ai_answers
      GROUP BY ALL HAVING count(DISTINCT answer) > 1`,
  }),
)('gives labs %s, and others on the twin', (_, sql) => expectOwnAnswerOnTwin(sql));
