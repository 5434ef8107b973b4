import type { LabLanguage } from '@datacairn/core/check';
import { tableFromArrays, tableToIPC } from '@uwdata/flechette';
import { afterEach, expect, it, vi } from 'vitest';

import { nodePlatform } from '../node/platform';
import { createEngine, type ClosableEngine, type EngineOptions } from './engine';
import { createLauncher } from './launcher';

const CANCELLABLE = 'SELECT count(*) FROM range(1000000000000) AS r(i) WHERE i % 7 = 3';
const UNCANCELLABLE = `SELECT levenshtein(repeat('a', 500000), repeat('b', 500000))`;

const arrow = tableToIPC(tableFromArrays({ id: Int32Array.of(7) }), { format: 'stream' })!;
const dataset = { tables: [{ name: 'goods', data: { sha256: 'a' }, twin: { sha256: 'b' } }] };
const GOODS = { kind: 'table', table: { columns: ['id'], rows: [[7]] } };

let engine: ClosableEngine;
afterEach(() => engine.close());

function start(options: Partial<EngineOptions> = {}) {
  const spawn = vi.fn(nodePlatform.spawn);
  const readTables = vi.fn(async () => [{ name: 'goods', data: arrow, twin: arrow }]);
  const launch = createLauncher({ ...nodePlatform, spawn });
  engine = createEngine({ launch, readTables, timeoutMs: 60_000, oneAtATime: false, ...options });
  return { spawn, readTables };
}

const run = (code: string, language: LabLanguage = 'sql') =>
  engine.run({ language, dataset, code, variant: 'data' });
const reaches = (status: string) =>
  vi.waitUntil(() => engine.status('sql') === status, { timeout: 50_000, interval: 5 });

it('ends code that ignores a cancellation, and comes back without being asked', async () => {
  const { spawn, readTables } = start({ timeoutMs: 300 });
  expect(await run(UNCANCELLABLE)).toEqual({ kind: 'timeout' });
  await reaches('ready');
  expect(spawn).toHaveBeenCalledTimes(2);
  expect(readTables).toHaveBeenCalledOnce();
});

it('times out a query that can be cancelled', async () => {
  start({ timeoutMs: 500 });
  expect(await run(CANCELLABLE)).toEqual({ kind: 'timeout' });
  await reaches('ready');
});

it.each([CANCELLABLE, UNCANCELLABLE])('stops %s and what waits behind it', async (code) => {
  start();
  const runs = Promise.all([run(code), run(code), run('FROM goods')]);
  await reaches('running');
  engine.stop();
  const next = run('FROM goods');
  expect(await runs).toEqual(Array(3).fill({ kind: 'stopped' }));
  expect(await next).toEqual(GOODS);
});

it('stops a run during the start, and keeps the start', async () => {
  const { spawn } = start();
  const outcome = run(UNCANCELLABLE);
  await reaches('starting');
  engine.stop();
  expect(await outcome).toEqual({ kind: 'stopped' });
  expect(await run('FROM goods')).toEqual(GOODS);
  expect(spawn).toHaveBeenCalledOnce();
});

it('rejects when the data cannot be read, and tries again on the next run', async () => {
  start().readTables.mockRejectedValueOnce(new Error('evicted'));
  await expect(run('FROM goods')).rejects.toThrow('evicted');
  expect(engine.status('sql')).toBe('off');
  expect(await run('FROM goods')).toEqual(GOODS);
});

it('keeps one language alive at a time where memory is short', async () => {
  start({ oneAtATime: true });
  await engine.prepare('sql', dataset);
  expect(await run('goods', 'python')).toMatchObject(GOODS);
  expect([engine.status('sql'), engine.status('python')]).toEqual(['off', 'ready']);
});
