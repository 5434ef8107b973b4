import fc from 'fast-check';
import { expect, it } from 'vitest';
import type { Activity, Help, ReviewOutcome } from '../sync';
import { dayName, dayNumber, minutesFor, planPractice, type PracticeLesson } from '.';

const FIRST_DAY = dayNumber('2027-03-01');
const day = (number: number) => dayName(FIRST_DAY + number);

const lesson = (id: string, done = true): PracticeLesson => ({
  id,
  done,
  questionIds: [1, 2, 3, 4, 5].map((n) => `${id}-q${n}`),
  labIds: [1, 2, 3].map((n) => `${id}-lab${n}`),
});

const line = (on: number, lesson_id = 'a') => ({ id: '', at: '', day: day(on), lesson_id });
const quiz = (on: number, id: string, ...missed: string[]): Activity => ({
  ...line(on, id),
  kind: 'quiz',
  missed,
});
const lab = (on: number, lab_id: string, help: Help): Activity => ({
  ...line(on),
  kind: 'lab',
  lab_id,
  help,
});
const review = (on: number, card_id: string, outcome: ReviewOutcome = 'right'): Activity => ({
  ...line(on),
  kind: 'review',
  card_id,
  outcome,
});

const reviewIds = (log: Activity[], on: number, lessons = [lesson('a')]) =>
  planPractice(log, lessons, day(on)).review.map((card) => card.id);

it('brings a missed question back the next day, even after a perfect retake', () => {
  const log = [quiz(0, 'a', 'a-q4'), quiz(0, 'a')];
  expect(planPractice(log, [lesson('a')], day(0))).toMatchObject({ review: [], nextDay: day(1) });
  expect(reviewIds(log, 1)).toEqual(['a-q4']);
  expect(reviewIds(log, 5)).toEqual(['a-q4', 'a-q1', 'a-q2', 'a-q3', 'a-q5']);
});

it('brings back only the labs that needed help, and no question of an unfinished lesson', () => {
  const log = [
    lab(0, 'a-lab1', 'none'),
    lab(0, 'a-lab2', 'hint'),
    lab(0, 'a-lab3', 'solution'),
    quiz(0, 'a', 'a-q1', 'a-q2'),
  ];
  expect(reviewIds(log, 3, [lesson('a', false)])).toEqual(['a-lab3', 'a-lab2']);
});

it('waits longer after each right answer, and a day after a wrong one', () => {
  const log = [lab(0, 'a-lab1', 'hint')];
  const next = () =>
    dayNumber(planPractice(log, [lesson('a', false)], day(0)).nextDay!) - FIRST_DAY;
  let lastGap = 1;
  for (let round = 0; round < 4; round++) {
    const due = next();
    log.push(review(due, 'a-lab1'));
    expect(next() - due).toBeGreaterThan(lastGap);
    lastGap = next() - due;
  }
  const due = next();
  log.push(review(due, 'a-lab1', 'wrong'));
  expect(next()).toBe(due + 1);
});

it('asks for five minutes after a month away, with 300 cards due', () => {
  const lessons = Array.from({ length: 60 }, (_, n) => lesson(`l${n}`));
  const log = lessons.map(({ id }) => quiz(0, id));
  const planned = planPractice(log, lessons, day(30)).review;
  expect([planned.length, minutesFor(planned)]).toEqual([10, 5]);

  log.push(...planned.slice(0, 4).map((card) => review(30, card.id)));
  expect(planPractice(log, lessons, day(30)).review).toEqual(planned.slice(4));

  log.push(...planned.slice(4).map((card) => review(30, card.id, 'wrong')));
  const after = planPractice(log, lessons, day(30));
  expect(after).toMatchObject({ doneForToday: true, nextDay: day(31) });
  expect(after.review.filter((card) => planned.some(({ id }) => id === card.id))).toEqual([]);
});

it('leaves out what was removed or is locked', () => {
  const log = [quiz(0, 'pro', 'pro-q1'), quiz(0, 'a', 'gone'), lab(0, 'gone-lab', 'hint')];
  expect(planPractice(log, [lesson('a')], day(1))).toMatchObject({ review: [], weakest: [] });
  expect(planPractice(log, [], day(1)).nextDay).toBeUndefined();
});

it('names the weakest lessons until their mistakes are put right', () => {
  const lessons = [lesson('a'), lesson('b'), lesson('c')];
  const log = [quiz(0, 'a', 'a-q1'), quiz(0, 'b', 'b-q1', 'b-q2'), quiz(0, 'c')];
  expect(planPractice(log, lessons, day(1)).weakest).toEqual([
    { lessonId: 'b', cards: 5, known: 3 },
    { lessonId: 'a', cards: 5, known: 4 },
  ]);
  expect(planPractice([...log, review(1, 'a-q1')], lessons, day(1)).weakest).toHaveLength(1);
});

it('gives the same plan whatever order the log arrived in', () => {
  const lessons = [lesson('a')];
  const card = fc.constantFrom('a-q1', 'a-q2', 'a-lab1');
  const outcome = fc.constantFrom<ReviewOutcome>('right', 'helped', 'wrong');
  const anyLine = fc.oneof(
    fc.tuple(fc.nat(9), card, outcome).map((args) => review(...args)),
    fc.tuple(fc.nat(9), card).map(([on, missed]) => quiz(on, 'a', missed)),
  );
  const twoOrders = fc
    .array(anyLine)
    .chain((log) =>
      fc.tuple(fc.constant(log), fc.shuffledSubarray(log, { minLength: log.length })),
    );
  fc.assert(
    fc.property(twoOrders, fc.nat(30), ([one, other], on) => {
      expect(planPractice(other, lessons, day(on))).toEqual(planPractice(one, lessons, day(on)));
    }),
    { seed: 9, numRuns: 200 },
  );
});
