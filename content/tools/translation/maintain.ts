import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { difference } from 'd3-array';
import { UsageError } from '../command';
import { readKeyedText } from '../keyed-text';
import { Report } from '../report';
import { readCurrentStrings, readLanguage, unitFile } from './load';
import { readStamps, writeStamps } from './stamps';
import type { Unit } from './units';

/**
 * Ties every new or edited translation to today's English. An untouched one keeps its old stamp,
 * so that stamping hides no outdated string, unless `confirmed` names it as still right.
 */
export async function stampLanguage(
  folder: string,
  units: Unit[],
  confirmed: string[] = [],
): Promise<void> {
  const strings = readLanguage(folder, units, new Report());
  const unknown = [
    ...difference(
      confirmed,
      strings.map(({ id }) => id),
    ),
  ];
  if (unknown.length > 0)
    throw new UsageError(`No usable translation has the id ${unknown.join(', ')}.`);

  const stamps = readStamps(folder);
  for (const { id, stamp } of strings) {
    if (stamps.get(id)?.translated !== stamp.translated || confirmed.includes(id))
      stamps.set(id, stamp);
  }
  await writeStamps(folder, stamps);
}

function reportStrayFiles(folder: string, units: Unit[], report: Report): void {
  const written = readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((name) => /\.md\b/i.test(name))
    .map((name) => join(folder, name));
  const known = units.map(({ name }) => unitFile(folder, name));
  for (const file of difference(written, known)) {
    report.add(
      'notice',
      { file, line: 1 },
      'This file is not used: no English has its name. Folders take a course’s slug, without its number.',
    );
  }
}

/** Reports all that is amiss in a language's files, and tells how many strings are in use. */
export function checkLanguage(folder: string, units: Unit[], report: Report): number {
  reportStrayFiles(folder, units, report);
  for (const { name, strings } of units) {
    const file = unitFile(folder, name);
    if (!existsSync(file)) continue;
    const written = readKeyedText(file, new Report());
    for (const [key, { at }] of written) {
      if (!strings.has(key)) report.add('notice', at, `The English has no @${key}.`);
    }
    const missing = [...difference(strings.keys(), written.keys())];
    if (missing.length > 0)
      report.add('notice', { file, line: 1 }, `Not translated: ${missing.join(', ')}`);
  }
  return readCurrentStrings(folder, units, report).length;
}
