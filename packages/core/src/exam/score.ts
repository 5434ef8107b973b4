import { scoreAnswers, type Answers } from '../quiz';

export interface ExamScore {
  score: number;
  passed: boolean;
  /** The lessons with a wrong or missing answer, weakest first. */
  revisit_lesson_ids: string[];
}

export function scoreExam(
  questions: readonly { id: string; lesson_id: string; correct: number[] }[],
  answers: Answers,
  passMark: number,
): ExamScore {
  const { score, missed } = scoreAnswers(questions, answers);
  const misses = new Map<string, number>();
  for (const { lesson_id } of missed) misses.set(lesson_id, (misses.get(lesson_id) ?? 0) + 1);
  return {
    score,
    passed: score >= passMark,
    revisit_lesson_ids: [...misses].sort(([, a], [, b]) => b - a).map(([lessonId]) => lessonId),
  };
}
