import {
  EXAMPLE_FENCE,
  type BuiltCourse,
  type BuiltDataset,
  type Lesson,
  type Question,
  type WorkedExample,
} from '@datacairn/core/content';
import { schemaText, tableText } from '../table-text';

const EXAMPLE = new RegExp(`^\`\`\`${EXAMPLE_FENCE}\\n(\\d+)\\n\`\`\`$`, 'gm');

export function letterOf(optionIndex: number): string {
  return 'ABCD'.charAt(optionIndex);
}

/** A lesson's two sets of questions, under the keys that an answers file uses. */
export function questionSets(
  course: BuiltCourse,
  lesson: Lesson,
): { pool: 'quiz' | 'exam'; key: string; questions: Question[] }[] {
  const exam = course.exam.filter((question) => question.lesson_id === lesson.id);
  return [
    { pool: 'quiz', key: `${lesson.order}.quiz`, questions: lesson.quiz },
    { pool: 'exam', key: `${lesson.order}.exam`, questions: exam },
  ];
}

export function labKey(lesson: Lesson, labNumber: number): string {
  return `${lesson.order}.lab${labNumber}`;
}

function fenced(language: string, code: string): string {
  return `\`\`\`${language}\n${code}\n\`\`\``;
}

function exampleText({ language, code, show_code, result, chart }: WorkedExample): string {
  const shown = fenced(chart ? `${chart.kind}-chart` : 'result', tableText(result));
  return show_code ? `${fenced(language, code)}\n${shown}` : shown;
}

function questionText({ prompt, options }: Question, index: number): string {
  return [
    `${index + 1}. ${prompt.en}`,
    ...options.map((option, place) => `${letterOf(place)}) ${option.en}`),
  ].join('\n');
}

function lessonParts(course: BuiltCourse, lesson: Lesson): string[] {
  const examples = lesson.examples.map(exampleText);
  return [
    `# Lesson ${lesson.order}: ${lesson.title.en} (${lesson.slug}, on ${lesson.dataset})`,
    lesson.body_md.en.replace(EXAMPLE, (fence, index: string) => examples[Number(index)] ?? fence),
    ...lesson.labs.map(
      (lab) =>
        `## @${labKey(lesson, lab.number)}\n${lab.prompt.en}\n${fenced(lab.language, lab.starter_code)}`,
    ),
    ...questionSets(course, lesson).flatMap(({ key, questions }) => [
      `## @${key}`,
      ...questions.map(questionText),
    ]),
  ];
}

/** All that a learner sees before answering: no hint, solution, finding, key or explanation. */
export function learnerText(course: BuiltCourse, datasets: BuiltDataset[]): string {
  const used = datasets.filter(({ name }) =>
    course.lessons.some((lesson) => lesson.dataset === name),
  );
  const tables = new Map(
    used.flatMap((dataset) => dataset.tables).map((table) => [table.name, table]),
  );
  return [
    `# ${course.title.en}`,
    schemaText([...tables.values()]),
    ...course.lessons.flatMap((lesson) => lessonParts(course, lesson)),
  ].join('\n\n');
}
