import { hash } from 'node:crypto';
import type { BuiltCourse, BuiltDataset, Lab, Lesson, Question } from '@datacairn/core/content';
import { range } from 'es-toolkit';
import { v5 } from 'uuid';
import type { BuiltContent } from '../publishing/built-content';

export const LESSON_COUNT = 5;

export function idOf(path: string): string {
  return v5(path, v5.URL);
}

/** Its right options start with "Right", so that a test can answer a shuffled exam. */
function question(path: string, lessonPath: string, index: number): Question {
  const correct = index % 5 === 0 ? [0, 2] : [index % 4];
  return {
    id: idOf(path),
    lesson_id: idOf(lessonPath),
    kind: correct.length > 1 ? 'multi' : 'single',
    prompt: { en: `Question ${path}` },
    options: range(4).map((option) => ({
      en: `${correct.includes(option) ? 'Right' : 'Wrong'} ${option}`,
    })),
    correct,
    explanation: { en: `Because of ${path}` },
  };
}

export function sampleLab(lessonPath: string, number: number): Lab {
  const result = { columns: ['total', 'day'], rows: [[{ num: '12.50' }, { date: '2025-03-30' }]] };
  return {
    id: idOf(`${lessonPath}/lab/${number}`),
    number,
    order: number,
    language: 'sql',
    prompt: { en: 'Total the orders.' },
    starter_code: 'SELECT',
    solution: 'SELECT 12.50',
    solution_hash: 'hash',
    hints: [{ en: 'Add them up.' }],
    mistakes: [{ code: 'SELECT 1', diagnosis: { en: 'That is a count.' }, result }],
    expected: { ...result, order_matters: false, float_tol: 1e-6 },
    expected_twin: result,
    ...(number === 1 && { chart: { kind: 'bar', x: 'day', y: ['total'] } }),
  };
}

export function sampleLesson(course: string, order: number, dataset = 'shop'): Lesson {
  const path = `${course}/${order}`;
  return {
    id: idOf(path),
    slug: `lesson-${order}`,
    order,
    title: { en: `Lesson ${order}` },
    dataset,
    body_md: { en: 'Text', de: 'Text auf Deutsch' },
    examples: [],
    labs: [1, 2, 3].map((number) => sampleLab(path, number)),
    quiz: range(5).map((index) => question(`${path}/quiz/${index}`, path, index)),
  };
}

function course(slug: string, order: number, dataset?: string): BuiltCourse {
  return {
    id: idOf(slug),
    slug,
    order,
    area: 'foundations',
    level: 'beginner',
    is_free: slug === 'free',
    title: { en: `The ${slug} course`, de: `Kurs ${order}` },
    summary: { en: 'Summary' },
    outcomes: [{ en: 'Outcome' }],
    exam_question_count: 20,
    pass_mark: 80,
    lessons: range(dataset ? LESSON_COUNT : 0).map((index) =>
      sampleLesson(slug, index + 1, dataset),
    ),
    exam: range(dataset ? 40 : 0).map((index) =>
      question(`${slug}/exam/${index}`, `${slug}/${Math.floor(index / 8) + 1}`, index),
    ),
  };
}

/** Three courses, `free`, `pro` and `empty`, on two datasets, `shop` and `growth`. */
export function sampleContent(version = 1): BuiltContent {
  const files = new Map<string, Buffer>();

  function file(text: string): { sha256: string; bytes: number } {
    const sha256 = hash('sha256', text);
    files.set(sha256, Buffer.from(text));
    return { sha256, bytes: text.length };
  }

  function dataset(name: string): BuiltDataset {
    const table = { name: 'orders', description: 'Orders', row_count: 1, columns: [], preview: [] };
    const [data, twin] = [file(`${name} ${version}`), file(`${name} ${version} twin`)];
    return { name, version, description: name, tables: [{ ...table, data, twin }] };
  }

  return {
    courses: [course('free', 1, 'shop'), course('pro', 2, 'growth'), course('empty', 3)],
    datasets: [dataset('shop'), dataset('growth')],
    playground: { shop: [{ title: { en: 'How many?' }, language: 'sql', code: 'FROM orders' }] },
    readParquet: (sha256) => Promise.resolve(files.get(sha256) ?? Buffer.alloc(0)),
  };
}

/** The sample, with its free course changed. */
export function withFreeCourse(
  change: (course: BuiltCourse) => Partial<BuiltCourse>,
): BuiltContent {
  const content = sampleContent();
  const courses = content.courses.map((each) =>
    each.is_free ? { ...each, ...change(each) } : each,
  );
  return { ...content, courses };
}
