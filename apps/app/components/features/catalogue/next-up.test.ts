import type { CatalogueCourse } from '@datacairn/core/api';
import { expect, test } from 'vitest';

import { nextUp, type Standing } from './next-up';

const course = (id: string, level: string, locked = false) =>
  ({ id, level, locked, lessons: [1, 2, 3].map((n) => ({ id: id + n })) }) as CatalogueCourse;
const courses = [course('a', 'beginner'), course('b', 'intermediate', true), course('c', 'expert')];
const done = (...ids: string[]) =>
  Object.fromEntries(
    ids.map((id) => [id, { status: 'done' as const, labs_passed: [1], quiz_best: 80 }]),
  );

test.each<[string, Partial<Standing>, string | undefined]>([
  ['a beginner starts at the start', {}, 'suggestion a'],
  ['the goal picks the course', { goal: 'intermediate' }, 'suggestion b'],
  ['expert courses suit an advanced goal', { goal: 'advanced' }, 'suggestion c'],
  ['an unfinished lesson continues', { lastLessonId: 'a2' }, 'lesson a2'],
  ['a finished one leads on', { lastLessonId: 'a2', progress: done('a2') }, 'lesson a3'],
  ['a skipped one comes round', { lastLessonId: 'a3', progress: done('a2', 'a3') }, 'lesson a1'],
  ['the exam follows', { lastLessonId: 'a3', progress: done('a1', 'a2', 'a3') }, 'exam a'],
  [
    'a certificate ends a course',
    { lastLessonId: 'a3', certifiedCourseIds: ['a'] },
    'suggestion b',
  ],
  ['a relocked course is not continued', { lastLessonId: 'b1' }, 'suggestion a'],
  ['nothing is left at the end', { certifiedCourseIds: ['a', 'b', 'c'] }, undefined],
])('%s', (_, standing, expected) => {
  const next = nextUp(courses, {
    goal: 'beginner',
    progress: {},
    lastLessonId: undefined,
    certifiedCourseIds: [],
    ...standing,
  });
  expect(next && `${next.kind} ${next.kind === 'lesson' ? next.lesson.id : next.course.id}`).toBe(
    expected,
  );
});
