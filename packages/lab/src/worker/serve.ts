import type { RuntimeApi, RuntimeEvents } from './protocol';
import type { Runtime, StartRuntime } from './runtime';
import { serveWorker } from './shell';

/** The whole of a language's worker script. */
export function serveRuntime(startRuntime: StartRuntime): void {
  let runtime: Runtime;
  let warm = false;
  let stopped = false;

  const api: RuntimeApi = {
    load: async (tables) => {
      warm = false;
      await runtime.load(tables);
    },
    warmUp: () => {
      if (!warm) runtime.warmUp?.();
      warm = true;
    },
    run: async (run, timeoutMs) => {
      let deadline = Infinity;
      let retired = false;
      stopped = false;
      const outcome = await runtime.run(run, {
        startClock: () => {
          deadline = performance.now() + timeoutMs;
          void supervisor.clockStarted.asEvent();
        },
        retire: () => {
          retired = true;
        },
        isOverdue: () => performance.now() >= deadline,
        isStopped: () => stopped,
      });
      return { outcome, retired };
    },
    stop: () => {
      stopped = true;
    },
  };
  const supervisor = serveWorker<RuntimeEvents>(async (files) => {
    runtime = await startRuntime(files);
  }, api);
}
