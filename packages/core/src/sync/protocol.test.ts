import { expect, it } from 'vitest';
import { MAX_CODE_LENGTH } from '../progress';
import { clampActivity, clockOffset, pushRequestSchema, readPush, type Activity } from '.';

const ID = '00000000-0000-4000-8000-000000000001';
const NOW = '2027-03-01T12:00:00.000Z';

it('rejects bad entries one by one and keeps the rest', () => {
  const typed = (length: number) => ({
    lesson_id: ID,
    last_code: { [ID]: 'x'.repeat(length) },
    updated_at: NOW,
  });
  const body = {
    items: [null, typed(MAX_CODE_LENGTH), typed(MAX_CODE_LENGTH + 1)],
    activity: [{ kind: 'exam' }],
  };
  expect(readPush(pushRequestSchema.parse(body))).toMatchObject({
    items: [{ index: 1 }],
    rejected: [
      { list: 'items', index: 0, code: 'invalid' },
      { list: 'items', index: 2, code: 'code_too_long' },
      { list: 'activity', index: 0, code: 'invalid' },
    ],
  });
});

it('limits a batch to 100 entries over all its lists', () => {
  const body = { items: Array(60).fill({}), activity: Array(40).fill({}) };
  expect(pushRequestSchema.safeParse(body).success).toBe(true);
  expect(pushRequestSchema.safeParse({ ...body, snippets: [{}] }).success).toBe(false);
});

it('allows a day that has begun somewhere on earth, and no later one', () => {
  const quiz: Activity = {
    kind: 'quiz',
    id: ID,
    lesson_id: ID,
    missed: [],
    at: NOW,
    day: '2027-03-02',
  };
  const nextYear = { ...quiz, at: '2028-03-01T12:00:00Z', day: '2028-03-01' };
  expect(clampActivity(quiz, Date.parse(NOW))).toEqual(quiz);
  expect(clampActivity(nextYear, Date.parse(NOW))).toEqual({ ...quiz, day: '2027-03-01' });
});

it('corrects a wrong clock, but not for the delay of a reply', () => {
  expect(clockOffset(NOW, Date.parse(NOW) + 300, 0)).toBe(0);
  expect(clockOffset(NOW, Date.parse(NOW) + 3_600_000, 0)).toBe(-3_600_000);
});
