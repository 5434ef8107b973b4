import { readFileSync } from 'node:fs';

const PRELUDE = readFileSync(new URL('break_ties.py', import.meta.url), 'utf8');

/** Makes pandas settle every tie for the earlier row, or for the later one, during this code. */
export function breakPythonTies(code: string, backwards: boolean): string {
  return `${PRELUDE}\n_break_ties(backwards=${backwards ? 'True' : 'False'})\n${code}`;
}
