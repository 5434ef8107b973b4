import type { CatalogueCourse, Goal } from '@datacairn/core/api';
import { COURSE_LEVELS } from '@datacairn/core/content';
import type { MarksByLesson } from '@datacairn/core/progress';

export type NextUp =
  | { kind: 'lesson'; course: CatalogueCourse; lesson: CatalogueCourse['lessons'][number] }
  | { kind: 'exam' | 'suggestion'; course: CatalogueCourse };

export interface Standing {
  goal: Goal;
  progress: MarksByLesson;
  lastLessonId: string | undefined;
  certifiedCourseIds: readonly string[];
}

function whereLeftOff(
  courses: readonly CatalogueCourse[],
  { progress, lastLessonId }: Standing,
): NextUp | undefined {
  const course = courses.find(({ lessons }) => lessons.some(({ id }) => id === lastLessonId));
  if (!course || course.locked) return undefined;
  const fromLast = course.lessons.slice(course.lessons.findIndex(({ id }) => id === lastLessonId));
  const lesson = [...fromLast, ...course.lessons].find(({ id }) => progress[id]?.status !== 'done');
  return lesson ? { kind: 'lesson', course, lesson } : { kind: 'exam', course };
}

/** What the Catalogue offers first: unfinished work, or else the first course at the goal's level. */
export function nextUp(
  courses: readonly CatalogueCourse[],
  standing: Standing,
): NextUp | undefined {
  const open = courses.filter(({ id }) => !standing.certifiedCourseIds.includes(id));
  const suited =
    open.find(
      ({ level }) => COURSE_LEVELS.indexOf(level) >= COURSE_LEVELS.indexOf(standing.goal),
    ) ?? open[0];
  return whereLeftOff(open, standing) ?? (suited && { kind: 'suggestion', course: suited });
}
