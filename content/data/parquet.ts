import { createHash, randomUUID } from 'node:crypto';
import { readFile, rename } from 'node:fs/promises';
import { join } from 'node:path';
import type { DuckDBConnection } from '@duckdb/node-api';
import { PARQUET_FOLDER, parquetPath } from './paths';

// Version 2 stores sorted keys as differences, and one row group shares its dictionaries.
const OPTIONS = `FORMAT parquet, PARQUET_VERSION v2, ROW_GROUP_SIZE 1000000,
  COMPRESSION zstd, COMPRESSION_LEVEL 19`;

/** Writes a table to the file named after its own hash, which appears whole or not at all. */
export async function writeParquet(
  database: DuckDBConnection,
  tableName: string,
): Promise<{ sha256: string; bytes: number }> {
  const draft = join(PARQUET_FOLDER, `${randomUUID()}.tmp`);
  await database.run(`COPY "${tableName}" TO $draft (${OPTIONS})`, { draft });
  const content = await readFile(draft);
  const sha256 = createHash('sha256').update(content).digest('hex');
  await rename(draft, parquetPath(sha256));
  return { sha256, bytes: content.length };
}
