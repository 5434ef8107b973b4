import { readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';

import writeFileAtomic from 'write-file-atomic';

import { fileNamed, PHONE_PAGE, type EngineFile, type EngineManifest } from '../engine/manifest';
import { writeFiles } from './dist';
import { buildPart } from './parts';
import { DIST_DIR } from './paths';
import { buildPhonePage } from './phone-page';

export { DIST_DIR };

/** A process that started before the last change may still be reading the files of its own build. */
const KEEP_OLD_FILES_MS = 24 * 60 * 60 * 1000;

export interface EngineBuild {
  manifest: EngineManifest;
  /** All that a phone unpacks into the web view's folder, by the name that it has there. */
  phoneFolder: Record<string, EngineFile>;
}

/** Builds whatever has changed into `dist`. */
export async function buildEngines(): Promise<EngineBuild> {
  const [page, parquet, sql, python] = await Promise.all([
    buildPart('page'),
    buildPart('parquet'),
    buildPart('sql'),
    buildPart('python'),
  ]);
  const manifest: EngineManifest = { page, parquet, sql, python };
  await writeFileAtomic(join(DIST_DIR, 'manifest.json'), JSON.stringify(manifest, null, 2));

  const phone = await writeFiles('phone', { [PHONE_PAGE]: await buildPhonePage() });
  const phoneFolder: EngineBuild['phoneFolder'] = { [PHONE_PAGE]: fileNamed(PHONE_PAGE, phone) };
  for (const file of Object.values(manifest).flat()) phoneFolder[file.sha256] = file;

  await removeOldFiles(Object.values(phoneFolder));
  return { manifest, phoneFolder };
}

async function removeOldFiles(current: readonly EngineFile[]): Promise<void> {
  for (const name of await readdir(DIST_DIR)) {
    if (name.endsWith('.built') || current.some((file) => file.path === name)) continue;
    const path = join(DIST_DIR, name);
    // A build that runs beside this one may have just renamed or removed it.
    const { mtimeMs } = await stat(path).catch(() => ({ mtimeMs: Infinity }));
    if (Date.now() - mtimeMs > KEEP_OLD_FILES_MS) await rm(path, { force: true });
  }
}
