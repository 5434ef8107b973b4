import type { Lesson, WorkedExample } from '@datacairn/core/content';
import type { CourseSource, ExampleSource, LessonSource } from '../source/types';
import { tableText } from '../table-text';
import { chartOf } from './chart';
import { permanentId, tableOf, type Assembly } from './context';
import { collectFigures, type Figures } from './figures';
import { assembleLab, solveLab } from './lab';
import { createRender } from './render';

/** Up to this course, readers may never have written code, so no starter greets them with an error. */
const LAST_COURSE_WITH_RUNNING_STARTERS = 3;
const MAX_EXAMPLE_ROWS = { table: 15, chart: 400 };

function assembleExample(example: ExampleSource, assembly: Assembly): WorkedExample | undefined {
  const { code } = example;
  const { report } = assembly;
  const result = tableOf(code, 'This example', assembly);
  if (!result) return undefined;

  const maxRows = MAX_EXAMPLE_ROWS[example.chart ? 'chart' : 'table'];
  if (result.rows.length === 0 || result.rows.length > maxRows) {
    report.fault(code.at, `This example returns ${result.rows.length} rows; show 1 to ${maxRows}.`);
  }
  report.add('detail', code.at, `Example\n${tableText(result)}`);
  const chart = chartOf(example, result, code.at, report);
  return { language: code.language, code: code.text, show_code: !example.hidden, result, chart };
}

/** A lesson's text, examples and labs, and the figures that its questions may use too. */
export function assembleLesson(
  course: CourseSource,
  source: LessonSource,
  metrics: Figures,
  assembly: Assembly,
): { lesson: Omit<Lesson, 'quiz'>; figures: Figures } {
  const figures = collectFigures(source.figures, metrics, assembly);
  const examples = source.examples.flatMap((example) => {
    const assembled = assembleExample(example, assembly);
    if (example.name) figures.tables.set(example.name, assembled?.result);
    return assembled ?? [];
  });
  const solvedLabs = source.labs.items.flatMap((lab) => {
    if (course.order <= LAST_COURSE_WITH_RUNNING_STARTERS)
      tableOf(lab.starter, 'The starter', assembly);
    const solved = solveLab(lab, assembly);
    figures.tables.set(`lab${lab.number}`, solved?.data);
    return solved ? { lab, solved } : [];
  });

  const render = createRender(figures, assembly);
  const lesson = {
    id: permanentId(course.slug, source.slug),
    slug: source.slug,
    order: course.lessons.indexOf(source) + 1,
    title: render(source.title),
    dataset: source.dataset,
    body_md: render(source.body),
    examples,
    labs: solvedLabs.map(({ lab, solved }, index) => ({
      id: permanentId(course.slug, source.slug, 'lab', lab.number),
      order: index + 1,
      ...assembleLab(lab, solved, render, assembly),
    })),
  };
  return { lesson, figures };
}
