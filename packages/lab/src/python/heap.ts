import type { Interpreter } from './interpreter';

/**
 * Copies all of Python's state, and returns a function that writes it back. This holds only while
 * JavaScript keeps nothing that points into the newer heap, so after the copy no native module
 * may load, and only strings and numbers may cross between the two languages.
 */
export function saveHeap({ memory, heapEnd }: Interpreter): () => void {
  const copy = new Uint8Array(memory.buffer.slice(0, heapEnd()));
  return () => {
    new Uint8Array(memory.buffer).set(copy);
  };
}
