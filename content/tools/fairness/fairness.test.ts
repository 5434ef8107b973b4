import type { DataVariant, LabLanguage } from '@datacairn/core/check';
import { createNodeEngine } from '@datacairn/lab/node';
import { afterAll, describe, expect, it } from 'vitest';

import { findUnfairness } from '.';

const engine = createNodeEngine();
afterAll(() => engine.close());

// Hubs 1 and 2 tie on units. No two amounts tie, except on the twin.
const DATA = `
  CREATE TABLE sales (id INTEGER, hub INTEGER, units INTEGER, amount DOUBLE);
  INSERT INTO sales VALUES (1, 1, 4, 0.1), (2, 2, 9, 0.2), (3, 1, 5, 0.3), (4, 3, 4, 0.7);`;
const TWIN = DATA.replace('0.7', '0.3');
const dataset = await engine.datasetFromSql(DATA, TWIN);

async function judge(language: LabLanguage, code: string, orderMatters: boolean) {
  const solve = async (variant: DataVariant) => {
    const outcome = await engine.run({ language, dataset, code, variant });
    if (outcome.kind !== 'table') throw new Error(JSON.stringify(outcome));
    return outcome.table;
  };
  const tables = { ...(await solve('data')), twin: await solve('twin') };
  const expected = { ...tables, orderMatters, floatTol: 1e-6 };
  return (await findUnfairness(engine, { language, dataset, code }, expected)) ?? 'Fair';
}

const BY_HUB = 'SELECT hub, sum(units) AS n FROM sales GROUP BY hub';

describe('SQL', () => {
  it.each([
    [`${BY_HUB} ORDER BY n DESC, hub; -- LIMIT 'x`, true, 'Fair'],
    [`${BY_HUB} ORDER BY n DESC LIMIT 2`, false, 'Fair'],
    [`${BY_HUB} ORDER BY ALL LIMIT 2`, true, 'Fair'],
    ['SELECT units FROM sales ORDER BY units', true, 'Fair'],
    ['SELECT sum(amount) FROM sales', true, 'Fair'],
    ['SELECT id, rank() OVER (ORDER BY units) FROM sales', false, 'Fair'],
    [`SELECT id, ') LIMIT' AS "offset" FROM sales ORDER BY id`, true, 'Fair'],
    ['SELECT id FROM sales UNION ALL SELECT hub FROM sales ORDER BY 1 LIMIT 3', true, 'Fair'],
    ['PIVOT sales ON hub IN (1, 2) USING sum(units) GROUP BY id ORDER BY id', true, 'Fair'],
    ['SELECT column_name FROM (DESCRIBE sales)', false, 'Fair'],
    [BY_HUB, true, 'ORDER BY'],
    ['SELECT id, rank() OVER (ORDER BY id) FROM sales -- ORDER BY id', true, 'ORDER BY'],
    [`${BY_HUB} ORDER BY n DESC`, true, 'tie-break'],
    [`${BY_HUB} ORDER BY n DESC LIMIT 1`, false, 'tie-break'],
    [`${BY_HUB} ORDER BY n DESC OFFSET 1`, false, 'tie-break'],
    [`${BY_HUB} LIMIT 2`, false, 'tie-break'],
    [`WITH top AS (${BY_HUB} ORDER BY n DESC LIMIT 1) FROM top`, false, 'tie-break'],
    ['SELECT id FROM sales ORDER BY amount', true, 'On the twin'],
    ['SELECT id, row_number() OVER (ORDER BY units, id) FROM sales', false, 'Fair'],
    ['SELECT count(*) FROM (FROM sales UNION FROM sales LIMIT 3)', false, 'Fair'],
    ['SELECT id, row_number() OVER (ORDER BY units) FROM sales', false, 'stored'],
    [`${BY_HUB} QUALIFY row_number() OVER (ORDER BY sum(units) DESC) = 1`, false, 'tie-break'],
    [`FROM (SELECT n, hub FROM (${BY_HUB}) ORDER BY n DESC LIMIT 1)`, false, 'tie-break'],
    [`FROM (${BY_HUB} LIMIT 1)`, false, 'tie-break'],
    ['SELECT hub, first(id) FROM sales GROUP BY hub', false, 'stored'],
    ['SELECT uuid()', false, 'every run'],
  ])('%s (order matters: %s): %s', async (code, orderMatters, finding) => {
    expect(await judge('sql', code, orderMatters)).toContain(finding);
  });
});

describe('Python', () => {
  const totals = "sales.groupby('hub').units.sum()";

  it.each([
    [totals, true, 'Fair'],
    [`${totals}.nlargest(2)`, false, 'Fair'],
    [`${totals}.sort_values(kind='stable')`, true, 'Fair'],
    [`${totals}.reset_index().sort_values(['units', 'hub'], ignore_index=True)`, true, 'Fair'],
    ["sales.sort_values('id', inplace=True)\nsales", true, 'Fair'],
    ["sales.sort_values('id').sample(2, random_state=1)", false, 'Fair'],
    ['np.random.default_rng(1).random(3)', true, 'Fair'],
    ['sales.hub.value_counts()', false, 'Fair'],
    ['sales.amount.sum()', false, 'Fair'],
    [`${totals}.sort_values()`, true, 'tie-break'],
    [`${totals}.nlargest(1)`, false, 'tie-break'],
    [`${totals}.idxmax()`, false, 'tie-break'],
    ['sales.hub.value_counts()', true, /tie-break|stored/],
    [`${totals}.to_frame().idxmax()`, false, 'tie-break'],
    ['sales', true, 'stored'],
    ["sales.drop_duplicates('hub')", false, 'stored'],
    ['np.random.rand()', false, 'every run'],
    ['np.random.default_rng().random()', false, 'every run'],
    ['import random\nrandom.random()', false, 'every run'],
  ])('%s (order matters: %s): %s', async (code, orderMatters, finding) => {
    expect(await judge('python', code, orderMatters)).toMatch(finding);
  });
});
