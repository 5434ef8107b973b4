import { milliseconds, type Duration } from 'date-fns';

const START = Date.parse('2026-01-15T10:00:00Z');

/** Stands still until it is moved. */
export class TestClock {
  private time = START;

  readonly now = (): Date => new Date(this.time);

  /** The ISO time after this long. */
  in(duration: Duration = {}): string {
    return new Date(this.time + milliseconds(duration)).toISOString();
  }

  advance(duration: Duration): void {
    this.time += milliseconds(duration);
  }

  reset(): void {
    this.time = START;
  }
}
