import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { builtDatasetSchema, type BuiltDataset } from '@datacairn/core/content';
import writeFileAtomic from 'write-file-atomic';
import { MANIFEST_PATH, PARQUET_FOLDER, parquetPath, SOURCE_FOLDER } from './paths';

export { parquetPath };

const TEST_CODE = /(^|[\\/])test[\\/]|\.test\.ts$/;

/** Covers the generator's code, and the package file that pins its libraries. */
async function hashSource(): Promise<string> {
  const paths = await readdir(SOURCE_FOLDER, { recursive: true });
  const code = paths.filter((path) => path.endsWith('.ts') && !TEST_CODE.test(path)).sort();
  const files = [...code, '../package.json'].map((path) => readFile(join(SOURCE_FOLDER, path)));
  return createHash('sha256')
    .update(Buffer.concat(await Promise.all(files)))
    .digest('hex');
}

async function readCache(path: string): Promise<BuiltDataset[] | null> {
  if (!existsSync(path)) return null;
  const datasets = builtDatasetSchema.array().parse(JSON.parse(await readFile(path, 'utf8')));
  const files = datasets.flatMap(({ tables }) => tables).flatMap(({ data, twin }) => [data, twin]);
  return files.every(({ sha256 }) => existsSync(parquetPath(sha256))) ? datasets : null;
}

async function fillCache(path: string): Promise<BuiltDataset[]> {
  // Loaded late, since starting DuckDB and the simulation costs more than a whole cached call.
  const { generateDatasets } = await import('./generate');
  const datasets = await generateDatasets();
  await writeFileAtomic(path, JSON.stringify(datasets));
  return datasets;
}

/**
 * Writes every table and its twin as Parquet, with a manifest, unless this same code already has.
 * Several processes may call it at once.
 */
export async function buildDatasets(): Promise<BuiltDataset[]> {
  await mkdir(PARQUET_FOLDER, { recursive: true });
  const cachePath = join(PARQUET_FOLDER, `${await hashSource()}.json`);
  const datasets = (await readCache(cachePath)) ?? (await fillCache(cachePath));
  await writeFileAtomic(MANIFEST_PATH, JSON.stringify(datasets, null, 2));
  return datasets;
}
