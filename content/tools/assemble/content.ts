import type { BuiltCourse, PlaygroundExamples, Question } from '@datacairn/core/content';
import type { ContentSource, CourseSource, LessonSource, PlaygroundSource } from '../source/types';
import { tableText } from '../table-text';
import { chartOf } from './chart';
import { permanentId, tableOf, type Assembly } from './context';
import { collectFigures, NO_FIGURES, type Figures } from './figures';
import { assembleLesson } from './lesson';
import { assembleQuestion, dealOptions } from './questions';
import { createRender } from './render';

const EXAM_QUESTION_COUNT = 20;
const EXAM_PASS_MARK = 80;

export interface AssembledContent {
  courses: BuiltCourse[];
  playground: PlaygroundExamples;
  metrics: Figures;
  lessonFigures: Map<LessonSource, Figures>;
}

function assembleCourse(
  course: CourseSource,
  { metrics, lessonFigures }: Pick<AssembledContent, 'metrics' | 'lessonFigures'>,
  assembly: Assembly,
): BuiltCourse {
  const arrange = {
    quiz: dealOptions(
      course.lessons.flatMap(({ quiz }) => quiz.items),
      `${course.slug}/quiz`,
    ),
    exam: dealOptions(
      course.lessons.flatMap(({ exam }) => exam.items),
      `${course.slug}/exam`,
    ),
  };
  const parts = course.lessons.map((source) => {
    const { lesson, figures } = assembleLesson(course, source, metrics, assembly);
    lessonFigures.set(source, figures);
    const questions = (pool: 'quiz' | 'exam'): Question[] =>
      source[pool].items.map((question) => ({
        id: permanentId(course.slug, source.slug, pool, question.number),
        lesson_id: lesson.id,
        ...assembleQuestion(question, arrange[pool], createRender(figures, assembly)),
      }));
    return { lesson: { ...lesson, quiz: questions('quiz') }, exam: questions('exam') };
  });

  const render = createRender(metrics, assembly);
  return {
    id: permanentId(course.slug),
    slug: course.slug,
    order: course.order,
    area: course.area,
    level: course.level,
    is_free: course.free,
    title: render(course.title),
    summary: render(course.summary),
    outcomes: course.outcomes.map(render),
    exam_question_count: EXAM_QUESTION_COUNT,
    pass_mark: EXAM_PASS_MARK,
    lessons: parts.map((part) => part.lesson),
    exam: parts.flatMap((part) => part.exam),
  };
}

function assemblePlayground(sources: PlaygroundSource[], assembly: Assembly): PlaygroundExamples {
  const render = createRender(NO_FIGURES, assembly);
  const examples: PlaygroundExamples = {};
  for (const source of sources) {
    const { code } = source;
    const result = tableOf(code, 'This example', assembly);
    if (!result) continue;
    if (result.rows.length === 0) assembly.report.fault(code.at, 'This example returns no rows.');
    assembly.report.add('detail', code.at, `Example\n${tableText(result)}`);
    const chart = chartOf(source, result, code.at, assembly.report);
    (examples[code.dataset] ??= []).push({
      title: render(source.title),
      language: code.language,
      code: code.text,
      chart,
    });
  }
  return examples;
}

/** Joins what authors wrote with what it returned. The outcome is whole only if no fault is reported. */
export function assembleContent(source: ContentSource, assembly: Assembly): AssembledContent {
  const figures = {
    metrics: collectFigures(source.metrics, NO_FIGURES, assembly),
    lessonFigures: new Map<LessonSource, Figures>(),
  };
  return {
    ...figures,
    courses: source.courses.map((course) => assembleCourse(course, figures, assembly)),
    playground: assemblePlayground(source.playground, assembly),
  };
}
