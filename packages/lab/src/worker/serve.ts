import type { RuntimeApi, RuntimeEvents } from './protocol';
import type { Runtime, StartRuntime } from './runtime';
import { serveWorker } from './shell';

/** The whole of a language's worker script. */
export function serveRuntime(startRuntime: StartRuntime): void {
  let runtime: Runtime;
  let warm = false;
  let cancelled = false;

  const api: RuntimeApi = {
    load: async (tables) => {
      warm = false;
      await runtime.load(tables);
    },
    warmUp: () => {
      if (!warm) runtime.warmUp?.();
      warm = true;
    },
    run: async (run) => {
      let retired = false;
      cancelled = false;
      const outcome = await runtime.run(run, {
        startClock: () => void supervisor.clockStarted.asEvent(),
        retire: () => {
          retired = true;
        },
        isCancelled: () => cancelled,
      });
      return { outcome, retired };
    },
    cancel: () => {
      cancelled = true;
    },
  };
  const supervisor = serveWorker<RuntimeEvents>(async (files) => {
    runtime = await startRuntime(files);
  }, api);
}
