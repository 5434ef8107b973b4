import {
  foldChanges,
  QUEUE_ENTRY_VERSION,
  queueEntrySchema,
  subjectOf,
  type Change,
  type QueueEntry,
} from '@datacairn/core/sync';
import { ignoreFailure } from '@/src/services/failure';
import type { JsonStore } from '@/src/storage/types';
import { createSerial } from './serial';

/**
 * Work that the server has not confirmed. Each entry has a storage key of its own and never
 * changes, so tabs cannot overwrite each other; at worst both send it, which is harmless.
 */
export class Queue {
  private readonly entries = new Map<string, QueueEntry>();
  private readonly unwritten = new Set<QueueEntry>();
  /** Replaced entries stay in storage until what replaces them is written. */
  private readonly replaced = new Set<string>();
  private readonly inTurn = createSerial();

  constructor(
    private readonly store: JsonStore,
    private readonly newId: () => string,
  ) {}

  all(): QueueEntry[] {
    return [...this.entries.values()];
  }

  /** Folds the change into any earlier ones on the same subject. */
  add(change: Change): void {
    const subject = subjectOf(change);
    const earlier = this.all().filter((entry) => subjectOf(entry.change) === subject);
    this.replace(
      earlier,
      earlier.reduce((later, entry) => foldChanges(entry.change, later), change),
    );
  }

  replace(earlier: readonly QueueEntry[], change: Change): void {
    for (const old of earlier) {
      this.forget(old);
      this.replaced.add(old.id);
    }
    const entry: QueueEntry = { version: QUEUE_ENTRY_VERSION, id: this.newId(), change };
    this.entries.set(entry.id, entry);
    this.unwritten.add(entry);
    void this.save();
  }

  moveToBack(entry: QueueEntry): void {
    if (this.entries.delete(entry.id)) this.entries.set(entry.id, entry);
  }

  async remove(confirmed: readonly QueueEntry[]): Promise<void> {
    confirmed.forEach((entry) => this.forget(entry));
    await this.inTurn(() => Promise.all(confirmed.map(({ id }) => this.store.remove(id))));
  }

  /** With storage full, entries stay in memory: they are still sent, and written when they fit. */
  save(): Promise<void> {
    return this.inTurn(async () => {
      const obsolete = [...this.replaced];
      for (const entry of this.unwritten) {
        await this.store.write(entry.id, entry);
        this.unwritten.delete(entry);
      }
      for (const id of obsolete) {
        await this.store.remove(id);
        this.replaced.delete(id);
      }
    }).catch(ignoreFailure);
  }

  /**
   * Takes in what an earlier run or another tab left in storage, and tells whether there was any.
   * An entry that cannot be read is left where it is, since a newer release may have written it.
   */
  load(): Promise<boolean> {
    return this.inTurn(async () => {
      const ids = await this.store.names();
      const unknown = ids.filter((id) => !this.entries.has(id) && !this.replaced.has(id));
      const read = await Promise.all(unknown.map((id) => this.store.read(id, queueEntrySchema)));
      const found = read.filter((entry) => entry !== undefined);
      for (const entry of found) this.entries.set(entry.id, entry);
      return found.length > 0;
    });
  }

  private forget(entry: QueueEntry): void {
    this.entries.delete(entry.id);
    this.unwritten.delete(entry);
  }
}
