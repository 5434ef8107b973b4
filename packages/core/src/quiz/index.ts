/** The chosen option indexes, by question id. */
export type Answers = Record<string, number[]>;

interface KeyedQuestion {
  id: string;
  correct: readonly number[];
}

/** All or nothing: every right option, and no other. */
export function isAnswerRight(correct: readonly number[], chosen: readonly number[]): boolean {
  const picked = new Set(chosen);
  return picked.size === correct.length && correct.every((index) => picked.has(index));
}

/** The score runs from 0 to 100 and rounds down, so that rounding never passes anyone. */
export function scoreAnswers<Question extends KeyedQuestion>(
  questions: readonly Question[],
  answers: Answers,
): { score: number; missed: Question[] } {
  const missed = questions.filter(({ id, correct }) => !isAnswerRight(correct, answers[id] ?? []));
  const right = questions.length - missed.length;
  return { score: right === 0 ? 0 : Math.floor((100 * right) / questions.length), missed };
}

export function isAnswered({ id }: { id: string }, answers: Answers): boolean {
  return (answers[id] ?? []).length > 0;
}

export function countAnswered(questions: readonly { id: string }[], answers: Answers): number {
  return questions.filter((question) => isAnswered(question, answers)).length;
}
