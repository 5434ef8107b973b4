export type Serial = <T>(task: () => Promise<T>) => Promise<T>;

/** Runs each task after the one before has ended, whether that one failed or not. */
export function createSerial(): Serial {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}
