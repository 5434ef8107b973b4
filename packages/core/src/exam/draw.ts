/** Returns the items in a new random order. */
export type Shuffle = <Item>(items: readonly Item[]) => Item[];

export interface PoolQuestion {
  lesson_id: string;
  options: unknown[];
  correct: number[];
}

function shuffleOptions<Question extends PoolQuestion>(
  question: Question,
  shuffle: Shuffle,
): Question {
  const shown = shuffle([...question.options.entries()]);
  return {
    ...question,
    options: shown.map(([, option]) => option),
    correct: shown.flatMap(([written], place) => (question.correct.includes(written) ? place : [])),
  };
}

/**
 * Draws one exam paper: as evenly over the lessons as the pool allows, in random order, and with
 * each question's options shuffled and its key moved to match.
 */
export function drawExam<Question extends PoolQuestion>(
  pool: readonly Question[],
  count: number,
  shuffle: Shuffle,
): Question[] {
  // Dealt like cards: every lesson's first question goes in before any lesson's second.
  const dealt = new Map<string, number>();
  const drawn = shuffle(pool)
    .map((question) => {
      const round = dealt.get(question.lesson_id) ?? 0;
      dealt.set(question.lesson_id, round + 1);
      return { question, round };
    })
    .sort((a, b) => a.round - b.round)
    .slice(0, count);
  return shuffle(drawn).map(({ question }) => shuffleOptions(question, shuffle));
}
