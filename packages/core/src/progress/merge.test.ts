import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  applyProgressItem,
  coursePercent,
  mergeProgress,
  progressItemSchema,
  type LessonProgress,
} from '.';

const LESSON = '00000000-0000-4000-8000-000000000001';
const STEP = '00000000-0000-4000-8000-000000000002';
const NOW = '2027-03-01T09:00:00.000Z';

function apply(stored: LessonProgress | undefined, fields: object, labNumbers = [1, 2]) {
  const item = progressItemSchema.parse({ lesson_id: LESSON, updated_at: NOW, ...fields });
  return applyProgressItem(stored, item, { labNumbers, now: Date.parse(NOW) });
}

describe('completion', () => {
  it.each([
    [[1, 2], 69, 'in_progress'],
    [[1, 2], 70, 'done'],
    [[1, 3], 100, 'in_progress'],
  ])('labs %j and a quiz of %d is %s', (labs_passed, quiz_best, status) => {
    expect(apply(undefined, { labs_passed, quiz_best }).status).toBe(status);
  });

  it('stays done after a worse quiz and a new lab', () => {
    const done = apply(undefined, { labs_passed: [1, 2], quiz_best: 80 });
    expect(apply(done, { quiz_best: 20 }, [1, 2, 3])).toEqual(done);
  });

  it('counts finished lessons only, rounding down', () => {
    const done = apply(undefined, { labs_passed: [1, 2], quiz_best: 80 });
    expect(coursePercent(['a', 'b', 'c'], { a: done, b: done, c: apply(undefined, {}) })).toBe(66);
    expect(coursePercent([], {})).toBe(0);
  });
});

describe('saved code', () => {
  const typed = (code: string, updated_at: string) => ({ last_code: { [STEP]: code }, updated_at });

  it('goes by the instant, whatever the time zone', () => {
    const later = apply(undefined, typed('later', '2027-03-01T08:00:00Z'));
    expect(apply(later, typed('sooner', '2027-03-01T09:30:00+02:00')).last_code[STEP]).toBe(
      'later',
    );
  });

  it('dates a write from the future to now', () => {
    expect(apply(undefined, typed('x', '2028-03-01T09:00:00Z'))).toMatchObject({
      updated_at: NOW,
      code_updated_at: { [STEP]: NOW },
    });
  });

  it('keeps all but the characters that cannot be stored', () => {
    expect(apply(undefined, typed('a\0b\ud800😀', NOW)).last_code[STEP]).toBe('a\ufffdb\ufffd😀');
  });
});

it('merges to the same result in any order and grouping, however often', () => {
  const progress = fc
    .record({
      labs_passed: fc.subarray([1, 2]),
      quiz_best: fc.nat(100),
      last_code: fc.dictionary(fc.constantFrom(STEP, LESSON), fc.constantFrom('', 'a', 'b')),
      updated_at: fc.constantFrom(NOW, '2027-01-01T00:00:00Z'),
    })
    .map((fields) => apply(undefined, fields));
  fc.assert(
    fc.property(progress, progress, progress, (a, b, c) => {
      const merged = mergeProgress(mergeProgress(a, b), c);
      expect(mergeProgress(b, mergeProgress(c, a))).toEqual(merged);
      expect(mergeProgress(merged, b)).toEqual(merged);
    }),
    { seed: 1, numRuns: 300 },
  );
});
