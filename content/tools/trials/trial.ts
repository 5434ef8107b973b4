import type { CompareRules, RunOutcome } from '@datacairn/core/check';
import type { Dataset, LabEngine } from '@datacairn/lab';
import { findUnfairness, type LabSolution } from '../fairness';
import type { Code, ContentSource, LessonSource } from '../source/types';

export const SLOW_SOLUTION_MS = 1000;

/** One piece of code to run. */
export interface Trial {
  code: Code;
  alsoOnTwin?: boolean;
  /** Marks a solution, which is timed and tested for fairness under these rules. */
  rules?: CompareRules;
}

export interface TrialResult {
  data: RunOutcome;
  twin?: RunOutcome;
  unfairness?: string;
  milliseconds: number;
}

/** Code whose dataset does not exist has no entry. */
export type TrialResults = ReadonlyMap<Code, TrialResult>;

function lessonTrials(lesson: LessonSource): Trial[] {
  return [
    ...[...lesson.examples, ...lesson.figures].map(({ code }) => ({ code })),
    ...lesson.labs.items.flatMap((lab) => [
      { code: lab.starter },
      { code: lab.solution, alsoOnTwin: true, rules: lab.rules },
      ...lab.mistakes.map(({ code }) => ({ code, alsoOnTwin: true })),
    ]),
  ];
}

export function trialsOf({ courses, metrics, playground }: ContentSource): Trial[] {
  return [
    ...[...metrics, ...playground].map(({ code }) => ({ code })),
    ...courses.flatMap((course) => course.lessons).flatMap(lessonTrials),
  ];
}

type DataResult = Pick<TrialResult, 'data' | 'milliseconds'>;

async function timeOnData(
  engine: LabEngine,
  request: LabSolution,
  { rules }: Trial,
): Promise<DataResult> {
  const timedRun = async (): Promise<DataResult> => {
    const start = performance.now();
    const data = await engine.run({ ...request, variant: 'data' });
    return { data, milliseconds: performance.now() - start };
  };
  const first = await timedRun();
  // A first run may also have paid for loading a table.
  const looksSlow = rules && first.data.kind === 'table' && first.milliseconds > SLOW_SOLUTION_MS;
  return looksSlow ? timedRun() : first;
}

async function finishTrial(
  engine: LabEngine,
  request: LabSolution,
  { alsoOnTwin, rules }: Trial,
  first: DataResult,
): Promise<TrialResult> {
  if (!alsoOnTwin || first.data.kind !== 'table') return first;
  const twin = await engine.run({ ...request, variant: 'twin' });
  if (!rules || twin.kind !== 'table') return { ...first, twin };
  const expected = { ...first.data.table, ...rules, twin: twin.table };
  return { ...first, twin, unfairness: await findUnfairness(engine, request, expected) };
}

/** The trials move in step from data to twin to each row order, since changing rows is slow. */
export async function runInStep(
  engine: LabEngine,
  dataset: Dataset,
  trials: readonly Trial[],
): Promise<(readonly [Trial, TrialResult])[]> {
  const begun: { trial: Trial; request: LabSolution; first: DataResult }[] = [];
  for (const trial of trials) {
    const request = { language: trial.code.language, dataset, code: trial.code.text };
    await engine.prepare(request.language, dataset);
    begun.push({ trial, request, first: await timeOnData(engine, request, trial) });
  }
  return Promise.all(
    begun.map(
      async ({ trial, request, first }) =>
        [trial, await finishTrial(engine, request, trial, first)] as const,
    ),
  );
}
