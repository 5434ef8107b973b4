const READING_VERBS = new Set([
  ...['SELECT', 'FROM', 'VALUES', 'TABLE', 'DESCRIBE', 'DESC', 'SHOW', 'SUMMARIZE'],
  ...['PIVOT', 'UNPIVOT', 'PIVOT_WIDER', 'PIVOT_LONGER'],
]);

/** The writes that may follow WITH. */
const ROW_WRITES = new Set(['INSERT', 'UPDATE', 'DELETE', 'MERGE']);

/** Refused even when misspelt further on or unknown to DuckDB, since no fix would make them run. */
const WRITING_VERBS = new Set([
  ...ROW_WRITES,
  ...['CREATE', 'ALTER', 'DROP', 'TRUNCATE', 'COPY', 'SET', 'PRAGMA', 'GRANT', 'REVOKE'],
]);

/** `unknown` never runs: it is a syntax error, or one of DuckDB's rarer commands. */
export type Intent = 'read' | 'write' | 'unknown';

export function intentOf(words: readonly string[]): Intent {
  if (hasNestedWrite(words)) return 'write';
  const query = withoutExplain(words);
  const verb = query.find((word) => word !== '(') ?? '';
  if (verb === 'WITH') return writesAfterWith(query) ? 'write' : 'read';
  if (READING_VERBS.has(verb)) return 'read';
  return WRITING_VERBS.has(verb) ? 'write' : 'unknown';
}

/** A SELECT can turn logging on, by name or from the text that `query()` runs. */
export function mayChangeState(code: string): boolean {
  return /logging|\bquery\b/i.test(code);
}

/** `SELECT … INTO t` and `WITH x AS (DELETE …)`, but not `UNPIVOT … INTO NAME`. */
function hasNestedWrite(words: readonly string[]): boolean {
  return words.some((word, index) => {
    const before = words[index - 1];
    if (word === 'INTO') {
      const clause = words
        .slice(0, index)
        .findLast((earlier) => /^(SELECT|FROM|ON)$/.test(earlier));
      return clause === 'SELECT' && before !== 'AS' && before !== '.';
    }
    return ROW_WRITES.has(word) && before === '(' && words[index - 2] === 'AS';
  });
}

/** EXPLAIN ANALYZE runs its statement, so that statement is the one to judge. */
function withoutExplain(words: readonly string[]): readonly string[] {
  if (words[0] !== 'EXPLAIN') return words;
  const isOption = (word = ''): boolean => /^(ANALY[SZ]E|VERBOSE|FORMAT)$/.test(word);
  if (words[1] === '(' && isOption(words[2])) return words.slice(words.indexOf(')') + 1);
  return words.slice(words.findIndex((word, index) => index > 0 && !isOption(word)));
}

/** The main verb is the first one outside all brackets that follows a closing bracket. */
function writesAfterWith(words: readonly string[]): boolean {
  let depth = 0;
  for (const [index, word] of words.entries()) {
    if (word === '(') depth += 1;
    if (word === ')') depth -= 1;
    if (depth > 0 || words[index - 1] !== ')') continue;
    if (ROW_WRITES.has(word)) return true;
    if (READING_VERBS.has(word)) return false;
  }
  return false;
}
