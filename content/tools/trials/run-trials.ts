import type { BuiltDataset } from '@datacairn/core/content';
import { group, greatest } from 'd3-array';
import { withEngine } from '../engine';
import type { Code } from '../source/types';
import { openTrialCache } from './cache';
import { runTrial, type Trial, type TrialResult, type TrialResults } from './trial';

/** With less work than this, another engine takes longer to start than it saves. */
const TRIALS_PER_ENGINE = 60;

interface Job {
  trial: Trial;
  dataset: BuiltDataset;
}

/** Jobs of one language on one dataset. An engine stays with one queue, since a change reloads. */
interface Queue {
  jobs: Job[];
  engines: number;
}

function neediest(queues: Queue[]): Queue | undefined {
  const open = queues.filter((queue) => queue.jobs.length > 0);
  return greatest(open, (queue: Queue) => queue.jobs.length / (queue.engines + 1));
}

/** Runs every trial that the cache does not hold, on up to `maxEngines` engines at once. */
export async function runTrials(
  trials: Trial[],
  datasets: BuiltDataset[],
  maxEngines: number,
): Promise<{ results: TrialResults; runCount: number }> {
  const cache = openTrialCache();
  const results = new Map<Code, TrialResult>();
  const pending: Job[] = [];
  for (const trial of trials) {
    const dataset = datasets.find(({ name }) => name === trial.code.dataset);
    const cached = dataset && cache.read(trial, dataset);
    if (cached) results.set(trial.code, cached);
    else if (dataset) pending.push({ trial, dataset });
  }

  const groups = group(pending, ({ trial: { code } }) => `${code.language} ${code.dataset}`);
  const queues = [...groups.values()].map((jobs) => ({ jobs, engines: 0 }));
  const work = (): Promise<void> =>
    withEngine(async (engine) => {
      for (let queue = neediest(queues); queue; queue = neediest(queues)) {
        queue.engines += 1;
        for (let job = queue.jobs.shift(); job; job = queue.jobs.shift()) {
          const result = await runTrial(engine, job.dataset, job.trial);
          results.set(job.trial.code, result);
          await cache.write(job.trial, job.dataset, result);
        }
      }
    });

  const engineCount = Math.min(maxEngines, Math.ceil(pending.length / TRIALS_PER_ENGINE));
  await Promise.all(Array.from({ length: engineCount }, work));
  return { results, runCount: pending.length };
}
