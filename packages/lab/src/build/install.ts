import { hash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants } from 'node:zlib';

import writeFileAtomic from 'write-file-atomic';

import type { EngineBuild } from '.';
import { DIST_DIR } from './paths';

/** Quality 11 would take minutes. */
const BROTLI = {
  params: { [constants.BROTLI_PARAM_QUALITY]: 9, [constants.BROTLI_PARAM_LGWIN]: 24 },
};

/** Puts the engine's files into a folder that a web build serves, with Brotli copies if asked. */
export async function installForWeb(
  { manifest }: EngineBuild,
  folder: string,
  { compress = false } = {},
): Promise<void> {
  const paths = Object.values(manifest).flatMap((part) => part.map((file) => file.path));
  const compressed = compress ? await Promise.all(paths.map(compressOnce)) : [];
  await mirror(folder, new Map([...paths, ...compressed].map((path) => [path, path])));
}

/** Writes the modules through which the app knows the files, and the assets that phones bundle. */
export async function installForApp(build: EngineBuild, folder: string): Promise<void> {
  const files = Object.entries(build.phoneFolder);
  await mirror(join(folder, 'engine'), new Map(files.map(([, f]) => [`${f.sha256}.bin`, f.path])));

  const version = hash('sha256', files.map(([, file]) => file.sha256).join()).slice(0, 16);
  const assets = files.map(([name, file]) => `'${name}': require('./engine/${file.sha256}.bin')`);
  await writeModule(join(folder, 'engine-assets.ts'), [
    `export const ENGINE_VERSION = '${version}';`,
    `export const ENGINE_ASSETS: Record<string, number> = { ${assets.join(', ')} };`,
  ]);
  await writeModule(join(folder, 'engine-manifest.ts'), [
    `export const ENGINE_MANIFEST = ${JSON.stringify(build.manifest)};`,
  ]);
}

function writeModule(path: string, lines: string[]): Promise<void> {
  return writeFileAtomic(path, ['// Written by packages/lab/build.ts.', ...lines, ''].join('\n'));
}

async function compressOnce(path: string): Promise<string> {
  const source = join(DIST_DIR, path);
  if (!existsSync(`${source}.br`)) {
    const compressed = await promisify(brotliCompress)(await readFile(source), BROTLI);
    await writeFileAtomic(`${source}.br`, compressed);
  }
  return `${path}.br`;
}

/** Leaves `folder` with just these files of `dist`, each under a name that holds its hash. */
async function mirror(folder: string, sources: ReadonlyMap<string, string>): Promise<void> {
  await mkdir(folder, { recursive: true });
  const present = await readdir(folder);
  for (const [name, path] of sources) {
    if (present.includes(name)) continue;
    await writeFileAtomic(join(folder, name), await readFile(join(DIST_DIR, path)));
  }
  // A longer name is a compressed copy, or the draft of a build that runs beside this one.
  const isCurrent = (name: string): boolean => [...sources.keys()].some((n) => name.startsWith(n));
  const stale = present.filter((name) => !isCurrent(name));
  await Promise.all(stale.map((name) => rm(join(folder, name), { force: true })));
}
