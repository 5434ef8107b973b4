import type { ExamAnswers } from '../api';
import { isAnswerRight } from '../quiz';

export interface KeyedQuestion {
  id: string;
  lesson_id: string;
  correct: number[];
}

export interface ExamScore {
  /** 0–100, rounded down so that a fail never shows the pass mark. */
  score: number;
  passed: boolean;
  /** The lessons with a wrong or missing answer, weakest first. */
  revisitLessonIds: string[];
}

export function scoreExam(
  questions: readonly KeyedQuestion[],
  answers: ExamAnswers,
  passMark: number,
): ExamScore {
  const missed = questions.filter(({ id, correct }) => !isAnswerRight(correct, answers[id] ?? []));
  const misses = new Map<string, number>();
  for (const { lesson_id } of missed) misses.set(lesson_id, (misses.get(lesson_id) ?? 0) + 1);
  const score = Math.floor((100 * (questions.length - missed.length)) / questions.length);
  return {
    score,
    passed: score >= passMark,
    revisitLessonIds: [...misses].sort(([, a], [, b]) => b - a).map(([lessonId]) => lessonId),
  };
}
