import { nameUnnamedColumn } from './columns';
import { compareTables } from './compare';
import type { Expected } from './expected';
import type { RunOutcome } from './outcome';
import type { ResultTable } from './table';
import type { CheckReport, Mismatch, RunAnswer, Verdict } from './verdict';

function findMistake(
  table: ResultTable,
  mismatch: Mismatch,
  { mistakes = [], floatTol }: Expected,
): number | undefined {
  // The same wrong rows show the same mistake in any order, unless order is all that is wrong.
  const rules = { floatTol, orderMatters: mismatch.kind === 'row_order' };
  const index = mistakes.findIndex((mistake) => !compareTables(table, mistake, rules));
  return index < 0 ? undefined : index;
}

async function checkOnTwin(expected: Expected, run: RunAnswer): Promise<Verdict> {
  if (!expected.twin) return { kind: 'correct' };
  const outcome = await run('twin');
  // Neither of these says anything about the answer.
  if (outcome.kind === 'stopped' || outcome.kind === 'crashed') return outcome;
  const onTwin =
    outcome.kind === 'table' ? compareTables(outcome.table, expected.twin, expected) : outcome;
  return onTwin ? { kind: 'not_general', onTwin } : { kind: 'correct' };
}

/** Runs an answer and judges it: on the lab's data and then, if it holds there, on the twin. */
export async function checkAnswer(expected: Expected, run: RunAnswer): Promise<CheckReport> {
  const ran = await run('data');
  if (ran.kind !== 'table') return { outcome: ran, verdict: ran };

  const outcome: RunOutcome = { ...ran, table: nameUnnamedColumn(ran.table, expected.columns) };
  const verdict = compareTables(ran.table, expected, expected);
  if (!verdict) return { outcome, verdict: await checkOnTwin(expected, run) };

  const mistakeIndex = findMistake(ran.table, verdict, expected);
  // Rounding is only a guess at the cause, and a diagnosis knows better.
  if (mistakeIndex !== undefined && verdict.kind === 'value' && verdict.nearMiss === 'rounding') {
    return { outcome, verdict: { ...verdict, nearMiss: undefined }, mistakeIndex };
  }
  return { outcome, verdict, mistakeIndex };
}
