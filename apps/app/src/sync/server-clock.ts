import { clockOffset } from '@datacairn/core/sync';
import { z } from 'zod';
import { ignoreFailure } from '@/src/services/failure';
import type { JsonStore } from '@/src/storage/types';

const OFFSET = 'clock-offset';

/** A smaller difference is the network's delay rather than the clock's error. */
export const CLOCK_TOLERANCE_MS = 1000;

/** The device's clock, corrected by its last known distance from the server's. */
export class ServerClock {
  private offset = 0;

  constructor(
    private readonly store: JsonStore,
    private readonly deviceNow: () => number,
  ) {}

  now(): number {
    return this.deviceNow() + this.offset;
  }

  async restore(): Promise<void> {
    this.offset = (await this.store.read(OFFSET, z.int())) ?? 0;
  }

  /** Makes the call and sets the clock by its reply. */
  async setBy<Reply extends { server_now: string }>(call: () => Promise<Reply>): Promise<Reply> {
    const sentAt = this.deviceNow();
    const reply = await call();
    const offset = clockOffset(reply.server_now, sentAt, this.deviceNow());
    if (Math.abs(offset - this.offset) > CLOCK_TOLERANCE_MS) {
      this.offset = offset;
      await this.store.write(OFFSET, offset).catch(ignoreFailure);
    }
    return reply;
  }
}
