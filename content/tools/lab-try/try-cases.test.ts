import { createNodeEngine } from '@datacairn/lab/node';
import { afterAll, describe, expect, it } from 'vitest';

import { tryCases, type CaseReport } from './try-cases';

const engine = createNodeEngine();
afterAll(() => engine.close());

const DATA = `
  CREATE TABLE items (id INTEGER, name VARCHAR, price DECIMAL(6,2), sold_on DATE);
  INSERT INTO items VALUES
    (1, 'Milk', 1.80, '2025-03-30'), (2, 'Baker''s rye', 4.20, '2025-04-02'), (3, NULL, 12.50, NULL);`;

async function report(language: string, solution: string, answer: string, change: object = {}) {
  const labCase = { id: 1, language, data: DATA, solution, answer, orderMatters: false, ...change };
  return (await tryCases(engine, JSON.stringify(labCase)).next()).value as CaseReport;
}

describe('SQL answers', () => {
  const solution = 'SELECT id FROM items WHERE id = 2';

  it.each([
    ['(SELECT id FROM items WHERE id = 2);;', 'correct'],
    ['\ufeffSELECT id\r\nFROM items — it’s the second\r\nWHERE id = 2', 'correct'],
    ['SELECT „id“ FROM items WHERE name = ‚Baker‘‘s rye‘', 'correct'],
    ['SELECT «\u00a0id\u00a0» FROM items WHERE name LIKE ‘B%’', 'correct'],
    ["SELECT id FROM items WHERE name IN ($$Baker's rye$$, 'é; DROP TABLE items')", 'correct'],
    ['WITH RECURSIVE r(id) AS (SELECT 2 UNION SELECT id FROM r) FROM r', 'correct'],
    ['SELECT id FROM items WHERE id = 2 AND sold_on < now() - INTERVAL 1 DAY', 'correct'],
    ['SELECT id FROM items AS "update" WHERE id = 2 AND sold_on < today()', 'correct'],
    ['SELECT 2.0 AS "ID"', 'correct'],
    ['VALUES (2)', 'missing_column'],
    ['DESCRIBE items', 'missing_column'],
    ['SHOW TABLES', 'missing_column'],
    ['SUMMARIZE items', 'missing_column'],
    ['EXPLAIN SELECT 1', 'missing_column'],
    ['UNPIVOT (SELECT 1 AS a) ON a', 'missing_column'],
    ['PIVOT items ON name USING count(*) GROUP BY id', 'extra_column'],
    ['SELECT id, id FROM items WHERE id = 2', 'extra_column'],
    ['', 'no_result'],
    ['-- nothing yet', 'no_result'],
    ['SELEC id FROM items', 'error'],
    ['DELET FROM items', 'error'],
    ['SELECT 1; SELECT 2', 'refused'],
    ['EXPLAIN ANALYZE DELETE FROM items', 'refused'],
    ["EXPLAIN ANALYZE COPY items TO 'items.csv'", 'refused'],
    ['CREATE TEMP TABLE t AS SELECT 1', 'refused'],
    ['TRUNCATE items', 'refused'],
    ["ATTACH ':memory:' AS other", 'refused'],
    ['PRAGMA threads = 1', 'refused'],
    ['SET VARIABLE n = 1', 'refused'],
    ['BEGIN', 'refused'],
    ['SELECT range AS id FROM range(10000000000)', 'too_many_rows'],
  ])('%s is %s', async (answer, verdict) => {
    expect(await report('sql', solution, answer)).toMatchObject({ verdict });
  });

  it.each([
    ['true', '1', 'type'],
    ["DATE '2025-03-30'", "'2025-03-30'", 'type'],
    ['1.23', '1.2345', 'rounding'],
    ["'Bern'", "'BERN'", 'case'],
    ["'Bern'", "'Bern '", 'spaces'],
    ['0', 'NULL', 'NULL'],
    ["DATE '2025-03-30'", "TIMESTAMP '2025-03-30 00:00:01'", '00:00:01'],
  ])('%s is not %s', async (wanted, given, word) => {
    const { verdict, message } = await report('sql', `SELECT ${wanted} a`, `SELECT ${given} a`);
    expect(verdict).toBe('value');
    expect(message).toContain(word);
  });

  it('numbers a wrong row as the learner sees it', async () => {
    const answer = 'SELECT id, if(id = 3, 0, price) AS price FROM items ORDER BY id DESC';
    const { message } = await report('sql', 'SELECT id, price FROM items', answer);
    expect(message).toMatch(/row 1\b.*price.*12\.50/);
  });
});

describe('Python answers', () => {
  it.each([
    ["items.sold_on.dt.strftime('%Y-%m')", "items.sold_on.dt.to_period('M')", 'correct'],
    ['items.sold_on', 'items.sold_on.dt.date', 'correct'],
    ["items[['id', 'price']]", "items.set_index('id').price", 'correct'],
    ['items', 'items.convert_dtypes()', 'correct'],
    ["pd.DataFrame({'n': [3]})", 'len(items)', 'correct'],
    ['len(items)', 'float(items.id.count())', 'correct'],
    ["items.groupby('id').size().reset_index(name='n')", "items.groupby('id').size()", 'correct'],
    ['items.name', 'items[f„{‚name‘}“]', 'correct'],
    ['items.id > 1', '(items.id > 1).astype(int)', 'value'],
    ['items.id', 'items.id.astype(str)', 'value'],
    ['items.id + 2**60', 'items.id + 2**60 + 3', 'value'],
    ['items.name', "items.name.fillna('')", 'value'],
    ['items', 'items.reset_index()', 'extra_column'],
    ['items', 'items[items.columns[::-1]]', 'column_order'],
    ['items', 'items[:0]', 'row_count'],
    ['items', 'items.head', 'no_result'],
    ['items', 'raise KeyboardInterrupt', 'error'],
  ])('against %s, %s is %s', async (solution, answer, verdict) => {
    expect(await report('python', solution, answer)).toMatchObject({ verdict });
  });

  it('tells right rows in the wrong order', async () => {
    const sorted = "items.sort_values('id')";
    const { verdict } = await report('python', sorted, `${sorted}[::-1]`, { orderMatters: true });
    expect(verdict).toBe('row_order');
  });

  it("puts the plain sentence above the engine's text", async () => {
    const { message } = await report('python', 'items', 'import sklearn');
    expect(message).toMatch(/^The library sklearn[^]*line 1[^]*ModuleNotFoundError/);
  });
});
