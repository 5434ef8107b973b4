import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

export const { resolve: resolvePackageFile } = createRequire(import.meta.url);

export const SOURCE_DIR = dirname(import.meta.dirname);
export const DIST_DIR = join(SOURCE_DIR, '../dist');

export const DUCKDB_WASM = resolvePackageFile('@duckdb/duckdb-wasm/dist/duckdb-eh.wasm');
/** The package ships this build, but its `./blocking` export leads only to the one for Node. */
export const DUCKDB_BROWSER_BINDINGS = join(dirname(DUCKDB_WASM), 'duckdb-browser-blocking.mjs');
