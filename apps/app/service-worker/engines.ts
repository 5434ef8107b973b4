import type { LabLanguage } from '@datacairn/core/check';
import { bytesToHex } from '@noble/hashes/utils.js';
import { engineDownloads } from '@/src/lab/engine-downloads';
import { openFolder } from '@/src/storage/folder';
import { LAB_FILES_FOLDER, VerifiedFiles } from '@/src/storage/verified-files';

const LANGUAGES: LabLanguage[] = ['sql', 'python'];

const labFolder = openFolder(LAB_FILES_FOLDER);
/** For each language, the names of the running release's engine files. */
const releaseFolder = openFolder('release');

const labFiles = new VerifiedFiles({
  folder: labFolder,
  sha256: async (bytes) => bytesToHex(new Uint8Array(await crypto.subtle.digest('SHA-256', bytes))),
  download: async (url) => new Uint8Array(await (await fetch(url)).arrayBuffer()),
});

async function runningFiles(language: LabLanguage): Promise<string[]> {
  return (await releaseFolder.readText(language))?.split(' ') ?? [];
}

function newFiles(languages: LabLanguage[]): string[] {
  return engineDownloads(languages).map((file) => file.sha256);
}

/** A language that runs offline today must still do so if this release first starts on a train. */
export async function fetchNewEngines(): Promise<void> {
  const stored = new Set((await labFolder.list()).map((file) => file.name));
  for (const language of LANGUAGES) {
    const files = await runningFiles(language);
    const runsOffline = files.length > 0 && files.every((name) => stored.has(name));
    if (runsOffline) await labFiles.ensure(engineDownloads([language]));
  }
}

export async function removeOldEngines(): Promise<void> {
  const needed = newFiles(LANGUAGES);
  for (const language of LANGUAGES) {
    const old = (await runningFiles(language)).filter((name) => !needed.includes(name));
    await Promise.all(old.map(labFolder.remove));
    await releaseFolder.write(language, newFiles([language]).join(' '));
  }
}
