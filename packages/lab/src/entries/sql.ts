import { BROWSER_RUNTIME } from '@duckdb/duckdb-wasm/blocking';

import { MODULE_FILE } from '../engine/manifest';
import { serveRuntime } from '../worker/serve';
import { startDuckDb } from '../sql/duckdb';
import { createSqlRuntime } from '../sql/runtime';

// The package declares only the types of its Node build. The bundle holds the browser's.
declare module '@duckdb/duckdb-wasm/blocking' {
  export const BROWSER_RUNTIME: Parameters<typeof startDuckDb>[1];
}

serveRuntime(async (files) =>
  createSqlRuntime(await startDuckDb(files.module(MODULE_FILE), BROWSER_RUNTIME)),
);
