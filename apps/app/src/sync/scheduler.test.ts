import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { Failure } from '@/src/services/failure';
import { Scheduler } from './scheduler';

let rounds: number[];
let reachable: boolean;
let scheduler: Scheduler;

const pass = (seconds: number) => vi.advanceTimersByTimeAsync(seconds * 1000);

beforeEach(() => {
  vi.useFakeTimers({ now: 0 });
  rounds = [];
  reachable = true;
  const round = async () => {
    rounds.push(Math.round(Date.now() / 1000));
    if (!reachable) throw new Failure('unreachable');
  };
  scheduler = new Scheduler(round, () => 1);
  scheduler.runNow();
});
afterEach(() => vi.useRealTimers());

it('polls every 10 s in the foreground only, and once on leaving and returning', async () => {
  await pass(25);
  scheduler.setForeground(false);
  await pass(100);
  scheduler.setForeground(true);
  await pass(11);
  expect(rounds).toEqual([0, 10, 20, 25, 125, 135]);
});

it('backs off to a minute whatever is typed, and starts afresh on reconnecting', async () => {
  reachable = false;
  await pass(100);
  scheduler.runSoon(0);
  await pass(100);
  reachable = true;
  scheduler.runNow();
  await pass(11);
  expect(rounds).toEqual([0, 2, 6, 14, 30, 62, 122, 182, 200, 210]);
});

it('does not let steady typing put a round off', async () => {
  for (let key = 0; key < 5; key++) {
    await pass(1);
    scheduler.runSoon(3000);
  }
  expect(rounds).toEqual([0, 4]);
});

it('runs nothing once stopped', async () => {
  await pass(1);
  scheduler.stop();
  scheduler.runNow();
  await pass(60);
  expect(rounds).toEqual([0]);
});
