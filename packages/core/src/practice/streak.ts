import { dayNumber } from './days';

export interface Streak {
  /** Days in a row, up to today or, while today is still open, up to yesterday. */
  current: number;
  longest: number;
  activeDays: ReadonlySet<string>;
}

/** Any lab, quiz or review counts for the day on which the learner did it. */
export function streakOf(log: readonly { day: string }[], today: string): Streak {
  const activeDays = new Set(log.map((line) => line.day));
  const active = new Set([...activeDays].map(dayNumber));

  function runEndingOn(last: number): number {
    let length = 0;
    while (active.has(last - length)) length += 1;
    return length;
  }

  const now = dayNumber(today);
  // After a flight westwards, the last active day can be tomorrow.
  const latest = [now + 1, now, now - 1].find((day) => active.has(day));
  const runEnds = [...active].filter((day) => !active.has(day + 1));
  return {
    current: latest === undefined ? 0 : runEndingOn(latest),
    longest: Math.max(0, ...runEnds.map(runEndingOn)),
    activeDays,
  };
}
