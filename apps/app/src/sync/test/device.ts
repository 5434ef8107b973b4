import { jsonFiles } from '@/src/storage/large-store';
import { MemoryFolder } from '@/src/storage/test/memory-folder';
import type { Edit } from '../edits';
import { ServerClock } from '../server-clock';
import { SyncEngine, type SyncTransport } from '../sync-engine';
import { uuid } from './course';
import type { MemoryServer } from './memory-server';

let lastId = 1000;
const newId = () => uuid(++lastId);

export const newDisk = () => ({
  queue: new MemoryFolder(),
  work: new MemoryFolder(),
  device: new MemoryFolder(),
});

/** The real sync engine on a disk, a clock and a network that a test controls. */
export class Device {
  skew = 0;
  transport: SyncTransport;
  engine!: SyncEngine;
  private clock!: ServerClock;

  constructor(
    private readonly server: MemoryServer,
    public disk = newDisk(),
  ) {
    this.transport = {
      pull: async (since) => server.pull(since),
      push: async (request) => server.push(request),
    };
  }

  get state() {
    return this.engine.state;
  }

  async start() {
    const { disk } = this;
    const whileAlive = <T>(call: () => Promise<T>) =>
      disk === this.disk ? call() : new Promise<T>(() => {});
    this.clock = new ServerClock(jsonFiles(this.disk.device), () => this.server.now + this.skew);
    this.engine = new SyncEngine({
      queueStore: jsonFiles(this.disk.queue),
      snapshotStore: jsonFiles(this.disk.work),
      transport: {
        pull: (since) => whileAlive(() => this.transport.pull(since)),
        push: (request) => whileAlive(() => this.transport.push(request)),
      },
      clock: this.clock,
      newId,
      onChange: () => {},
    });
    await this.clock.restore();
    await this.engine.restore();
    return this;
  }

  /** Starts again on the disk as it is at this instant: whatever was under way never reaches it. */
  kill() {
    const copy = (folder: MemoryFolder) => new MemoryFolder(new Map(folder.files));
    const { queue, work, device } = this.disk;
    this.disk = { queue: copy(queue), work: copy(work), device: copy(device) };
    return this.start();
  }

  do(edit: Edit) {
    this.engine.record(edit({ work: this.state, now: this.clock.now(), newId }));
  }

  sync() {
    return this.engine.sync();
  }
}
