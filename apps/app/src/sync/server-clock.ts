import { clockOffset } from '@datacairn/core/sync';
import { z } from 'zod';
import { ignoreFailure } from '@/src/services/failure';
import type { JsonStore } from '@/src/storage/types';

const OFFSET = 'clock-offset';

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

  async correct(serverNow: string): Promise<void> {
    const known = this.offset;
    this.offset = clockOffset(serverNow, this.deviceNow(), known);
    if (this.offset !== known) await this.store.write(OFFSET, this.offset).catch(ignoreFailure);
  }
}
