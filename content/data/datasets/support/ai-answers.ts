import { cross, sort } from 'd3-array';
import { randomStream, type Random } from '../../simulation/random';
import type { World } from '../../simulation/world';
import { defineTable } from '../../table';
import { redrawUntil } from '../planting';
import { questionsOf, type Attempt, type Mistake, type Question } from './ai-questions';

const ATTEMPTS = [1, 2, 3];

const MODELS = [
  { name: 'ibex-large', wrongShare: 0.18, tokens: 620 },
  { name: 'marmot-mini', wrongShare: 0.32, tokens: 240 },
];

const MISTAKE_WEIGHTS: Record<Mistake, number> = {
  noStatusFilter: 50,
  wrongMeasure: 15,
  fanOut: 14,
  noYearFilter: 9,
  madeUpColumn: 12,
};

interface Answer extends Attempt {
  questionId: number;
  question: Question;
  model: string;
  attempt: number;
  tokens: number;
}

/** Labs accept answers within 0.5% of the truth, so a mistake must miss by clearly more. */
function drawMistake({ wrong, truth }: Question, random: Random): Attempt {
  return redrawUntil(
    () => wrong[random.choose(MISTAKE_WEIGHTS)],
    ({ answer }) => answer === null || Math.abs(answer / truth - 1) > 0.007,
  );
}

function answersOf(world: World): Answer[] {
  const random = randomStream(world.seed, 'ai-answers');
  // A hard question is hard for both models, which is why pairing narrows their comparison.
  const questions = questionsOf(world).map((question, i) => ({
    questionId: i + 1,
    question,
    difficulty: random.normal(0, 1),
  }));

  return MODELS.flatMap((model) => {
    const riskiestFirst = sort(
      cross(questions, ATTEMPTS, (asked, attempt) => ({
        ...asked,
        attempt,
        risk: random.normal(asked.difficulty, 0.8),
      })),
      ({ risk }) => -risk,
    );
    const wrongCount = riskiestFirst.length * (model.wrongShare + random.uniform(-0.02, 0.02));
    return riskiestFirst.map(({ questionId, question, difficulty, attempt }, rank) => ({
      questionId,
      question,
      model: model.name,
      attempt,
      ...(rank < wrongCount ? drawMistake(question, random) : question.right),
      tokens: Math.round(random.logNormal(model.tokens * (1 + difficulty / 10), 0.2)),
    }));
  });
}

export const aiAnswers = defineTable({
  name: 'ai_answers',
  description: 'One row per business question, fictional AI model and attempt to answer it in SQL.',
  rows: answersOf,
  columns: {
    question_id: ['integer', 'Identifies the question, 1 to 100.', (row) => row.questionId],
    question: ['text', 'What the model was asked.', (row) => row.question.text],
    model: ['text', 'ibex-large or marmot-mini.', (row) => row.model],
    attempt: ['integer', '1 to 3; each attempt started afresh.', (row) => row.attempt],
    sql_text: ['text', 'The query that the model wrote.', (row) => row.sql],
    answer: ['double', 'What that query returned; NULL if it failed.', (row) => row.answer],
    truth: ['double', 'The right answer, from delivered orders.', (row) => row.question.truth],
    tokens: ['integer', 'Tokens used, a measure of cost.', (row) => row.tokens],
  },
  sortKey: ['question_id', 'model', 'attempt'],
});
