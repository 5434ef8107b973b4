import { EXAM_COOLDOWN_HOURS } from '@datacairn/core/exam';
import { lessonStatus } from '@datacairn/core/progress';
import { addHours } from 'date-fns';
import { ApiError, found } from '../api-error';
import type { Executor } from '../db/database';
import { findCourseOutline, type CourseOutline } from '../repositories/courses.repository';
import { findLatestAttempt, type AttemptRow } from '../repositories/exams.repository';
import { findLessonRecords } from '../repositories/progress.repository';
import { requireAccess } from './access';

export type Standing =
  | { status: 'locked'; lessonsLeft: number }
  | { status: 'ready'; course: CourseOutline }
  | { status: 'running' | 'cooling_down' | 'passed'; attempt: AttemptRow };

export function noExam(): ApiError {
  return new ApiError('not_found', { message: 'This course has no exam.' });
}

export function cooldownEnd(attempt: AttemptRow): Date {
  return addHours(attempt.submitted_at ?? attempt.ends_at, EXAM_COOLDOWN_HOURS);
}

/** Where a learner stands with a course's exam, once overdue attempts have been closed. */
export async function findStanding(
  db: Executor,
  userId: string,
  courseId: string,
  now: Date,
): Promise<Standing> {
  const course = found(await findCourseOutline(db, courseId));

  // An attempt comes first: neither a lapse nor a lesson added since it began locks it.
  const attempt = await findLatestAttempt(db, userId, courseId);
  if (attempt?.submitted_at === null) return { status: 'running', attempt };
  await requireAccess(db, userId, course, now);
  if (attempt?.passed) return { status: 'passed', attempt };
  if (attempt && now < cooldownEnd(attempt)) return { status: 'cooling_down', attempt };

  if (course.lessons.length === 0) throw noExam();
  const lessons = await findLessonRecords(
    db,
    userId,
    course.lessons.map(({ id }) => id),
  );
  const left = lessons.filter(
    ({ progress, labNumbers }) => lessonStatus(progress, labNumbers) !== 'done',
  );
  return left.length > 0
    ? { status: 'locked', lessonsLeft: left.length }
    : { status: 'ready', course };
}
