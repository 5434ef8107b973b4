import { ignoreFailure } from '@/src/services/failure';

const POLL_MS = 10_000;
const FIRST_RETRY_MS = 2000;
const LAST_RETRY_MS = 60_000;

/** Decides when a sync round runs: on request, every 10 s in the foreground, and after a failure. */
export class Scheduler {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private dueAt = Infinity;
  private failures = 0;
  private polling = true;
  private running = false;
  private runAgain = false;
  private stopped = false;

  constructor(
    private readonly round: () => Promise<void>,
    private readonly random: () => number = Math.random,
  ) {}

  /** For when something suggests that a round would now get through, such as a new connection. */
  runNow(): void {
    this.failures = 0;
    this.runWithin(0);
  }

  /** For new work, which is no reason to cut a back-off short. */
  runSoon(delayMs: number): void {
    if (this.failures === 0) this.runWithin(delayMs);
  }

  /** Runs a round either way: to catch up on coming back, and to send what is left on leaving. */
  setForeground(foreground: boolean): void {
    this.polling = foreground;
    this.runNow();
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.timer);
  }

  private runWithin(delayMs: number): void {
    const dueAt = performance.now() + delayMs;
    if (this.stopped || dueAt >= this.dueAt) return;
    clearTimeout(this.timer);
    this.dueAt = dueAt;
    this.timer = setTimeout(() => void this.run(), delayMs);
  }

  private async run(): Promise<void> {
    this.dueAt = Infinity;
    this.runAgain = this.running;
    if (this.running) return;
    this.running = true;
    try {
      await this.round();
      this.failures = 0;
    } catch (error) {
      this.failures += 1;
      ignoreFailure(error);
    } finally {
      this.running = false;
      if (this.runAgain) this.runWithin(0);
      else if (this.polling) this.runWithin(this.nextDelay());
    }
  }

  /** Retries are spread out, so that devices do not all return at once after an outage. */
  private nextDelay(): number {
    if (this.failures === 0) return POLL_MS;
    const ceiling = Math.min(LAST_RETRY_MS, FIRST_RETRY_MS * 2 ** (this.failures - 1));
    return (ceiling * (1 + this.random())) / 2;
  }
}
