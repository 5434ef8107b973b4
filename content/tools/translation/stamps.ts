import { hash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import writeFileAtomic from 'write-file-atomic';

/** The fingerprints of a translated string, and of the English that it was made from. */
export interface Stamp {
  english: string;
  translated: string;
}

export type Stamps = Map<string, Stamp>;

const STAMP_FILE = 'stamps.tsv';

export function fingerprint(text: string): string {
  return hash('sha256', text).slice(0, 8);
}

export function readStamps(folder: string): Stamps {
  const file = join(folder, STAMP_FILE);
  const lines = existsSync(file) ? readFileSync(file, 'utf8').matchAll(/(\S+)\t(\w+)\t(\w+)/g) : [];
  return new Map(
    [...lines].map(([, id = '', english = '', translated = '']) => [id, { english, translated }]),
  );
}

export async function writeStamps(folder: string, stamps: Stamps): Promise<void> {
  const lines = [...stamps].map(
    ([id, { english, translated }]) => `${id}\t${english}\t${translated}\n`,
  );
  await writeFileAtomic(join(folder, STAMP_FILE), lines.sort().join(''));
}
