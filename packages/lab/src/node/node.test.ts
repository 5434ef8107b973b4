import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { tableFromArrays, tableToIPC } from '@uwdata/flechette';
import { Table, writeParquet } from 'parquet-wasm/node';
import { afterAll, expect, it } from 'vitest';

import { createNodeEngine } from '.';

const dataDir = await mkdtemp(join(tmpdir(), 'datacairn-lab-'));
const engine = createNodeEngine({ dataDir });
afterAll(() => engine.close().then(() => rm(dataDir, { recursive: true })));

function readGoods(sha256: string) {
  const dataset = { tables: [{ name: 'goods', data: { sha256 }, twin: { sha256 } }] };
  return engine.run({ language: 'sql', dataset, code: 'FROM goods', variant: 'data' });
}

it('rejects a damaged Parquet file, and then reads a sound one', async () => {
  const arrow = tableToIPC(tableFromArrays({ id: Int32Array.of(7, 8) }), { format: 'stream' })!;
  const parquet = writeParquet(Table.fromIPCStream(arrow));
  await writeFile(join(dataDir, 'cut.parquet'), parquet.subarray(0, 40));
  await writeFile(join(dataDir, 'whole.parquet'), parquet);

  await expect(readGoods('cut')).rejects.toThrow('Parquet');
  expect(await readGoods('whole')).toMatchObject({ table: { rows: [[7], [8]] } });
});

it('rejects a faulty script, and a twin that lacks a table', async () => {
  await expect(engine.datasetFromSql('CREATE TABEL a (id INT)')).rejects.toThrow('TABEL');
  await expect(engine.datasetFromSql('CREATE TABLE a (id INT)', '')).rejects.toThrow('table a');
});
