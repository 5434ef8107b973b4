import { clock } from '@/src/sync/clock';

let serverTimeAtOrigin: number | undefined;

export function setExamClock(serverNow: string): void {
  serverTimeAtOrigin = Date.parse(serverNow) - performance.now();
}

/** The server's time, kept by a timer that setting the device's clock does not move. */
export function examNow(): number {
  serverTimeAtOrigin ??= clock.now() - performance.now();
  return serverTimeAtOrigin + performance.now();
}
