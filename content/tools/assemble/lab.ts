import { hash } from 'node:crypto';
import {
  compareTables,
  verdictText,
  type DataVariant,
  type ResultTable,
} from '@datacairn/core/check';
import type { Lab } from '@datacairn/core/content';
import { english } from '../english';
import { partsOf } from '../source/prose';
import type { Code, LabSource } from '../source/types';
import { tableText } from '../table-text';
import { SLOW_SOLUTION_MS } from '../trials/trial';
import { chartOf } from './chart';
import { tableOf, type Assembly } from './context';
import type { Render } from './render';

// Every result travels to the device with its course.
const MAX_SOLUTION_ROWS = 400;
const MAX_MISTAKE_ROWS = 1200;

export type Solved = Record<DataVariant, ResultTable>;

/** The solution's results, after reporting all that makes them unfit to judge by. */
export function solveLab(
  { solution, rules, prompt }: LabSource,
  assembly: Assembly,
): Solved | undefined {
  const { report, results } = assembly;
  const data = tableOf(solution, 'The solution', assembly);
  const twin = tableOf(solution, 'The solution', assembly, 'twin');
  const trial = results.get(solution);
  if (!data || !twin || !trial) return undefined;

  const fault = (message: string): undefined => report.fault(solution.at, message);
  report.add('detail', solution.at, `Solution\n${tableText(data)}`);
  if (data.rows.length === 0) fault('The solution returns no rows.');
  else if (twin.rows.length === 0) fault('The solution returns no rows on the twin.');
  else if (!compareTables(twin, data, rules))
    fault('The twin gives the same result, so a typed-in table would pass.');
  if (data.rows.length > MAX_SOLUTION_ROWS)
    fault(`The solution returns more than ${MAX_SOLUTION_ROWS} rows.`);
  if (trial.unfairness) fault(`The lab is unfair. ${trial.unfairness}`);
  if (trial.milliseconds > SLOW_SOLUTION_MS) {
    report.add('notice', solution.at, `The solution took ${Math.round(trial.milliseconds)} ms.`);
  }

  const spans = partsOf(prompt.text, 'span').join(' ');
  const unnamed = data.columns.filter((column) => !spans.includes(column));
  if (unnamed.length > 0)
    report.fault(prompt.at, `Name every output column in backticks: ${unnamed.join(', ')}.`);
  return { data, twin };
}

function passes(
  code: Code,
  variant: DataVariant,
  lab: LabSource,
  solved: Solved,
  { results }: Assembly,
): boolean {
  const outcome = results.get(code)?.[variant];
  return outcome?.kind === 'table' && !compareTables(outcome.table, solved[variant], lab.rules);
}

function assembleMistakes(
  lab: LabSource,
  solved: Solved,
  render: Render,
  assembly: Assembly,
): Lab['mistakes'] {
  const mistakes: Lab['mistakes'] = [];
  for (const { code, diagnosis } of lab.mistakes) {
    const fault = (message: string): undefined =>
      assembly.report.fault(code.at, `This wrong answer ${message}.`);
    const result = tableOf(code, 'This wrong answer', assembly);
    if (!result) continue;

    const mismatch = compareTables(result, solved.data, lab.rules);
    // Check tells mistakes apart by their order only when nothing else is wrong.
    const sameMistake = { ...lab.rules, orderMatters: mismatch?.kind === 'row_order' };
    if (!mismatch) fault('passes');
    else if (passes(code, 'twin', lab, solved, assembly)) fault('passes on the twin');
    else if (mistakes.some((other) => !compareTables(result, other.result, sameMistake))) {
      fault('gives the same rows as the other one');
    } else if (result.rows.length > MAX_MISTAKE_ROWS)
      fault(`returns more than ${MAX_MISTAKE_ROWS} rows`);
    else
      assembly.report.add(
        'detail',
        code.at,
        `Wrong: ${verdictText(mismatch, code.language, english)}`,
      );
    mistakes.push({ code: code.text, diagnosis: render(diagnosis), result });
  }
  return mistakes;
}

export function assembleLab(
  lab: LabSource,
  solved: Solved,
  render: Render,
  assembly: Assembly,
): Omit<Lab, 'id' | 'order'> {
  const { starter, solution, rules } = lab;
  if (passes(starter, 'data', lab, solved, assembly))
    assembly.report.fault(starter.at, 'The starter passes already.');
  return {
    number: lab.number,
    language: solution.language,
    prompt: render(lab.prompt),
    starter_code: starter.text,
    solution: solution.text,
    solution_hash: hash('sha256', solution.text),
    hints: lab.hints.map(render),
    mistakes: assembleMistakes(lab, solved, render, assembly),
    expected: { ...solved.data, order_matters: rules.orderMatters, float_tol: rules.floatTol },
    expected_twin: solved.twin,
    chart: chartOf(lab, solved.data, solution.at, assembly.report),
    finding: lab.finding && render(lab.finding),
  };
}
