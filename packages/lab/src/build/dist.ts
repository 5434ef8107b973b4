import { hash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';

import writeFileAtomic from 'write-file-atomic';

import type { EngineFile } from '../engine/manifest';
import { DIST_DIR, SOURCE_DIR } from './paths';

export type Contents = Record<string, Uint8Array>;

/** Files appear whole and under their content's hash, so builds that overlap cannot clash. */
export async function writeFiles(part: string, contents: Contents): Promise<EngineFile[]> {
  await mkdir(DIST_DIR, { recursive: true });
  return Promise.all(
    Object.entries(contents).map(async ([name, content]) => {
      const sha256 = hash('sha256', content);
      const path = `${part}-${sha256.slice(0, 16)}-${name}`;
      if (!isWritten({ path })) await writeFileAtomic(join(DIST_DIR, path), Buffer.from(content));
      return { name, path, sha256, bytes: content.length };
    }),
  );
}

/** Builds only when a pinned version or one of `sources` (paths under `src`) has changed. */
export async function writeFilesOnce(
  part: string,
  sources: readonly string[],
  build: () => Promise<Contents>,
): Promise<EngineFile[]> {
  const key = await fingerprint(['../package.json', ...sources].map((s) => join(SOURCE_DIR, s)));
  const record = join(DIST_DIR, `${part}-${key.slice(0, 16)}.built`);
  if (existsSync(record)) {
    const files = JSON.parse(await readFile(record, 'utf8')) as EngineFile[];
    if (files.every(isWritten)) return files;
  }
  const files = await writeFiles(part, await build());
  await writeFileAtomic(record, JSON.stringify(files));
  return files;
}

function isWritten({ path }: { path: string }): boolean {
  return existsSync(join(DIST_DIR, path));
}

async function fingerprint(paths: readonly string[]): Promise<string> {
  const hashes = paths.map(async (path) =>
    (await stat(path)).isDirectory()
      ? fingerprint((await readdir(path)).sort().map((name) => join(path, name)))
      : hash('sha256', await readFile(path)),
  );
  return hash('sha256', (await Promise.all(hashes)).join());
}
