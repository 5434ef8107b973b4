/** Long enough for the second half of a Check, on the twin, to arrive first. */
const PAUSE_MS = 40;

/** Prepares the next run while nobody waits, a step at a time, so that a run never waits long. */
export class IdleWork {
  private timer?: ReturnType<typeof setTimeout>;

  /** Drops whatever was planned before. */
  plan([step, ...later]: (() => void)[]): void {
    this.cancel();
    if (!step) return;
    this.timer = setTimeout(() => {
      step();
      this.plan(later);
    }, PAUSE_MS);
  }

  cancel(): void {
    clearTimeout(this.timer);
  }
}
