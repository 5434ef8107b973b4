import { checkAnswer, verdictText } from '@datacairn/core/check';
import {
  expectedOf,
  type BuiltCourse,
  type BuiltDataset,
  type Lab,
  type Question,
} from '@datacairn/core/content';
import type { Dataset, LabEngine } from '@datacairn/lab';
import { withEngine } from '../engine';
import { english } from '../english';
import { labKey, letterOf, questionSets } from './learner-text';

export interface Mark {
  pool: 'labs' | 'quiz' | 'exam';
  key: string;
  /** Absent when the answer is right. */
  miss?: string;
}

const UNANSWERED = 'No answer.';

async function labMiss(
  lab: Lab,
  code: string | undefined,
  dataset: Dataset,
  engine: LabEngine,
): Promise<string | undefined> {
  if (!code) return UNANSWERED;
  const { language } = lab;
  const { verdict, mistakeIndex = -1 } = await checkAnswer(expectedOf(lab), (variant) =>
    engine.run({ language, dataset, code, variant }),
  );
  if (verdict.kind === 'correct') return undefined;
  return [verdictText(verdict, language, english), lab.mistakes[mistakeIndex]?.diagnosis.en]
    .join(' ')
    .trim();
}

function questionMiss(
  { correct, explanation }: Question,
  letters: string | undefined,
): string | undefined {
  if (!letters) return UNANSWERED;
  const given = [...letters.toUpperCase()].sort().join('');
  const key = correct.map(letterOf).join('');
  return given === key ? undefined : `Answered ${given}, but the key is ${key}. ${explanation.en}`;
}

/** Runs each lab answer through Check and scores each question. */
export function markAnswers(
  course: BuiltCourse,
  datasets: BuiltDataset[],
  answers: ReadonlyMap<string, { text: string }>,
): Promise<Mark[]> {
  return withEngine(async (engine) => {
    const marks: Mark[] = [];
    for (const lesson of course.lessons) {
      const dataset = datasets.find(({ name }) => name === lesson.dataset) ?? { tables: [] };
      for (const lab of lesson.labs) {
        const key = labKey(lesson, lab.number);
        marks.push({
          pool: 'labs',
          key,
          miss: await labMiss(lab, answers.get(key)?.text, dataset, engine),
        });
      }
      for (const { pool, key, questions } of questionSets(course, lesson)) {
        const given = answers.get(key)?.text.split(/\s+/) ?? [];
        marks.push(
          ...questions.map((question, index) => ({
            pool,
            key: `${key} ${index + 1}`,
            miss: questionMiss(question, given[index]),
          })),
        );
      }
    }
    return marks;
  });
}
