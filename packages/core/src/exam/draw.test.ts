import fc from 'fast-check';
import { expect, test } from 'vitest';
import { drawExam, type Shuffle } from './draw';

function poolOf(lessonCount: number) {
  return Array.from({ length: 40 }, (_, id) => ({
    id,
    lesson_id: `lesson ${id % lessonCount}`,
    options: ['right', 'wrong', 'also right', 'also wrong'],
    correct: [0, 2],
  }));
}

function seededShuffle(seed: number): Shuffle {
  return (items) =>
    fc.sample(fc.noBias(fc.shuffledSubarray([...items], { minLength: items.length })), {
      seed: seed++,
      numRuns: 1,
    })[0] ?? [];
}

test('an exam is 20 different questions, even over the lessons, whose keys follow their options', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 8 }), fc.nat(), (lessonCount, seed) => {
      const pool = poolOf(lessonCount);
      const exam = drawExam(pool, 20, seededShuffle(seed));
      const counts = pool.map(
        ({ lesson_id }) => exam.filter((each) => each.lesson_id === lesson_id).length,
      );

      expect(new Set(exam.map(({ id }) => id)).size).toBe(20);
      expect(Math.max(...counts) - Math.min(...counts)).toBeLessThanOrEqual(1);
      expect(new Set(exam.map(({ correct }) => correct.join())).size).toBeGreaterThan(1);
      for (const { options, correct } of exam) {
        expect(correct.map((place) => options[place]).sort()).toEqual(['also right', 'right']);
      }
    }),
    { seed: 4, numRuns: 40 },
  );
});

test('a pool that is too small is used whole', () => {
  expect(drawExam(poolOf(5).slice(0, 7), 20, seededShuffle(1))).toHaveLength(7);
});
