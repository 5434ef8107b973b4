import { readFile } from 'node:fs/promises';

import { MODULE_FILE, SCRIPT_FILE, type EngineFile, type EnginePart } from '../engine/manifest';
import { bundle } from './bundle';
import { writeFiles, writeFilesOnce, type Contents } from './dist';
import { DUCKDB_BROWSER_BINDINGS, DUCKDB_WASM, resolvePackageFile } from './paths';
import { trimExports } from './trim-exports';

interface Assets {
  /** What the assets are made from, besides pinned packages. */
  sources: string[];
  build: () => Promise<Contents>;
}

const ASSETS: Partial<Record<EnginePart, Assets>> = {
  parquet: { sources: ['build/parts.ts'], build: readParquetModule },
  sql: { sources: ['build/parts.ts', 'build/trim-exports.ts'], build: trimDuckDbModule },
  python: {
    sources: ['python/library.ts', 'python/build', 'python/harness'],
    build: async () => (await import('../python/build')).buildPythonFiles(),
  },
};

/** Writes a part's files to `dist`. Bundling is quick enough to need no cache. */
export async function buildPart(part: EnginePart): Promise<EngineFile[]> {
  const assets = ASSETS[part];
  const written = await Promise.all([
    bundle(`entries/${part}.ts`).then((script) => writeFiles(part, { [SCRIPT_FILE]: script })),
    assets ? writeFilesOnce(part, assets.sources, assets.build) : [],
  ]);
  return written.flat();
}

async function readParquetModule(): Promise<Contents> {
  const path = resolvePackageFile('parquet-wasm/esm/parquet_wasm_bg.wasm');
  return { [MODULE_FILE]: await readFile(path) };
}

/** Nearly all of the module's 75,000 exports serve extensions, and linking them slows each start. */
async function trimDuckDbModule(): Promise<Contents> {
  const namesInUse = new Set((await readFile(DUCKDB_BROWSER_BINDINGS, 'utf8')).match(/[\w$]+/g));
  return {
    [MODULE_FILE]: trimExports(await readFile(DUCKDB_WASM), (name) => namesInUse.has(name)),
  };
}
