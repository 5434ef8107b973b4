import { hash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Dataset } from '@datacairn/lab';
import writeFileAtomic from 'write-file-atomic';
import { CONTENT_FOLDER, TRIAL_CACHE_FOLDER } from '../paths';
import type { Trial, TrialResult } from './trial';

/** All whose change could change a trial's result. */
const ENGINE_SOURCES = [
  ...['sql', 'python', 'entries', 'engine', 'worker'].map((part) => `../packages/lab/src/${part}`),
  '../packages/core/src/repair',
  'tools/fairness',
  'tools/trials',
];
const ENGINE_VERSIONS = '../packages/lab/package.json';

/** These may come from a busy machine, so they are tried again next time. */
const PASSING_FAILURES = new Set(['timeout', 'crashed', 'stopped']);

export interface TrialCache {
  read: (trial: Trial, dataset: Dataset) => TrialResult | undefined;
  write: (trial: Trial, dataset: Dataset, result: TrialResult) => Promise<void>;
}

function engineFingerprint(): string {
  const files = ENGINE_SOURCES.flatMap((folder) =>
    readdirSync(join(CONTENT_FOLDER, folder), { recursive: true, encoding: 'utf8' })
      .filter((name) => /\.(ts|py)$/.test(name) && !/\btest\b/.test(name))
      .map((name) => join(folder, name)),
  );
  const contents = [ENGINE_VERSIONS, ...files.sort()].map((file) =>
    readFileSync(join(CONTENT_FOLDER, file)),
  );
  return hash('sha256', Buffer.concat(contents));
}

/** One file a trial, written atomically, so that builds running side by side share it. */
export function openTrialCache(): TrialCache {
  mkdirSync(TRIAL_CACHE_FOLDER, { recursive: true });
  const engine = engineFingerprint();
  const fileOf = ({ code, alsoOnTwin, rules }: Trial, dataset: Dataset): string => {
    const tables = dataset.tables.map(({ name, data, twin }) => [name, data.sha256, twin.sha256]);
    const key = JSON.stringify([engine, tables, code.language, code.text, alsoOnTwin, rules]);
    return join(TRIAL_CACHE_FOLDER, `${hash('sha256', key)}.json`);
  };
  return {
    read: (trial, dataset) => {
      const file = fileOf(trial, dataset);
      return existsSync(file) ? (JSON.parse(readFileSync(file, 'utf8')) as TrialResult) : undefined;
    },
    write: async (trial, dataset, result) => {
      if ([result.data, result.twin].some((run) => run && PASSING_FAILURES.has(run.kind))) return;
      await writeFileAtomic(fileOf(trial, dataset), JSON.stringify(result), { fsync: false });
    },
  };
}
