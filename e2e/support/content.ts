import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { BuiltCourse, Lesson } from '@datacairn/core/content';

export const CONTENT_FOLDER = join(import.meta.dirname, '../../content/dist');

export const courses: BuiltCourse[] = JSON.parse(
  readFileSync(join(CONTENT_FOLDER, 'catalogue.json'), 'utf8'),
);
export const freeCourse = courses[0];

export function coursePath(course = freeCourse) {
  return `/courses/${course.slug}`;
}

/** `step` is "lab-2" or "quiz". */
export function lessonPath(lesson: Lesson, step?: string) {
  const course = courses.find(({ lessons }) => lessons.includes(lesson));
  return [coursePath(course), 'lessons', lesson.slug, step].filter(Boolean).join('/');
}
