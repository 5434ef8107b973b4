import { formatCell, type RunOutcome } from '@datacairn/core/check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import type { Dataset, RunRequest } from '../engine/types';
import { createNodeEngine } from '../node';

const engine = createNodeEngine();
let dataset: Dataset;

beforeAll(async () => {
  dataset = await engine.datasetFromSql(
    `CREATE TABLE goods (id INTEGER, name VARCHAR, price DECIMAL(6, 2));
     INSERT INTO goods VALUES (1, 'Rye', 4.20), (2, 'Gruyère', 12.50), (3, '', NULL);
     CREATE TABLE crates AS FROM range(100) AS r(id); CREATE TABLE "no rows" (id INTEGER)`,
    `CREATE TABLE goods AS SELECT 9 AS id, 'Kale' AS name, 2.90 AS price;
     CREATE TABLE crates (id BIGINT); CREATE TABLE "no rows" (id INTEGER)`,
  );
});
afterAll(() => engine.close());

const run = (code: string, more: Partial<RunRequest> = {}) =>
  engine.run({ language: 'sql', dataset, code, variant: 'data', ...more });

function grid(outcome: RunOutcome) {
  if (outcome.kind !== 'table') throw new Error(JSON.stringify(outcome));
  return outcome.table.rows.map((row) => row.map(formatCell));
}

describe('the guard', () => {
  it.each([
    'from goods select name',
    '((SELECT 1)) UNION (SELECT 2)',
    'VALUES (1), (2)',
    'TABLE goods',
    'DESCRIBE goods',
    'SHOW ALL TABLES',
    'SUMMARIZE goods',
    'PIVOT goods ON id USING sum(price)',
    'UNPIVOT (SELECT 1 AS a, 2 AS b) ON a, b INTO NAME k VALUE v',
    'EXPLAIN ANALYZE SELECT 1',
    'EXPLAIN (ANALYZE, FORMAT text) FROM goods',
    'EXPLAIN (SELECT 1)',
    'WITH update AS (SELECT 1 AS delete) SELECT (delete) AS insert FROM update',
    'WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n WHERE i < 3) FROM n',
    `SELECT 'Zürich 🥨; DROP TABLE goods', $$;$$ AS "a;b" /* ; DELETE */ ;; -- done; really`,
    'SELECT 1 AS into',
    'SELECT name FROM goods WHERE name = ‘Rye’',
  ])('runs %s', async (code) => {
    expect(await run(code)).toMatchObject({ kind: 'table' });
  });

  it.each([
    'DELETE goods',
    `SELECT 'é🥨'; DROP TABLE goods`,
    'WITH a AS (SELECT 1), b(x) AS (SELECT 2) UPDATE goods SET id = 0',
    'WITH gone AS (DELETE FROM goods RETURNING id) FROM gone',
    'SELECT * INTO spare FROM goods',
    `EXPLAIN ANALYZE COPY (SELECT 1) TO 'out.csv'`,
    `EXPLAIN ANALYZE\u2003COPY (SELECT 1) TO 'out.csv'`,
    `EXPLAIN (ANALYZE) COPY goods TO 'out.csv'`,
    'CREATE TEMP TABLE t AS SELECT 1',
    'SET VARIABLE x = 1',
    'RESET memory_limit',
    `ATTACH ':memory:' AS other`,
    'BEGIN',
    'CHECKPOINT',
    'CALL enable_logging()',
    'LOAD json',
  ])('refuses %s', async (code) => {
    expect(await run(code)).toEqual({ kind: 'refused', reason: 'read_only' });
  });

  it('refuses a second reading statement', async () => {
    expect(await run('SELECT 1; SELECT 2')).toEqual({ kind: 'refused', reason: 'one_statement' });
  });

  it.each(['', ' ; ', '-- to do'])('finds no result in %j', async (code) => {
    expect(await run(code)).toEqual({ kind: 'no_result' });
  });

  const state = async () =>
    grid(
      await run(`SELECT name, value FROM duckdb_settings()
        UNION ALL SELECT 'log lines', count(*) FROM duckdb_logs()
        UNION ALL SELECT 'types', count(*) FROM duckdb_types()`),
    );

  it.each([
    'FROM system.main."Enable_Logging"()',
    'FROM U&"enable_l\\006fgging"()',
    `FROM "QUERY"('FROM enable_log' || 'ging()')`,
    `FROM query_table('enable_log' || 'ging()')`,
    `FROM query_table(['goods', 'enable_log' || 'ging()'], true)`,
    'PIVOT goods ON name USING sum(price)',
  ])('keeps no state from %s', async (code) => {
    const before = await state();
    await run(code);
    expect(await state()).toEqual(before);
  });

  it("keeps no state from any of DuckDB's table functions", async () => {
    const before = await state();
    const functions = `SELECT DISTINCT function_name FROM duckdb_functions() WHERE function_type = 'table'`;
    for (const [name] of grid(await run(functions))) {
      await run(`FROM ${name}() LIMIT 1`);
      expect(await state(), String(name)).toEqual(before);
    }
  });

  it('keeps no seed', async () => {
    const afterSeeding = () => run('SELECT setseed(0.5)').then(() => run('SELECT random()'));
    expect(grid(await afterSeeding())).not.toEqual(grid(await afterSeeding()));
  });

  it("reads no file, not even the twin's", async () => {
    await run('SELECT 1', { variant: 'twin' });
    expect(await run(`FROM read_blob('twin/lab.db')`)).toMatchObject({
      text: expect.stringContaining('disabled'),
    });
  });
});

describe('errors', () => {
  it.each([
    ['\nSELEC 1', 'syntax error at or near "SELEC"', 2],
    ['SELECT id,\n  name,\n  prise FROM goods', '"prise" not found', 3],
    ['UNPIVOT goods ON id INTO NAMES k VALUE v', 'syntax error at or near "NAMES"', 1],
    ['SELECT id FROM goods WHERE id INTO (1)', 'syntax error at or near "INTO"', 1],
    [`'open`, 'unterminated quoted string', 1],
    [`SELECT 1;\n'open`, 'Parser Error: unterminated quoted string', 2],
  ])('names the fault in %j and its line', async (code, text, line) => {
    expect(await run(code)).toEqual({ kind: 'error', text: expect.stringContaining(text), line });
  });

  it('gives no advice to install an extension', async () => {
    expect(await run(`SELECT json_extract('{}', 'a')`)).toEqual({
      kind: 'error',
      text: expect.not.stringContaining('INSTALL'),
    });
  });
});

describe('values', () => {
  it.each([
    ['sum(id)', '6'],
    ['min(price) - 4.25', '-0.05'],
    ['76100000000000017', '76100000000000017'],
    ['-170141183460469231731687303715884105727', '-170141183460469231731687303715884105727'],
    ['0.1::FLOAT', '0.1'],
    [`'nan'::DOUBLE`, null],
    ['min(name)', ''],
    [`DATE '0987-03-30'`, '0987-03-30'],
    [`DATE 'infinity'`, 'infinity'],
    [`TIMESTAMP '2025-03-30 02:30:00'`, '2025-03-30 02:30:00'],
    [`TIMESTAMP '1969-12-31 23:59:59.25'`, '1969-12-31 23:59:59.25'],
    [`TIMESTAMP_S '2025-03-30 02:30:10'`, '2025-03-30 02:30:10'],
    [`TIMESTAMP_NS '2025-03-30 02:30:00.000000001'`, '2025-03-30 02:30:00.000000001'],
    [`TIMESTAMP '2025-01-03 06:00' - TIMESTAMP '2025-01-01'`, '2 days 06:00:00'],
    [`TIME '09:05'`, '09:05:00'],
    [`'b'::ENUM('a', 'b')`, 'b'],
    ['list(price ORDER BY id)', '[4.20, 12.50, NULL]'],
    ['current_date = today() AND now() - INTERVAL 1 DAY < current_timestamp', 'true'],
  ])('shows %s as %j', async (expression, shown) => {
    expect(grid(await run(`SELECT ${expression} FROM goods LIMIT 1; -- end`))).toEqual([[shown]]);
  });

  it('keeps names and order when a column travels as text', async () => {
    expect(
      await run('SELECT id AS a, [id] AS a FROM goods ORDER BY id DESC LIMIT 2 -- top'),
    ).toEqual({
      kind: 'table',
      table: { columns: ['a', 'a'], rows: [3, 2].map((id) => [id, `[${id}]`]) },
    });
  });
});

describe('rows', () => {
  it('runs on the twin, and on an empty table', async () => {
    expect(grid(await run('SELECT name FROM goods', { variant: 'twin' }))).toEqual([['Kale']]);
    expect(grid(await run('FROM "no rows"'))).toEqual([]);
  });

  it('reorders for one run only, differently for each seed', async () => {
    const ids = async (rowOrder?: RunRequest['rowOrder']) =>
      grid(await run('FROM crates', { rowOrder })).map(Number);
    const stored = await ids();
    expect(await ids({ kind: 'reversed' })).toEqual(stored.toReversed());
    const shuffles = await Promise.all(
      [1, 2, 3, 4, 5, 6].map((seed) => ids({ kind: 'shuffled', seed })),
    );
    expect(new Set([stored, ...shuffles].map(String)).size).toBe(7);
    for (const shuffle of shuffles) expect(shuffle.toSorted((a, b) => a - b)).toEqual(stored);
    expect(await ids()).toEqual(stored);
  });
});

describe('limits', () => {
  it('allows exactly 10,000 rows', async () => {
    expect(grid(await run('FROM range(10000)'))).toHaveLength(10_000);
  });

  it.each([
    ['FROM range(10001)', 'too_many_rows'],
    ['FROM range(1000000000000)', 'too_many_rows'],
    [`SELECT repeat(repeat('x', 1000), 20000)`, 'too_large'],
    [`SELECT list(repeat('x', 1000) || i) FROM range(10000000) AS r(i)`, 'out_of_memory'],
  ])('ends %s as %s, and runs again', async (code, kind) => {
    const rows = Array.from({ length: 200 }, (_, row) => [row]);
    const head = kind === 'too_many_rows' ? { columns: ['range'], rows } : undefined;
    expect(await run(code)).toEqual({ kind, head });
    expect(grid(await run('SELECT count(*) FROM goods'))).toEqual([['3']]);
  });
});
