import type { LessonMarks, LessonStatus, MarksByLesson } from './schemas';

export const QUIZ_PASS_MARK = 70;

/** Done stays done, even when a lab is added to the lesson later. */
export function lessonStatus(
  progress: LessonMarks | undefined,
  labNumbers: readonly number[],
): LessonStatus {
  if (!progress) return 'not_started';
  const complete =
    progress.quiz_best >= QUIZ_PASS_MARK &&
    labNumbers.every((number) => progress.labs_passed.includes(number));
  return complete || progress.status === 'done' ? 'done' : 'in_progress';
}

export function countDone(lessonIds: readonly string[], progress: MarksByLesson): number {
  return lessonIds.filter((id) => progress[id]?.status === 'done').length;
}

/** Rounded down, so that 100 always means every lesson. */
export function coursePercent(lessonIds: readonly string[], progress: MarksByLesson): number {
  if (lessonIds.length === 0) return 0;
  return Math.floor((100 * countDone(lessonIds, progress)) / lessonIds.length);
}
