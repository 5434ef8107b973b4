import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { LOCALES, type Locale } from '@datacairn/core/locale';
import { readKeyedText } from '../keyed-text';
import type { Place, Report } from '../report';
import type { Prose } from '../source/types';
import { findDeparture, restore, skeletonOf } from './skeleton';
import { fingerprint, readStamps, type Stamp } from './stamps';
import type { Unit } from './units';

/** For each English text, its translations, with the English figures and fences back in place. */
export type Translations = ReadonlyMap<Prose, [Locale, string][]>;

export interface TranslatedString {
  /** `unit@key` */
  id: string;
  at: Place;
  english: Prose;
  text: string;
  /** What its stamp would be if it were made now. */
  stamp: Stamp;
}

export function languageFolder(root: string, locale: Locale): string {
  return join(root, 'translations', locale);
}

export function unitFile(folder: string, unitName: string): string {
  return join(folder, `${unitName}.md`);
}

/** A language's strings that keep their English's figures and code. The others are reported. */
export function readLanguage(folder: string, units: Unit[], report: Report): TranslatedString[] {
  return units.flatMap(({ name, strings }) => {
    const file = unitFile(folder, name);
    const written = existsSync(file) ? readKeyedText(file, report) : [];
    return [...written].flatMap(([key, { text, at }]) => {
      const english = strings.get(key);
      if (!english) return [];
      const skeleton = skeletonOf(english.text);
      const departure = findDeparture(text, skeleton);
      if (departure) report.add('notice', at, `@${key} is not used. ${departure}`);
      const stamp = { english: fingerprint(skeleton.text), translated: fingerprint(text) };
      return departure
        ? []
        : { id: `${name}@${key}`, at, english, text: restore(text, skeleton), stamp };
    });
  });
}

/** Of these, the ones made from today's English. An outdated one could contradict a key or a lab. */
export function readCurrentStrings(
  folder: string,
  units: Unit[],
  report: Report,
): TranslatedString[] {
  const stamps = readStamps(folder);
  return readLanguage(folder, units, report).filter(({ id, at, stamp }) => {
    const stamped = stamps.get(id);
    if (stamped?.english === stamp.english) return true;
    const cause = stamped ? 'Its English has changed since.' : 'It has no stamp yet.';
    report.add('notice', at, `${id} is not used. ${cause}`);
    return false;
  });
}

export function loadTranslations(root: string, units: Unit[], report: Report): Translations {
  const translations = new Map<Prose, [Locale, string][]>();
  for (const locale of LOCALES) {
    for (const { english, text } of readCurrentStrings(
      languageFolder(root, locale),
      units,
      report,
    )) {
      translations.set(english, [...(translations.get(english) ?? []), [locale, text]]);
    }
  }
  return translations;
}
