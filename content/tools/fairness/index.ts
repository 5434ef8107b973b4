import {
  compareTables,
  type Expected,
  type LabLanguage,
  type ResultTable,
  type RunOutcome,
} from '@datacairn/core/check';
import type { Dataset, LabEngine, RowOrder } from '@datacairn/lab';

import { breakPythonTies } from './python-ties';
import { breakSqlTies, hasFinalOrderBy } from './sql-ties';

export interface LabSolution {
  language: LabLanguage;
  dataset: Dataset;
  code: string;
}

type Run = (code: string, rowOrder?: RowOrder) => Promise<RunOutcome>;

/**
 * Reordered rows alone miss ties among groups, which both engines emit in an order of their own.
 * So each trial also settles every tie, one way and then the other.
 */
const TRIALS: { rowOrder: RowOrder; backwards: boolean }[] = [
  { rowOrder: { kind: 'reversed' }, backwards: false },
  { rowOrder: { kind: 'shuffled', seed: 1 }, backwards: true },
];

const REASONS = {
  unsorted: 'Row order matters, but the solution does not end in an ORDER BY.',
  random: 'The solution gives another result on every run. Seed it, and read no clock.',
  ties: 'Rows tie where the solution sorts or cuts them off. Add a tie-break.',
  storedOrder:
    'The result depends on the order in which rows are stored. Sort by a unique key before ' +
    'picking, numbering or sampling rows, and round no sum that falls on an exact half.',
};

/**
 * Tells an author why a solution's own result is not determined, on the data or on its twin.
 * A fair lab gives undefined, at the cost of two runs on each.
 */
export async function findUnfairness(
  engine: Pick<LabEngine, 'run'>,
  solution: LabSolution,
  expected: Expected,
): Promise<string | undefined> {
  for (const variant of ['data', 'twin'] as const) {
    const table = variant === 'data' ? expected : expected.twin;
    const run: Run = (code, rowOrder) => engine.run({ ...solution, code, variant, rowOrder });
    const reason = table && (await findReason(run, solution, table, expected));
    if (reason) return variant === 'twin' ? `On the twin: ${reason}` : reason;
  }
  return undefined;
}

async function findReason(
  run: Run,
  { language, code }: LabSolution,
  table: ResultTable,
  rules: Pick<Expected, 'orderMatters' | 'floatTol'>,
): Promise<string | undefined> {
  function differs(outcome: RunOutcome): boolean {
    if (outcome.kind !== 'table') return true;
    // Settling ties rewrites `row_number()`, which names a column that has no alias.
    const columns = outcome.table.columns.map((name, index) =>
      name.includes('row_number()') ? (table.columns[index] ?? name) : name,
    );
    return compareTables({ ...outcome.table, columns }, table, rules) !== undefined;
  }

  if (language === 'sql' && rules.orderMatters && !hasFinalOrderBy(code)) {
    const reversed = { ...table, rows: table.rows.toReversed() };
    if (differs({ kind: 'table', table: reversed })) return REASONS.unsorted;
  }

  for (const { rowOrder, backwards } of TRIALS) {
    const settled =
      language === 'sql'
        ? breakSqlTies(code, table.columns.length, backwards)
        : breakPythonTies(code, backwards);
    const trial = await run(settled, rowOrder);
    if (!differs(trial)) continue;

    if (differs(await run(code))) return REASONS.random;
    // A statement that takes no further sort keys is judged on reordered rows alone.
    const canSettle = trial.kind === 'table';
    if (canSettle && differs(await run(settled))) return REASONS.ties;
    if (canSettle || differs(await run(code, rowOrder))) return REASONS.storedOrder;
  }
  return undefined;
}
