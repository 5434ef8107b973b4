import { rollup } from 'd3-array';
import { randomStream, type Random } from '../../simulation/random';
import { day, dayOf, HOUR, MINUTE, momentOf, type Day, type Moment } from '../../simulation/time';
import type { World } from '../../simulation/world';
import { defineTable } from '../../table';
import { QUARTER_DAYS } from '../fourth-quarter';
import { eventsOf } from '../growth/traffic';
import { dealer, quota } from '../planting';

/** load_orders wrote this day's rows, failed, and wrote them again when it was retried. */
export const DOUBLE_LOAD_DAY = day('2025-11-18');

const FIRST_START = 4 * HOUR;
const RETRY_WAIT = 20 * MINUTE;

/** In the order in which they run each night. */
const TASKS = [
  { name: 'load_customers', minutes: 6, retriedNights: 3, lostNights: 0 },
  { name: 'load_orders', minutes: 14, retriedNights: 4, lostNights: 0 },
  { name: 'load_events', minutes: 28, retriedNights: 9, lostNights: 1 },
  { name: 'build_marts', minutes: 35, retriedNights: 3, lostNights: 1 },
] as const;

type Task = (typeof TASKS)[number];
type Outcome = 'success' | 'failsAtOnce' | 'failsAfterWriting';

const NIGHTS = {
  smooth: ['success'],
  retried: ['failsAtOnce', 'success'],
  retriedTwice: ['failsAtOnce', 'failsAtOnce', 'success'],
  lost: ['failsAtOnce', 'failsAtOnce', 'failsAtOnce'],
  doubled: ['failsAfterWriting', 'success'],
} satisfies Record<string, Outcome[]>;

interface Run {
  task: string;
  day: Day;
  attempt: number;
  start: Moment;
  end: Moment;
  status: 'success' | 'fail';
  read: number;
  rejected: number;
}

function counterByDay(days: Day[]): (date: Day) => number {
  const counts = rollup(
    days,
    (same) => same.length,
    (date) => date,
  );
  return (date) => counts.get(date) ?? 0;
}

function volumesOf(world: World): Record<Task['name'], (date: Day) => number> {
  const orders = counterByDay(world.orders.map((order) => dayOf(order.orderedAt)));
  const events = counterByDay(eventsOf(world).map((event) => dayOf(event.at)));
  return {
    load_customers: (date) => world.customers.filter(({ signupDay }) => signupDay <= date).length,
    load_orders: orders,
    load_events: events,
    build_marts: (date) => orders(date) + events(date),
  };
}

/** Returns what runs one task for one day, from a given moment on. */
function taskRunner(
  task: Task,
  volume: (date: Day) => number,
  random: Random,
): (date: Day, from: Moment) => Run[] {
  const retried = task.retriedNights + random.int(-2, 2);
  const smooth = QUARTER_DAYS.length - 2 - retried - task.lostNights;
  const dealNight = dealer(random, { smooth, retried, retriedTwice: 1, lost: task.lostNights });
  const isSlow = quota(random, 1, 30);
  const meetsBadRows = quota(random, 1, task.name === 'load_events' ? 2 : 12);

  return (date, from) => {
    const isIncident = date === DOUBLE_LOAD_DAY;
    const incidentNight = task.name === 'load_orders' ? 'doubled' : 'smooth';
    let start = from;
    return NIGHTS[isIncident ? incidentNight : dealNight()].map((outcome, i): Run => {
      const isCutShort = outcome === 'failsAtOnce';
      const pace = random.logNormal(isCutShort ? 0.4 : 1, 0.15) * (isSlow() ? 4 : 1);
      const read = isCutShort ? 0 : volume(date);
      const badShare = !isIncident && meetsBadRows() ? random.uniform(0.001, 0.03) : 0;
      const span = { start, end: start + Math.round(task.minutes * MINUTE * pace) };
      start = span.end + RETRY_WAIT;
      return {
        task: task.name,
        day: date,
        attempt: i + 1,
        ...span,
        status: outcome === 'success' ? 'success' : 'fail',
        read,
        rejected: Math.ceil(read * badShare),
      };
    });
  };
}

function runsOf(world: World): Run[] {
  const random = randomStream(world.seed, 'pipeline-runs');
  const volumes = volumesOf(world);
  const runners = TASKS.map((task) => taskRunner(task, volumes[task.name], random));
  return QUARTER_DAYS.flatMap((date) => {
    const night: Run[] = [];
    for (const run of runners) {
      const free = night.at(-1)?.end ?? momentOf(date + 1, FIRST_START);
      night.push(...run(date, free + random.int(2, 40)));
    }
    return night;
  });
}

export const pipelineRuns = defineTable({
  name: 'pipeline_runs',
  description: 'One row per nightly task, day and attempt. Each is due at 06:00 the next day.',
  rows: runsOf,
  columns: {
    task: [
      'text',
      'In running order: load_customers, load_orders, load_events, build_marts.',
      (run) => run.task,
    ],
    run_date: [
      'date',
      'The day whose data it handles, October to December 2025.',
      (run) => run.day,
    ],
    attempt: ['integer', '1 for the first try; a task gives up after 3.', (run) => run.attempt],
    started_at: ['timestamp', 'When it began, on the day after run_date.', (run) => run.start],
    ended_at: ['timestamp', 'When it succeeded or failed.', (run) => run.end],
    status: ['text', 'success or fail.', (run) => run.status],
    rows_read: ['integer', 'Rows read; 0 if it failed before reading.', (run) => run.read],
    rows_written: [
      'integer',
      'Rows written, which stay even if the attempt then fails.',
      (run) => run.read - run.rejected,
    ],
    rows_rejected: ['integer', 'Rows read but set aside as invalid.', (run) => run.rejected],
  },
  sortKey: ['run_date', 'started_at'],
});
