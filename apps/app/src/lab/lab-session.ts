import type { DataVariant, LabLanguage, RunOutcome } from '@datacairn/core/check';
import type { Dataset, LabEngine } from '@datacairn/lab';
import { createStore, type StoreApi } from 'zustand';
import { needsConnection } from '@/src/services/failure';
import type { EnsureOptions } from '@/src/storage/verified-files';
import type { LabEngineState } from './types';

export interface LabSession {
  store: StoreApi<LabEngineState>;
  /** Fetches what is missing and starts the engine. How it goes shows in the store. */
  start: () => void;
  /** Waits for the start if need be. Never rejects. */
  run: (code: string, variant?: DataVariant) => Promise<RunOutcome>;
  stop: () => void;
}

/** One screen's use of the shared engine, for one language and one dataset. */
export function createLabSession(
  engine: LabEngine,
  language: LabLanguage,
  ensureFiles: (options: EnsureOptions) => Promise<Dataset>,
): LabSession {
  const store = createStore<LabEngineState>(() => ({ kind: 'starting' }));
  const show = (state: LabEngineState): void => store.setState(state, true);
  const unanswered = new Set<(outcome: RunOutcome) => void>();
  let started: Promise<Dataset> | undefined;

  async function fetchAndPrepare(): Promise<Dataset> {
    show({ kind: 'starting' });
    const dataset = await ensureFiles({
      onProgress: ({ loaded, total }) => show({ kind: 'downloading', progress: loaded / total }),
    });
    show({ kind: 'starting' });
    await engine.prepare(language, dataset);
    show({ kind: 'ready' });
    return dataset;
  }

  function start(): Promise<Dataset> {
    return (started ??= fetchAndPrepare().catch((error: unknown) => {
      started = undefined;
      show(needsConnection(error) ? { kind: 'needs-connection' } : { kind: 'failed', error });
      throw error;
    }));
  }

  function run(code: string, variant: DataVariant = 'data'): Promise<RunOutcome> {
    return new Promise((answer) => {
      const runOn = async (dataset: Dataset): Promise<RunOutcome> =>
        unanswered.has(answer)
          ? engine.run({ language, dataset, code, variant })
          : { kind: 'stopped' };
      // An engine that restarts reads its files again, and they may have been evicted since.
      const refetchAndRun = (): Promise<RunOutcome> => {
        started = undefined;
        return start().then(runOn);
      };
      unanswered.add(answer);
      void start()
        .then((dataset) => runOn(dataset).catch(refetchAndRun))
        .catch((): RunOutcome => ({ kind: 'crashed' }))
        .finally(() => unanswered.delete(answer))
        .then(answer);
    });
  }

  function stop(): void {
    if (unanswered.size === 0) return;
    for (const answer of unanswered) answer({ kind: 'stopped' });
    unanswered.clear();
    engine.stop();
  }

  return { store, start: () => void start().catch(() => undefined), run, stop };
}
