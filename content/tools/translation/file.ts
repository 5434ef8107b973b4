import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { Locale } from '@datacairn/core/locale';
import type { Report } from '../report';
import { placeIn, readText } from '../source/files';
import type { Prose } from '../source/types';

const ENTRY = /^@(\S+)([^]*?)(?=^@|(?![^]))/gm;

export function languageFolder(root: string, locale: Locale): string {
  return join(root, 'translations', locale);
}

/** Each string follows its `@key`. A key with a leading dot continues the last one without. */
export function readTranslationFile(file: string, report: Report): Map<string, Prose> {
  const whole = { text: (existsSync(file) && readText(file, report)) || '', at: { file, line: 1 } };
  const strings = new Map<string, Prose>();
  let parent = '';
  for (const match of whole.text.matchAll(ENTRY)) {
    const [, written = '', text = ''] = match;
    if (!written.startsWith('.')) parent = written;
    const key = written === parent ? written : parent + written;
    const at = placeIn(whole, match.index);
    if (strings.has(key)) report.add('notice', at, `@${key} is given twice.`);
    if (text.trim()) strings.set(key, { text: text.trim(), at });
  }
  return strings;
}

export function translationFileText(strings: [key: string, text: string][]): string {
  const lines = strings.map(([key, text]) => {
    const label = key.includes('.') ? `@${key.slice(key.indexOf('.'))}` : `\n@${key}`;
    return label + (text.includes('\n') ? '\n' : ' ') + text;
  });
  return lines.join('\n').trim();
}
