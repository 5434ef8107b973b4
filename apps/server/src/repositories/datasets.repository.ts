import type { CatalogueDataset } from '@datacairn/core/api';
import { and, eq, isNotNull } from 'drizzle-orm';
import type { Executor } from '../db/database';
import { datasets, parquetFiles } from '../db/schema';

export type DatasetRow = typeof datasets.$inferSelect;

const isCurrent = isNotNull(datasets.order);

export function listDatasets(db: Executor): Promise<Omit<CatalogueDataset, 'locked'>[]> {
  return db.query.datasets.findMany({
    columns: { order: false, tables: false, examples: false },
    where: isCurrent,
    orderBy: datasets.order,
  });
}

export function findDataset(
  db: Executor,
  id: string,
  version?: number,
): Promise<DatasetRow | undefined> {
  return db.query.datasets.findFirst({
    where: and(eq(datasets.id, id), version ? eq(datasets.version, version) : isCurrent),
  });
}

export async function findParquet(db: Executor, sha256: string): Promise<Buffer | undefined> {
  const [file] = await db.select().from(parquetFiles).where(eq(parquetFiles.sha256, sha256));
  return file?.bytes;
}
