import type { BuiltDataset } from '@datacairn/core/content';
import { greatest, group, sum } from 'd3-array';
import { withEngine } from '../engine';
import type { Code } from '../source/types';
import { openTrialCache } from './cache';
import { runInStep, type Trial, type TrialResult, type TrialResults } from './trial';

/** With less work than this, another engine takes longer to start than it saves. */
const TRIALS_PER_ENGINE = 60;
const TRIALS_IN_STEP = 40;

/** Trials of one language on one dataset. An engine stays with one queue, since a change reloads. */
interface Queue {
  dataset: BuiltDataset;
  trials: Trial[];
  engines: number;
}

function neediest(queues: Queue[]): Queue | undefined {
  const open = queues.filter((queue) => queue.trials.length > 0);
  return greatest(open, (queue: Queue) => queue.trials.length / (queue.engines + 1));
}

/** Runs every trial that the cache does not hold, on up to `maxEngines` engines at once. */
export async function runTrials(
  trials: Trial[],
  datasets: BuiltDataset[],
  maxEngines: number,
): Promise<{ results: TrialResults; runCount: number }> {
  const cache = openTrialCache();
  const results = new Map<Code, TrialResult>();
  const queues: Queue[] = [];
  for (const dataset of datasets) {
    const pending: Trial[] = [];
    for (const trial of trials.filter(({ code }) => code.dataset === dataset.name)) {
      const cached = cache.read(trial, dataset);
      if (cached) results.set(trial.code, cached);
      else pending.push(trial);
    }
    for (const ofLanguage of group(pending, ({ code }) => code.language).values()) {
      queues.push({ dataset, trials: ofLanguage, engines: 0 });
    }
  }

  const work = (): Promise<void> =>
    withEngine(async (engine) => {
      for (let queue = neediest(queues); queue; queue = neediest(queues)) {
        queue.engines += 1;
        while (queue.trials.length > 0) {
          const next = queue.trials.splice(0, TRIALS_IN_STEP);
          for (const [trial, result] of await runInStep(engine, queue.dataset, next)) {
            results.set(trial.code, result);
            await cache.write(trial, queue.dataset, result);
          }
        }
      }
    });

  const runCount = sum(queues, (queue) => queue.trials.length);
  const engineCount = Math.min(maxEngines, Math.ceil(runCount / TRIALS_PER_ENGINE));
  await Promise.all(Array.from({ length: engineCount }, work));
  return { results, runCount };
}
