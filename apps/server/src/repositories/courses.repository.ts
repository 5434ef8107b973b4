import type { CatalogueCourse, Course } from '@datacairn/core/api';
import { and, eq, type SQL } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit';
import type { Executor } from '../db/database';
import { courses, labSteps, lessons, quizQuestions, type PaperQuestion } from '../db/schema';

export type CourseOutline = Pick<Course, 'id' | 'is_free' | 'exam_question_count' | 'pass_mark'> & {
  lessons: { id: string }[];
};

const publishedLessons = { where: eq(lessons.retired, false), orderBy: lessons.order };

function isPublished(id: string): SQL | undefined {
  return and(eq(courses.id, id), eq(courses.retired, false));
}

export function listCourses(
  db: Executor,
): Promise<Omit<CatalogueCourse, 'lesson_count' | 'locked'>[]> {
  return db.query.courses.findMany({
    columns: { retired: false },
    where: eq(courses.retired, false),
    orderBy: courses.order,
    with: { lessons: { ...publishedLessons, columns: { id: true, slug: true, title: true } } },
  });
}

export function findCourseOutline(db: Executor, id: string): Promise<CourseOutline | undefined> {
  return db.query.courses.findFirst({
    columns: { id: true, is_free: true, exam_question_count: true, pass_mark: true },
    where: isPublished(id),
    with: {
      lessons: { ...publishedLessons, columns: { id: true } },
    },
  });
}

/** One statement reads it all, so a course is never half of one publication and half of another. */
export async function findCourse(db: Executor, id: string): Promise<Course | undefined> {
  const course = await db.query.courses.findFirst({
    columns: { retired: false },
    where: isPublished(id),
    with: {
      lessons: {
        ...publishedLessons,
        columns: { course_id: false, dataset_version: false, retired: false },
        with: {
          dataset: { columns: { id: true, name: true, version: true } },
          labs: { columns: { lesson_id: false }, orderBy: labSteps.order },
          questions: {
            columns: { course_id: false, is_exam: false, order: false },
            where: eq(quizQuestions.is_exam, false),
            orderBy: quizQuestions.order,
          },
        },
      },
    },
  });
  if (!course) return undefined;
  return {
    ...course,
    datasets: uniqBy(course.lessons, (lesson) => lesson.dataset_id).map(({ dataset }) => dataset),
    lessons: course.lessons.map(({ dataset, labs, questions, ...lesson }) => ({
      ...lesson,
      dataset: dataset.name,
      labs: labs.map((lab) => ({
        ...lab,
        chart: lab.chart ?? undefined,
        finding: lab.finding ?? undefined,
      })),
      quiz: questions,
    })),
  };
}

export function listExamPool(db: Executor, courseId: string): Promise<PaperQuestion[]> {
  return db.query.quizQuestions.findMany({
    columns: { course_id: false, is_exam: false, order: false, explanation: false },
    where: and(eq(quizQuestions.course_id, courseId), eq(quizQuestions.is_exam, true)),
  });
}
