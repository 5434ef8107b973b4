import type { Activity } from '../sync';
import { scheduleCards, type Card, type PracticeLesson } from './cards';
import { dayName, dayNumber } from './days';

const REVIEW_SECONDS = 300;
const CARD_SECONDS: Record<Card['kind'], number> = { question: 30, lab: 120 };
const WEAK_LESSONS_SHOWN = 3;

export interface WeakLesson {
  lessonId: string;
  cards: number;
  /** How many of its cards were last answered rightly and unaided. */
  known: number;
}

export interface PracticePlan {
  /** The cards of the next review. */
  review: Card[];
  /** Whether today's five minutes are spent, which makes `review` an extra round. */
  doneForToday: boolean;
  /** The first day after today with something due. Undefined while there are no cards. */
  nextDay: string | undefined;
  weakest: WeakLesson[];
}

function secondsFor(cards: readonly Card[]): number {
  return cards.reduce((sum, card) => sum + CARD_SECONDS[card.kind], 0);
}

export function minutesFor(cards: readonly Card[]): number {
  return Math.ceil(secondsFor(cards) / 60);
}

function isKnown(card: Card): boolean {
  return card.lastOutcome === 'right';
}

/** Mistakes first, then what is most likely forgotten. */
function byUrgency(a: Card, b: Card): number {
  return Number(isKnown(a)) - Number(isKnown(b)) || a.recall - b.recall;
}

function fitInto(seconds: number, cards: readonly Card[]): Card[] {
  let left = seconds;
  return cards.filter((card) => {
    const fits = CARD_SECONDS[card.kind] <= left;
    if (fits) left -= CARD_SECONDS[card.kind];
    return fits;
  });
}

function weakestLessons(cards: readonly Card[]): WeakLesson[] {
  const lessons = new Map<string, WeakLesson>();
  for (const card of cards) {
    const lesson = lessons.get(card.lessonId) ?? { lessonId: card.lessonId, cards: 0, known: 0 };
    lesson.cards += 1;
    lesson.known += Number(isKnown(card));
    lessons.set(card.lessonId, lesson);
  }
  return [...lessons.values()]
    .filter((lesson) => lesson.known < lesson.cards)
    .sort((a, b) => a.known / a.cards - b.known / b.cards)
    .slice(0, WEAK_LESSONS_SHOWN);
}

/** `lessons` are those that the learner may open now; the log's lines about others are ignored. */
export function planPractice(
  log: readonly Activity[],
  lessons: readonly PracticeLesson[],
  today: string,
): PracticePlan {
  const day = dayNumber(today);
  const cards = scheduleCards(log, lessons, day);
  const due = cards.filter((card) => card.dueDay <= day).sort(byUrgency);
  const reviewed = new Set(
    log.flatMap((line) => (line.kind === 'review' && line.day === today ? [line.card_id] : [])),
  );
  const spent = secondsFor(cards.filter((card) => reviewed.has(card.id)));
  const leftForToday = fitInto(REVIEW_SECONDS - spent, due);
  const doneForToday = spent > 0 && leftForToday.length === 0;
  const firstDue = Math.min(...cards.map((card) => card.dueDay));
  return {
    review: doneForToday ? fitInto(REVIEW_SECONDS, due) : leftForToday,
    doneForToday,
    nextDay: cards.length === 0 ? undefined : dayName(Math.max(day + 1, firstDue)),
    weakest: weakestLessons(cards),
  };
}
