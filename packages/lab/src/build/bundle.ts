import { builtinModules } from 'node:module';
import { join } from 'node:path';

import { build, type BuildOptions } from 'esbuild';

import { DUCKDB_BROWSER_BINDINGS, SOURCE_DIR } from './paths';

/** One self-contained script from an entry under `src`. */
export async function bundle(entry: string, options: BuildOptions = {}): Promise<Buffer> {
  const { outputFiles } = await build({
    entryPoints: [join(SOURCE_DIR, entry)],
    absWorkingDir: SOURCE_DIR,
    bundle: true,
    minify: true,
    format: 'iife',
    target: 'es2022',
    alias: { '@duckdb/duckdb-wasm/blocking': DUCKDB_BROWSER_BINDINGS },
    // The engines' loaders name these on paths that a worker never takes.
    external: ['node:*', 'ws', ...builtinModules],
    logLevel: 'error',
    ...options,
    write: false,
  });
  return Buffer.concat(outputFiles.map((file) => file.contents));
}
