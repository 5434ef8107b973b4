import { join } from 'node:path';

export const SOURCE_FOLDER = import.meta.dirname;
export const MANIFEST_PATH = join(SOURCE_FOLDER, '../dist/datasets.json');
export const PARQUET_FOLDER = join(SOURCE_FOLDER, '../dist/data');

export function parquetPath(sha256: string): string {
  return join(PARQUET_FOLDER, `${sha256}.parquet`);
}
