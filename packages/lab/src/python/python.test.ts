import { formatCell, LAB_LIMITS } from '@datacairn/core/check';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';

import type { CodeRun } from '../engine/types';
import { createNodeEngine } from '../node';

process.env.TZ = 'America/Los_Angeles';

const engine = createNodeEngine();
afterAll(() => engine.close());

const DATA = `
  CREATE TABLE orders (id INTEGER, city VARCHAR, amount DECIMAL(8,2), day DATE);
  INSERT INTO orders VALUES
    (1, 'Bern', 1.14, '2025-03-30'), (2, 'Zürich', -0.05, '2025-04-01'), (3, 'Bern', 7, NULL);
  CREATE TABLE nothing AS FROM orders LIMIT 0;
  CREATE TABLE many AS
    SELECT i, nullif(i, 4999) AS gappy, i % 3 = 0 AS flag, 'n' || i % 7 AS label FROM range(5000) t(i);
  CREATE TABLE kinds (
    big BIGINT, tiny UTINYINT, wide DECIMAL(38,2), ratio FLOAT, flag BOOLEAN, moment TIMESTAMP,
    far DATE, clock TIME, tags INTEGER[], blank VARCHAR);
  INSERT INTO kinds VALUES
    (76100000000000017, 255, -1e20, 0.5, true, '1969-03-30 02:30:00.25', '9999-12-31', '07:30', [1, 2], NULL),
    (1, 1, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);`;
const TWIN = DATA.replace('Zürich', 'Sion');
const dataset = await engine.datasetFromSql(DATA, TWIN);

async function run(code: string, options: Partial<CodeRun> = {}) {
  return engine.run({ language: 'python', dataset, code, variant: 'data', ...options });
}

/** The header and rows as the grid shows them, each on one line. */
async function grid(code: string, options?: Partial<CodeRun>) {
  const outcome = await run(code, options);
  if (outcome.kind !== 'table') throw new Error(JSON.stringify(outcome));
  const { columns, rows } = outcome.table;
  return [columns, ...rows.map((row) => row.map((cell) => formatCell(cell) ?? 'NULL'))].map(
    (cells) => cells.join('|'),
  );
}

describe('tables', () => {
  it('arrive with exact values', async () => {
    expect(await grid('orders')).toEqual([
      'id|city|amount|day',
      '1|Bern|1.14|2025-03-30',
      '2|Zürich|-0.05|2025-04-01',
      '3|Bern|7|NULL',
    ]);
    expect(await grid('orders.amount[0] == 1.14')).toEqual(['value', 'true']);
  });

  it.each([
    '(orders.id * 10**9).astype(int).max()',
    "(orders[['id']] * 1e9).astype({'id': 'int'}).id.max()",
    'pd.Index([3e9]).astype(int)[0]',
    '(orders.assign(n=np.where(orders.id > 0, 60_000, 0)).n * 50_000).max()',
  ])('cast to int without overflow: %s', async (code) => {
    expect(await grid(code)).toEqual(['value', '3000000000']);
  });

  it('keep rarer types and their NULLs', async () => {
    expect((await grid('kinds')).slice(1)).toEqual([
      '76100000000000017|255|-100000000000000000000|0.5|true|1969-03-30 02:30:00.25|9999-12-31|07:30:00|[1, 2]|NULL',
      '1|1|NULL|NULL|NULL|NULL|NULL|NULL|NULL|NULL',
    ]);
  });

  it.each([
    ['nothing', ['int64', 'object', 'float64', 'datetime64[ns]']],
    ['many', ['int64', 'float64', 'bool', 'object']],
  ])('%s has the promised dtypes', async (table, dtypes) => {
    expect(await grid(`${table}.dtypes`)).toEqual(['value', ...dtypes]);
  });

  it('stay aligned across Arrow batches', async () => {
    const code =
      "(many.flag == (many.i % 3 == 0)) & (many.label == 'n' + (many.i % 7).astype(str))";
    expect(await grid(`(${code}).sum()`)).toEqual(['value', '5000']);
  });

  it('load when the code builds their name', async () => {
    const dataset = await engine.datasetFromSql('CREATE TABLE stock_2025 AS SELECT 7 AS n');
    const code = "globals()[f'stock_{2025}']";
    const outcome = await engine.run({ language: 'python', dataset, code, variant: 'data' });
    expect(outcome).toMatchObject({ table: { rows: [[7]] } });
    expect(await run('stock_2025')).toMatchObject({ kind: 'error' });
  });

  it('come as the twin, or reordered under a fresh index', async () => {
    expect(await grid('orders.city[1]', { variant: 'twin' })).toEqual(['value', 'Sion']);
    expect(await grid('orders.id[0]', { rowOrder: { kind: 'reversed' } })).toEqual(['value', '3']);
    const shuffled = await grid('many.i.is_monotonic_increasing, many.i.nunique()', {
      rowOrder: { kind: 'shuffled', seed: 1 },
    });
    expect(shuffled).toEqual(['value', 'false', '5000']);
  });
});

describe('results', () => {
  it.each([
    ['result = 1\n2', ['value', '1']],
    ["if __name__ == '__main__':\r\n    result = 'yes'", ['value', 'yes']],
    ["orders.groupby('city').size()", ['city|value', 'Bern|2', 'Zürich|1']],
    ["orders.set_index(['city', 'id']).amount.head(1)", ['city|id|amount', 'Bern|1|1.14']],
    ["orders.groupby('city').agg({'id': ['min', 'max']})[:1]", ['city|id_min|id_max', 'Bern|1|3']],
    ["orders[['id', 'id']].head(1)", ['id|id', '1|1']],
    ['orders[orders.id > 9][["id"]]', ['id']],
    ['orders.city.unique()', ['value', 'Bern', 'Zürich']],
    ["{'rows': len(orders), 'top': orders.id.max()}", ['rows|top', '3|3']],
    ["[{'a': 1}, {'a': 2}]", ['a', '1', '2']],
    ["orders.day.dt.to_period('M')", ['day', '2025-03', '2025-04', 'NULL']],
    ['orders.day.diff()', ['day', 'NULL', '2 days 00:00:00', 'NULL']],
    ['pd.cut(orders.id, [0, 2, 4])', ['id', '(0, 2]', '(0, 2]', '(2, 4]']],
    ['[2**70, -np.inf, np.True_]', ['value', '1180591620717411303424', '-Infinity', 'true']],
    ["orders.groupby('city').id.agg(set)", ['city|id', 'Bern|[1, 3]', 'Zürich|[2]']],
    ['[sorted(orders.id.unique())]', ['value', '[1, 2, 3]']],
    ["orders[:1].groupby('city').day.unique()", ['city|day', "Bern|['2025-03-30']"]],
    ['np.nan', ['value', 'NULL']],
    ["from decimal import Decimal\nDecimal('12.50')", ['value', '12.50']],
    ['import datetime as d\nd.datetime.fromtimestamp(60)', ['value', '1970-01-01 00:01:00']],
    ['import time\ntime.mktime((1970, 1, 2, 0, 0, 0, 0, 0, -1))', ['value', '86400']],
  ])('%s', async (code, shown) => {
    expect(await grid(code)).toEqual(shown);
  });

  it.each([
    ["orders.id.agg(['min', 'max'])", ['min', 'max']],
    ['orders.id[1:]', undefined],
  ])('%s has the row labels %j, which are no column', async (code, labels) => {
    const table = { columns: ['id'], rows: [[expect.any(Number)], [3]], labels };
    expect(await run(code)).toEqual({ kind: 'table', table });
  });

  it.each([
    ['', undefined],
    ['result = orders.dropna(inplace=True)', 'none'],
    ['result = orders.id.sum', 'uncalled'],
    ["orders.groupby('city')", 'grouped'],
  ])('%s gives no result, but %s', async (code, holds) => {
    expect(await run(code)).toEqual({ kind: 'no_result', holds });
  });

  it.each([
    ['range(10_000)', 'table'],
    ['range(10_001)', 'too_many_rows'],
    ["'x' * 100_000_000", 'too_large'],
    ['bytearray(1_000_000_000)', 'out_of_memory'],
  ])('%s is %s', async (code, kind) => {
    expect((await run(code)).kind).toBe(kind);
  });
});

describe('printing and errors', () => {
  it("pins a warning on the learner's line", async () => {
    const { printed } = await run("bern = orders[orders.city == 'Bern']\nbern['n'] = 1");
    expect(printed?.text).toMatch(/^<lab>:2: SettingWithCopyWarning/);
  });

  it('keeps the start of a flood', async () => {
    const { printed } = await run("for _ in range(9000): print('x' * 99)");
    expect(printed?.text).toHaveLength(LAB_LIMITS.maxOutputChars);
    expect(printed?.truncated).toBe(true);
  });

  it("shows what was printed before an error, and only the learner's lines", async () => {
    const outcome = await run("print('é')\norders.apply(lambda row: row['nope'], axis=1)");
    expect(outcome).toMatchObject({ kind: 'error', line: 2, printed: { text: 'é\n' } });
    expect(outcome).toHaveProperty('text', expect.stringMatching(/KeyError: 'nope'$/));
    expect(JSON.stringify(outcome)).not.toContain('site-packages');
  });

  it('cuts a huge error message', async () => {
    const outcome = await run("raise ValueError('x' * 10_000_000)");
    expect(JSON.stringify(outcome).length).toBeLessThan(3000);
  });
});

describe('every run starts clean', () => {
  it.each([
    ['left = 1', "'left' in globals()"],
    ['orders.id.values[:] = 0', 'orders.id.sum() == 0'],
    ['pd.options.display.max_rows = 3', 'pd.options.display.max_rows == 3'],
    ['import math\nmath.pi = 3', 'import math\nmath.pi == 3'],
    ['pd.Series.sum = None', 'pd.Series.sum is None'],
    ['import builtins, json\nbuiltins.len = json.dumps = None', 'len is None'],
    ["import os\nos.environ['A'] = '1'", "import os\n'A' in os.environ"],
    ["kept = open('/tmp/a', 'w')", "import os\nos.path.exists('/tmp/a')"],
    ["import os\nos.makedirs('a/b')\nos.chdir('a')", 'import os\nbool(os.listdir())'],
    ['np.fft.fft([1, 2])', 'np.fft.fft([1, 2])[0] != 3'],
    ["import io\npd.read_csv(io.StringIO('a\\n1')).to_json()", "orders.id.to_json() == ''"],
    ['np.random.seed(1)', 'np.random.rand() == np.random.RandomState(1).rand()'],
    ["import this\nopen(this.__file__, 'w').close()", 'import this\nFalse'],
  ])('after %s', async (change, probe) => {
    expect((await run(change)).kind).toMatch(/table|no_result/);
    expect(await grid(probe)).toEqual(['value', 'false']);
  });

  it.each(['np.random.rand()', 'import random\nrandom.random()'])('%s is new', async (code) => {
    expect(await grid(code)).not.toEqual(await grid(code));
  });

  it('uses no more of the heap after many runs', async () => {
    const code = 'import ctypes\nkept = many.merge(many)\nctypes.CDLL(None).sbrk(0) // 2**20';
    const first = await grid(code);
    for (let count = 0; count < 20; count += 1) await run(code);
    expect(await grid(code)).toEqual(first);
  });

  it.each([
    [
      "file = open('big', 'wb')\nwhile True: file.write(bytes(10**7))",
      { kind: 'error', text: expect.stringContaining('No space left') as string },
    ],
    ['hoard = []\nwhile True: hoard.append(bytearray(10**7))', { kind: 'out_of_memory' }],
    [
      'import sys\nsys.setrecursionlimit(10**7)\ndef f(n): return list(map(f, [n]))\nf(1)',
      { kind: 'error', text: expect.stringContaining('RecursionError') as string },
    ],
  ])('comes back after %s', async (code, outcome) => {
    expect(await run(code)).toMatchObject(outcome);
    expect(await grid('len(orders)')).toEqual(['value', '3']);
  });
});

it('ends an endless loop and runs again', async () => {
  const hurried = createNodeEngine({ timeoutMs: 1500 });
  onTestFinished(() => hurried.close());
  const dataset = await hurried.datasetFromSql(DATA);
  const run = (code: string) => hurried.run({ language: 'python', dataset, code, variant: 'data' });

  expect((await run("while True: print('again')")).kind).toBe('timeout');
  expect(await run('len(orders)')).toMatchObject({ table: { rows: [[3]] } });
});
