import type { CompareRules, DataVariant, RunOutcome } from '@datacairn/core/check';
import type { Dataset, LabEngine } from '@datacairn/lab';
import { findUnfairness } from '../fairness';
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

export async function runTrial(
  engine: LabEngine,
  dataset: Dataset,
  { code, alsoOnTwin, rules }: Trial,
): Promise<TrialResult> {
  const request = { language: code.language, dataset, code: code.text };
  const timedRun = async (variant: DataVariant): Promise<[RunOutcome, number]> => {
    const start = performance.now();
    return [await engine.run({ ...request, variant }), performance.now() - start];
  };

  await engine.prepare(code.language, dataset);
  const [data, firstTime] = await timedRun('data');
  // A first run may also have paid for loading a table.
  const looksSlow = rules && data.kind === 'table' && firstTime > SLOW_SOLUTION_MS;
  const milliseconds = looksSlow ? (await timedRun('data'))[1] : firstTime;
  if (!alsoOnTwin || data.kind !== 'table') return { data, milliseconds };

  const [twin] = await timedRun('twin');
  if (!rules || twin.kind !== 'table') return { data, twin, milliseconds };
  const unfairness = await findUnfairness(engine, request, {
    ...data.table,
    ...rules,
    twin: twin.table,
  });
  return { data, twin, unfairness, milliseconds };
}
