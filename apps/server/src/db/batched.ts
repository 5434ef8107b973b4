import DataLoader from 'dataloader';
import type { Executor } from './database';

const OPTIONS = { cache: false, maxBatchSize: 100, batchScheduleFn: setImmediate };

/**
 * Lets the calls that requests make in one turn of the event loop share one statement, since under
 * load a round trip costs more than the work in it. Nothing waits and nothing is cached.
 * `prepare` runs once for each executor, and its function gives one output for each input.
 */
export function batched<Input, Output>(
  prepare: (db: Executor) => (inputs: readonly Input[]) => Promise<Output[]>,
): (db: Executor, input: Input) => Promise<Output> {
  const loaders = new WeakMap<Executor, DataLoader<Input, Output>>();
  return (db, input) => {
    const loader = loaders.get(db) ?? new DataLoader(prepare(db), OPTIONS);
    loaders.set(db, loader);
    return loader.load(input);
  };
}
