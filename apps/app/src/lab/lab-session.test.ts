import type { Dataset, LabEngine } from '@datacairn/lab';
import { expect, it, vi } from 'vitest';
import { Failure } from '@/src/services/failure';
import { createLabSession } from './lab-session';

const DATASET: Dataset = { tables: [] };
const ANSWER = { kind: 'no_result' } as const;

function setUp() {
  const engine = {
    prepare: vi.fn(async () => {}),
    run: vi.fn<LabEngine['run']>(async () => ANSWER),
    stop: vi.fn(),
    status: () => 'ready' as const,
  };
  const ensureFiles = vi.fn<Parameters<typeof createLabSession>[2]>(async () => DATASET);
  return { engine, ensureFiles, session: createLabSession(engine, 'sql', ensureFiles) };
}

it('asks for a connection, and starts on a later run', async () => {
  const { session, ensureFiles } = setUp();
  ensureFiles.mockRejectedValueOnce(new Failure('unreachable'));
  expect(await session.run('SELECT 1')).toEqual({ kind: 'crashed' });
  expect(session.store.getState()).toEqual({ kind: 'needs-connection' });
  expect(await session.run('SELECT 1')).toEqual(ANSWER);
  expect(session.store.getState()).toEqual({ kind: 'ready' });
});

it('never runs code that was stopped during the download', async () => {
  const { session, ensureFiles, engine } = setUp();
  let finish!: (dataset: Dataset) => void;
  ensureFiles.mockImplementationOnce(({ onProgress }) => {
    onProgress?.({ loaded: 1, total: 4 });
    return new Promise((resolve) => (finish = resolve));
  });
  const stopped = session.run('first');
  expect(session.store.getState()).toEqual({ kind: 'downloading', progress: 0.25 });
  session.stop();
  expect(await stopped).toEqual({ kind: 'stopped' });

  finish(DATASET);
  await session.run('second');
  expect(engine.run.mock.calls.map(([{ code }]) => code)).toEqual(['second']);
});

it('quietly fetches files again when the engine can no longer read them', async () => {
  const { session, ensureFiles, engine } = setUp();
  engine.run.mockRejectedValueOnce(new Error('evicted'));
  expect(await session.run('SELECT 1')).toEqual(ANSWER);
  expect(ensureFiles).toHaveBeenCalledTimes(2);
});

it("leaves another screen's code running", async () => {
  const { session, engine } = setUp();
  await session.run('SELECT 1');
  session.stop();
  expect(engine.stop).not.toHaveBeenCalled();
});
