import { repairPython } from './python';
import { repairSql } from './sql';

/**
 * Undoes what a phone keyboard does to code (typographic quotes, no-break spaces, a long dash for
 * `--`) where it acts as syntax. Strings and comments keep their text, and no line moves.
 */
export function repairCode(code: string, language: 'sql' | 'python'): string {
  return language === 'sql' ? repairSql(code) : repairPython(code);
}
