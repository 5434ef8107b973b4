import { fsrs, Rating, type FSRSState, type Grade } from 'ts-fsrs';
import type { Activity, Help, ReviewOutcome } from '../sync';
import { dayNumber } from './days';

const MAX_INTERVAL_DAYS = 365;

// Without fuzz, every device derives the same schedule from the same log.
const scheduler = fsrs({ enable_fuzz: false, maximum_interval: MAX_INTERVAL_DAYS });

const GRADES: Record<ReviewOutcome, Grade> = {
  wrong: Rating.Again,
  helped: Rating.Hard,
  right: Rating.Good,
};

export const LAB_OUTCOMES: Record<Help, ReviewOutcome> = {
  none: 'right',
  hint: 'helped',
  solution: 'wrong',
};

/** What FSRS holds about one card after its last outcome. */
export interface Memory {
  state: FSRSState;
  day: number;
  outcome: ReviewOutcome;
}

type QuestionsByLesson = ReadonlyMap<string, readonly string[]>;

function outcomesIn(line: Activity, questions: QuestionsByLesson): [string, ReviewOutcome][] {
  switch (line.kind) {
    case 'review':
      return [[line.card_id, line.outcome]];
    case 'lab':
      return line.help === 'none' ? [] : [[line.lab_id, LAB_OUTCOMES[line.help]]];
    case 'quiz':
      return (questions.get(line.lesson_id) ?? []).map((id) => [
        id,
        line.missed.includes(id) ? 'wrong' : 'right',
      ]);
  }
}

/** A card's worst outcome stands for the day: a retake straight after the explanation is no test. */
function outcomesByDay(
  log: readonly Activity[],
  questions: QuestionsByLesson,
): Map<string, Map<string, ReviewOutcome>> {
  const days = new Map<string, Map<string, ReviewOutcome>>();
  for (const line of log) {
    const outcomes = days.get(line.day) ?? new Map<string, ReviewOutcome>();
    days.set(line.day, outcomes);
    for (const [cardId, outcome] of outcomesIn(line, questions)) {
      const other = outcomes.get(cardId);
      if (!other || GRADES[outcome] < GRADES[other]) outcomes.set(cardId, outcome);
    }
  }
  return days;
}

/** Replays the log, whose own order does not matter. Only its days are sorted, not its lines. */
export function replay(
  log: readonly Activity[],
  questions: QuestionsByLesson,
): Map<string, Memory> {
  const memories = new Map<string, Memory>();
  const days = [...outcomesByDay(log, questions)].sort(([a], [b]) => (a < b ? -1 : 1));
  for (const [name, outcomes] of days) {
    const day = dayNumber(name);
    for (const [cardId, outcome] of outcomes) {
      const last = memories.get(cardId);
      const elapsed = last ? day - last.day : 0;
      const state = scheduler.next_state(last?.state ?? null, elapsed, GRADES[outcome]);
      memories.set(cardId, { state, day, outcome });
    }
  }
  return memories;
}

/** A mistake always comes back the next day. */
export function dueDay({ state, day, outcome }: Memory): number {
  return day + (outcome === 'wrong' ? 1 : scheduler.next_interval(state.stability, 0));
}

/** The chance, from 0 to 1, that the learner still knows the card. */
export function recall({ state, day }: Memory, today: number): number {
  return scheduler.forgetting_curve(Math.max(0, today - day), state.stability);
}
