import type { LabEngine } from '@datacairn/lab';
import { createNodeEngine } from '@datacairn/lab/node';
import { PARQUET_FOLDER } from '../data/paths';

/** Lends out the shipped engines, on the built datasets, and ends them afterwards. */
export async function withEngine<Result>(
  work: (engine: LabEngine) => Promise<Result>,
): Promise<Result> {
  const engine = createNodeEngine({ dataDir: PARQUET_FOLDER });
  try {
    return await work(engine);
  } finally {
    await engine.close();
  }
}
