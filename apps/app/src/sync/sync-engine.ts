import {
  changeSchema,
  changesSchema,
  nextBatch,
  toPushRequest,
  type Change,
  type PullReply,
  type PushReply,
  type PushRequest,
  type QueueEntry,
} from '@datacairn/core/sync';
import { z } from 'zod';
import { ignoreFailure } from '@/src/services/failure';
import type { JsonStore } from '@/src/storage/types';
import { bringToPresent, byStamp, isFromFuture } from './future-stamps';
import { Queue } from './queue';
import { createSerial } from './serial';
import type { ServerClock } from './server-clock';
import { asChanges, isEmpty, NO_WORK, withOwnChanges, withServerChanges, type Work } from './work';

const SNAPSHOT = 'confirmed';
const SNAPSHOT_VERSION = 1;
/** Past this many entries that fail alone, the fault is the server's and the round gives up. */
const MAX_STUCK_ENTRIES = 3;

/** Work and cursor are one file, so whichever tab wrote it last, the two agree. */
const snapshotSchema = changesSchema.extend({
  version: z.literal(SNAPSHOT_VERSION),
  cursor: z.string(),
});

export interface SyncTransport {
  pull: (since: string | undefined) => Promise<PullReply>;
  push: (request: PushRequest) => Promise<PushReply>;
}

export interface SyncState extends Work {
  unsynced: number;
  /** Whether this device has ever had the learner's work from the server. */
  pulled: boolean;
}

export interface SyncTools {
  queueStore: JsonStore;
  snapshotStore: JsonStore;
  transport: SyncTransport;
  clock: ServerClock;
  newId: () => string;
  onChange: (state: SyncState) => void;
}

/** One learner's work on one device: what the server has confirmed, with the queue laid over it. */
export class SyncEngine {
  private confirmed = NO_WORK;
  private shown = NO_WORK;
  private cursor: string | undefined;
  private readonly queue: Queue;
  private readonly inTurn = createSerial();

  constructor(private readonly tools: SyncTools) {
    this.queue = new Queue(tools.queueStore, tools.newId);
  }

  get state(): SyncState {
    return { ...this.shown, unsynced: this.queue.all().length, pulled: this.cursor !== undefined };
  }

  async restore(): Promise<void> {
    // The queue first: an entry that another tab takes off it is in the snapshot by then.
    await this.queue.load();
    const snapshot = await this.tools.snapshotStore.read(SNAPSHOT, snapshotSchema);
    if (snapshot) this.confirmed = withServerChanges(NO_WORK, snapshot);
    this.cursor = snapshot?.cursor;
    this.showAll();
  }

  /** Shows the changes at once and queues them. Throws if one is not valid. */
  record(changes: readonly Change[]): void {
    const checked = changes.map((change) => changeSchema.parse(change));
    checked.forEach((change) => this.queue.add(change));
    this.show(withOwnChanges(this.shown, checked));
  }

  /** One round: fetches what is new, which also sets the clock, then sends the queue. */
  sync(): Promise<void> {
    return this.inTurn(async () => {
      await this.queue.save();
      if (await this.queue.load()) this.showAll();
      await this.pull();
      await this.mendFutureStamps();
      await this.pushQueue();
    });
  }

  /** Resolves once no round is running and the queue is stored. */
  settle(): Promise<void> {
    return this.inTurn(() => this.queue.save());
  }

  /** Nothing shows until the last page is in, since only then is it saved. */
  private async pull(): Promise<void> {
    const pages: PullReply[] = [];
    let page: PullReply | undefined;
    do {
      page = await this.tools.transport.pull(page?.cursor ?? this.cursor);
      pages.push(page);
    } while (page.more);
    await this.tools.clock.correct(page.server_now);

    const isFirst = this.cursor === undefined;
    this.cursor = page.cursor;
    if (!isFirst && pages.every(isEmpty)) return;
    this.confirmed = pages.reduce(withServerChanges, this.confirmed);
    this.showAll();
    await this.saveSnapshot();
  }

  private async mendFutureStamps(): Promise<void> {
    const now = this.tools.clock.now();
    const early = this.queue.all().filter((entry) => isFromFuture(entry.change, now));
    if (early.length === 0) return;
    let work = this.confirmed;
    for (const entry of early.sort(byStamp)) {
      const change = bringToPresent(entry.change, work, now);
      this.queue.replace([entry], change);
      work = withOwnChanges(work, [change]);
    }
    this.showAll();
    await this.queue.save();
  }

  private async pushQueue(): Promise<void> {
    const stuck: QueueEntry[] = [];
    let waiting = this.queue.all();
    while (waiting.length > 0) {
      const batch = nextBatch(waiting);
      waiting = waiting.slice(batch.length);
      await this.pushAround(batch, stuck);
    }
    stuck.forEach((entry) => this.queue.moveToBack(entry));
  }

  /** Halves a batch that fails although the server answers, until the entry to blame is alone. */
  private async pushAround(batch: QueueEntry[], stuck: QueueEntry[]): Promise<void> {
    if (stuck.length >= MAX_STUCK_ENTRIES) return;
    try {
      await this.push(batch);
    } catch (error) {
      ignoreFailure(error);
      await this.pull();
      if (batch.length === 1) {
        stuck.push(...batch);
        return;
      }
      const half = Math.ceil(batch.length / 2);
      await this.pushAround(batch.slice(0, half), stuck);
      await this.pushAround(batch.slice(half), stuck);
    }
  }

  /** Rejected entries leave the queue too: the server will never take them. */
  private async push(batch: readonly QueueEntry[]): Promise<void> {
    const reply = await this.tools.transport.push(toPushRequest(batch));
    this.confirmed = withServerChanges(this.confirmed, reply);
    await this.saveSnapshot();
    await this.queue.remove(batch);
    this.showAll();
  }

  /** With storage full the older snapshot stays, and its cursor brings the rest back. */
  private async saveSnapshot(): Promise<void> {
    const snapshot = {
      version: SNAPSHOT_VERSION,
      cursor: this.cursor,
      ...asChanges(this.confirmed),
    };
    await this.tools.snapshotStore.write(SNAPSHOT, snapshot).catch(ignoreFailure);
  }

  private showAll(): void {
    const queued = this.queue.all().map((entry) => entry.change);
    this.show(withOwnChanges(this.confirmed, queued));
  }

  private show(work: Work): void {
    this.shown = work;
    this.tools.onChange(this.state);
  }
}
