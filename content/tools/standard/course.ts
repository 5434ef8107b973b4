import { sum } from 'd3-array';
import type { Report } from '../report';
import type { CourseSource } from '../source/types';
import { checkLesson } from './lesson';
import { checkQuestions } from './questions';

const MIN_LESSONS = 5;
const EXAM_POOL_SIZE = 40;

function checkExamPool({ lessons, at }: CourseSource, report: Report): void {
  const counts = lessons.map(({ exam }) => exam.written);
  if (sum(counts) !== EXAM_POOL_SIZE || Math.max(...counts) - Math.min(...counts) > 1) {
    report.fault(
      at,
      `Spread ${EXAM_POOL_SIZE} exam questions evenly over the lessons, not ${counts.join(' + ')}.`,
    );
  }
}

/** Holds a course to all of the writing standard that needs no engine. */
export function checkCourse(course: CourseSource, report: Report): void {
  const { lessons, at } = course;
  if (lessons.length === 0) return;
  if (lessons.length < MIN_LESSONS)
    report.fault(
      at,
      `The course is unfinished: it has ${lessons.length} of at least ${MIN_LESSONS} lessons.`,
    );
  else checkExamPool(course, report);

  for (const lesson of lessons) checkLesson(lesson, report);
  checkQuestions(
    [...lessons.flatMap(({ quiz }) => quiz.items), ...lessons.flatMap(({ exam }) => exam.items)],
    at,
    report,
  );
}
