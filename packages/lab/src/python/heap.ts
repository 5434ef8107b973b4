import type { Interpreter } from './interpreter';

/** Blocks are reused from one save to the next, so that two copies never exist at once. */
const BLOCK_BYTES = 1024 * 1024;

/**
 * A copy of all of Python's state, to write back before each run. This holds only while JavaScript
 * keeps nothing that points into a newer heap: after a save, only strings and numbers may cross
 * between the two languages.
 */
export class HeapCopy {
  private readonly blocks: Uint8Array[] = [];
  /** The parts of the blocks that are in use. None while the heap is clean and has no copy. */
  private saved: Uint8Array[] = [];

  constructor(private readonly interpreter: Interpreter) {}

  /** Makes a change that every later run sees. */
  keep(change: () => void): void {
    this.restore();
    this.saved = [];
    change();
  }

  /** Makes the heap clean. Whatever happens next is undone. */
  reset(): void {
    if (this.saved.length > 0) this.restore();
    else this.save();
  }

  private save(): void {
    const heap = new Uint8Array(this.interpreter.memory.buffer, 0, this.interpreter.heapEnd());
    for (let index = 0; index * BLOCK_BYTES < heap.length; index += 1) {
      const part = heap.subarray(index * BLOCK_BYTES, (index + 1) * BLOCK_BYTES);
      const block = (this.blocks[index] ??= new Uint8Array(BLOCK_BYTES));
      block.set(part);
      this.saved.push(block.subarray(0, part.length));
    }
  }

  private restore(): void {
    const heap = new Uint8Array(this.interpreter.memory.buffer);
    for (const [index, part] of this.saved.entries()) heap.set(part, index * BLOCK_BYTES);
  }
}
