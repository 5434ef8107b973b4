import type { Report } from './report';
import { placeIn, readText } from './source/files';
import type { Prose } from './source/types';

const ENTRY = /^@(\S+)([^]*?)(?=^@|(?![^]))/gm;

/**
 * Reads a file of translations or answers, where each text follows its `@key`.
 * A key with a leading dot continues the last one without.
 */
export function readKeyedText(file: string, report: Report): Map<string, Prose> {
  const whole = { text: readText(file, report) ?? '', at: { file, line: 1 } };
  const entries = new Map<string, Prose>();
  let parent = '';
  for (const match of whole.text.matchAll(ENTRY)) {
    const [, written = '', text = ''] = match;
    if (!written.startsWith('.')) parent = written;
    const key = written === parent ? written : parent + written;
    const at = placeIn(whole, match.index);
    if (entries.has(key)) report.add('notice', at, `@${key} is given twice.`);
    if (text.trim()) entries.set(key, { text: text.trim(), at });
  }
  return entries;
}

export function keyedText(entries: [key: string, text: string][]): string {
  const lines = entries.map(([key, text]) => {
    const label = key.includes('.') ? `@${key.slice(key.indexOf('.'))}` : `\n@${key}`;
    return label + (text.includes('\n') ? '\n' : ' ') + text;
  });
  return lines.join('\n').trim();
}
