import { clipText, type LabLanguage } from '../check';
import { repairCode } from '../repair';
import { PYTHON_RULES } from './python-rules';
import type { ErrorTopic } from './rule';
import { SQL_RULES } from './sql-rules';

export interface ErrorHelp {
  key: `errorHelp.${ErrorTopic}`;
  params: Record<string, string>;
  /** The line to mark, counted from 1. */
  line?: number;
}

const RULES = { sql: SQL_RULES, python: PYTHON_RULES };
const MAX_NAME_CHARS = 80;

/** One plain sentence for a common engine error, or undefined for an error that has none. */
export function explainError(
  language: LabLanguage,
  error: { text: string; line?: number },
  typedCode: string,
): ErrorHelp | undefined {
  const code = repairCode(typedCode, language);
  for (const { topic, pattern, when } of RULES[language]) {
    const match = pattern.exec(error.text);
    const name = match?.[1] ?? '';
    if (!match || when?.(code, name) === false) continue;
    return {
      key: `errorHelp.${topic}`,
      params: name ? { name: clipText(name, MAX_NAME_CHARS) } : {},
      line: error.line ?? firstLineNaming(name, code),
    };
  }
  return undefined;
}

/** DuckDB gives no position for some errors, all of them about a name with no table before it. */
function firstLineNaming(name: string, code: string): number | undefined {
  const lines = code.toLowerCase().split('\n');
  const index = lines.findIndex((line) =>
    line.match(/--.*|'[^']*'|[\p{L}\p{N}_.]+/gu)?.includes(name.toLowerCase()),
  );
  return index < 0 ? undefined : index + 1;
}
