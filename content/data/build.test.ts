import { hash } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';
import { formatCell } from '@datacairn/core/check';
import { createNodeEngine } from '@datacairn/lab/node';
import { sum } from 'd3-array';
import { afterAll, describe, expect, it } from 'vitest';
import { buildDatasets, parquetPath } from '.';
import { MANIFEST_PATH, PARQUET_FOLDER } from './paths';
import lock from './versions.lock.json';

const TYPES_BY_NAME: [name: RegExp, type: string][] = [
  [/_id$/, 'INTEGER'],
  [/_at$/, 'TIMESTAMP'],
  [/_date$/, 'DATE'],
  [/_bytes$/, 'BIGINT'],
  [/^is_/, 'BOOLEAN'],
];

const datasets = await buildDatasets();
const engine = createNodeEngine({ dataDir: PARQUET_FOLDER });
afterAll(() => engine.close());

describe.each(datasets)('$name', (dataset) => {
  const { name, version, tables } = dataset;
  const files = tables.flatMap(({ data, twin }) => [data, twin]);

  it('holds, byte for byte, the data that its version was locked with', () => {
    const contents = tables.map((table) => [table.name, table.data.sha256, table.twin.sha256]);
    const fingerprint = hash('sha256', JSON.stringify(contents));
    const advice = `Devices keep ${name} by version. If the change is meant, raise the version and
      add "${name}@<version>": "${fingerprint}" to content/data/versions.lock.json`;
    expect(lock, advice).toHaveProperty([`${name}@${version}`], fingerprint);
  });

  it('is a small download, twin included', () => {
    expect(sum(files, ({ bytes }) => bytes)).toBeLessThan(name === 'shop' ? 2.5e6 : 5e6);
  });

  it('names each file after its hash', async () => {
    for (const file of files) {
      const content = await readFile(parquetPath(file.sha256));
      expect({ sha256: hash('sha256', content), bytes: content.length }).toEqual(file);
    }
  });

  it('describes each table and column in one line', () => {
    for (const { description } of [
      dataset,
      ...tables,
      ...tables.flatMap(({ columns }) => columns),
    ]) {
      expect(description).toMatch(/^.{5,120}$/);
    }
  });

  it('types each column by its name, except in raw exports, which are all text', () => {
    for (const table of tables) {
      for (const column of table.columns) {
        const byName = TYPES_BY_NAME.find(([pattern]) => pattern.test(column.name))?.[1];
        const type = table.name.startsWith('raw_') ? 'VARCHAR' : byName;
        if (type) expect(column.type, `${table.name}.${column.name}`).toBe(type);
      }
    }
  });

  it('previews each table as the lab shows it', async () => {
    for (const table of tables) {
      const code = `FROM ${table.name} LIMIT 5`;
      const outcome = await engine.run({ language: 'sql', dataset, variant: 'data', code });
      const grid = outcome.kind === 'table' && outcome.table.rows.map((row) => row.map(formatCell));
      expect(grid, table.name).toEqual(table.preview);
    }
  });
});

it('stores a table once, however many datasets share it', () => {
  const copies = datasets.flatMap(({ tables }) => tables.filter(({ name }) => name === 'orders'));
  expect(copies).toHaveLength(4);
  expect(new Set(copies.map(({ data }) => data.sha256)).size).toBe(1);
});

it('answers later calls, also overlapping ones, without writing the data again', async () => {
  const path = parquetPath(datasets[0]!.tables[0]!.data.sha256);
  const before = await stat(path);
  expect(await Promise.all([buildDatasets(), buildDatasets()])).toEqual([datasets, datasets]);
  expect((await stat(path)).mtimeMs).toBe(before.mtimeMs);
  expect(JSON.parse(await readFile(MANIFEST_PATH, 'utf8'))).toEqual(datasets);
});
