import initParquet, { readParquet } from 'parquet-wasm/esm';

import { MODULE_FILE } from '../engine/manifest';
import type { DecoderApi } from '../worker/protocol';
import { serveWorker } from '../worker/shell';

/** The default of 1,024 makes hundreds of batches, each with a cost of its own in both engines. */
const BATCH_ROWS = 65_536;

const api: DecoderApi = {
  toArrow: async (parquet) =>
    readParquet(new Uint8Array(await parquet.arrayBuffer()), {
      batchSize: BATCH_ROWS,
    }).intoIPCStream(),
};

serveWorker((files) => initParquet({ module_or_path: files.module(MODULE_FILE) }), api);
