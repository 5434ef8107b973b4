import type { Profile, ProfileUpdate, Session } from '@datacairn/core/api';
import { randomUUID } from 'expo-crypto';
import { progressService } from '@/src/services/progress.service';
import { jsonFiles } from '@/src/storage/large-store';
import { userStorage } from '@/src/storage/places';
import { clock } from './clock';
import type { Edit } from './edits';
import { ProfileSync } from './profile-sync';
import { Scheduler } from './scheduler';
import { SyncEngine, type SyncState } from './sync-engine';

interface Listeners {
  onWork: (state: SyncState) => void;
  onProfile: (fields: Partial<Profile>) => void;
}

/** One signed-in learner's syncing, wired to the device's real storage, network and clock. */
export class Account {
  private readonly engine: SyncEngine;
  private readonly profile: ProfileSync;
  private readonly scheduler = new Scheduler(() => this.sync());
  private listeners: Listeners | undefined;

  constructor(private readonly session: Session) {
    const storage = userStorage(session.profile.id);
    this.engine = new SyncEngine({
      queueStore: storage.queue,
      snapshotStore: jsonFiles(storage.work),
      transport: progressService(session.token),
      clock,
      newId: randomUUID,
      onChange: (state) => this.listeners?.onWork(state),
    });
    this.profile = new ProfileSync(session.token, storage.state, (fields) =>
      this.listeners?.onProfile(fields),
    );
  }

  /** Reads the device's copy, and gives the session with any unsent profile changes applied. */
  async restore(): Promise<Session> {
    const [unsent] = await Promise.all([this.profile.restore(), this.engine.restore()]);
    return { ...this.session, profile: { ...this.session.profile, ...unsent } };
  }

  start(listeners: Listeners): void {
    this.listeners = listeners;
    listeners.onWork(this.engine.state);
    this.scheduler.runNow();
  }

  /** Resolves once nothing more will be written to the device. */
  stop(): Promise<void> {
    this.listeners = undefined;
    this.scheduler.stop();
    return this.engine.settle();
  }

  record(edit: Edit, sendWithinMs: number): void {
    const changes = edit({ work: this.engine.state, now: clock.now(), newId: randomUUID });
    if (changes.length === 0) return;
    this.engine.record(changes);
    this.scheduler.runSoon(sendWithinMs);
  }

  async updateProfile(fields: ProfileUpdate): Promise<void> {
    await this.profile.update(fields);
    this.scheduler.runSoon(0);
  }

  async sync(): Promise<void> {
    await Promise.all([this.engine.sync(), this.profile.sync()]);
  }

  reconnected(): void {
    this.scheduler.runNow();
  }

  setForeground(foreground: boolean): void {
    if (foreground) this.profile.markStale();
    this.scheduler.setForeground(foreground);
  }
}
