import { least, range, sum } from 'd3-array';
import { apportion } from '../../simulation/apportion';
import { randomStream, type Random } from '../../simulation/random';
import { required } from '../../simulation/required';
import type { World } from '../../simulation/world';
import { defineTable } from '../../table';
import { partitionLoads, PARTITIONS } from './spark-keys';

const JOBS = ['baseline', 'salted', 'broadcast'] as const;
const SALTS = { baseline: 1, salted: 16 };
const EXECUTORS = 8;
const TASK_START_MS = 400;
const TASK_MEMORY_BYTES = 256 * 2 ** 20;
const BYTES_PER_MS = { shuffle: 12_000, spill: 60_000 };

type Work = [
  operation: string,
  feeds: string | null,
  shareOfClicks: number,
  msPerThousandRows: number,
  shuffleBytesPerRow: number,
  memoryBytesPerRow: number,
];

const WORK: Work[] = [
  ['scan_clicks', 'join', 1, 2.2, 44, 0],
  ['scan_visitors', 'latest_profile', 0.01, 30, 120, 0],
  ['latest_profile', 'join', 0.01, 55, 0.3, 300],
  ['join', 'aggregate', 1, 7, 6, 96],
  ['aggregate', 'write', 0.1, 16, 9, 1_700],
  ['write', null, 0.01, 70, 0, 0],
];

const STAGES = JOBS.flatMap((job, jobIndex) => {
  const idOf = (operation: string): number =>
    jobIndex * WORK.length + WORK.findIndex(([name]) => name === operation) + 1;
  return WORK.map(([operation, feeds, shareOfClicks, msPerThousandRows, shuffled, held]) => {
    // A broadcast join needs neither side shuffled, and streams the clicks without sorting them.
    const isBroadcast = job === 'broadcast';
    return {
      id: idOf(operation),
      nextId: feeds === null ? null : idOf(feeds),
      job,
      operation,
      shareOfClicks,
      msPerThousandRows,
      shuffleBytesPerRow: isBroadcast && feeds === 'join' ? 0 : shuffled,
      memoryBytesPerRow: isBroadcast && operation === 'join' ? 0 : held,
    };
  });
});

type Stage = (typeof STAGES)[number];

interface Task {
  stageId: number;
  executorId: number;
  durationMs: number;
  rows: number;
  shuffleBytes: number;
  spillBytes: number;
}

function taskRows(stage: Stage, world: World, random: Random): number[] {
  if (stage.operation === 'join' && stage.job !== 'broadcast') {
    return partitionLoads(world, SALTS[stage.job]);
  }
  const rows = Math.round(sum(partitionLoads(world, 1)) * stage.shareOfClicks);
  const spread = stage.operation === 'aggregate' ? 0.3 : 0.08;
  return apportion(rows, range(PARTITIONS), () => random.logNormal(1, spread)).map(([, n]) => n);
}

/** Hands each task to the executor that is free first, so a slow one takes fewer. */
function runStage(stage: Stage, loads: number[], slowness: number[], random: Random): Task[] {
  const executors = slowness.map((factor, i) => ({ id: i + 1, factor, busyMs: 0 }));
  return loads.map((rows) => {
    const executor = required(
      least(executors, ({ busyMs }) => busyMs),
      'an executor',
    );
    const shuffleBytes = Math.round(rows * stage.shuffleBytesPerRow * random.uniform(0.97, 1.03));
    const spillBytes = Math.max(0, rows * stage.memoryBytesPerRow - TASK_MEMORY_BYTES);
    const workMs =
      TASK_START_MS +
      (rows / 1000) * stage.msPerThousandRows +
      shuffleBytes / BYTES_PER_MS.shuffle +
      spillBytes / BYTES_PER_MS.spill;
    const durationMs = Math.round(workMs * executor.factor * random.logNormal(1, 0.07));
    executor.busyMs += durationMs;
    return {
      stageId: stage.id,
      executorId: executor.id,
      durationMs,
      rows,
      shuffleBytes,
      spillBytes,
    };
  });
}

export const sparkStages = defineTable({
  name: 'spark_stages',
  description: 'One row per stage of a simplified Spark job that joins clicks to visitor profiles.',
  rows: () => STAGES,
  columns: {
    stage_id: ['integer', 'Identifies the stage across all jobs.', (stage) => stage.id],
    job: ['text', 'How the job was run: baseline, salted or broadcast.', (stage) => stage.job],
    next_stage_id: ['integer', 'The stage that waits for it, or NULL.', (stage) => stage.nextId],
    operation: [
      'text',
      'scan_clicks, scan_visitors, latest_profile, join, aggregate or write.',
      (stage) => stage.operation,
    ],
    is_shuffle: [
      'boolean',
      'Whether it ends by shuffling its rows to the next stage.',
      (stage) => stage.shuffleBytesPerRow > 0,
    ],
  },
  sortKey: ['stage_id'],
});

export const sparkTasks = defineTable({
  name: 'spark_tasks',
  description: 'One row per Spark task. Each stage has 200, one for each partition.',
  rows: (world) => {
    const random = randomStream(world.seed, 'spark-tasks');
    const slowest = random.int(0, EXECUTORS - 1);
    const slowness = range(EXECUTORS).map((i) => (i === slowest ? 1.4 : random.uniform(0.9, 1.1)));
    return STAGES.flatMap((stage) =>
      runStage(stage, taskRows(stage, world, random), slowness, random),
    );
  },
  columns: {
    task_id: ['integer', 'Its partition is (task_id - 1) modulo 200.', (_, i) => i + 1],
    stage_id: ['integer', 'The stage, as in spark_stages.', (task) => task.stageId],
    executor_id: ['integer', 'The worker that ran it, 1 to 8.', (task) => task.executorId],
    duration_ms: ['integer', 'Running time in milliseconds.', (task) => task.durationMs],
    row_count: ['integer', 'Rows that it processed.', (task) => task.rows],
    shuffle_bytes: ['bigint', 'Bytes that it wrote for a shuffle.', (task) => task.shuffleBytes],
    spill_bytes: ['bigint', 'Bytes put on disk for lack of memory.', (task) => task.spillBytes],
  },
  sortKey: ['task_id'],
});
