import type { PyodideAPI } from 'pyodide';

const SIGINT = 2;

/**
 * Raises KeyboardInterrupt in the coming run once it is due, and returns a function that tells
 * whether it did. Python polls a buffer's first cell for signals; a getter there needs no shared
 * memory. Restoring the heap turns the polling off again.
 */
export function interruptOnce(pyodide: PyodideAPI, isDue: () => boolean): () => boolean {
  let sent = false;
  const buffer = {
    get 0(): number {
      if (sent || !isDue()) return 0;
      sent = true;
      return SIGINT;
    },
    set 0(_cleared: number) {
      // Python clears the cell after each reading.
    },
  };
  pyodide.setInterruptBuffer(buffer as unknown as Uint8Array);
  return () => sent;
}
