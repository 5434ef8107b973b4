import type { LaunchWorker } from './launcher';
import type { Dataset } from './types';
import type { DecoderApi } from '../worker/protocol';
import type { ArrowTable } from '../worker/runtime';

/** Decodes in a worker of its own, which runs beside an engine's start and then frees its memory. */
export async function decodeTables(
  dataset: Dataset,
  readParquet: (sha256: string) => Promise<Blob>,
  launch: LaunchWorker,
): Promise<ArrowTable[]> {
  const decoder = await launch<DecoderApi>('parquet', {});
  const decode = async ({ sha256 }: { sha256: string }): Promise<Uint8Array> =>
    decoder.api.toArrow(await readParquet(sha256));
  try {
    return await Promise.all(
      dataset.tables.map(async (table) => {
        const [data, twin] = await Promise.all([decode(table.data), decode(table.twin)]);
        return { name: table.name, data, twin };
      }),
    );
  } finally {
    decoder.end();
  }
}
