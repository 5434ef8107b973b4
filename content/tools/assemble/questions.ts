import type { Question } from '@datacairn/core/content';
import { range } from 'd3-array';
import { randomStream } from '../../data/simulation/random';
import { isMultiSelect } from '../source/question';
import type { QuestionSource } from '../source/types';
import type { Render } from './render';

export type ArrangeOptions = (question: QuestionSource) => QuestionSource['options'];

/**
 * Shuffles the options of a pool of questions, the same way in every build, so that the keys of
 * its single-choice questions fill every position equally often and follow no pattern.
 */
export function dealOptions(pool: QuestionSource[], poolName: string): ArrangeOptions {
  const random = randomStream(0, poolName);
  const singles = pool.filter((question) => !isMultiSelect(question));
  const seats = random.shuffled(range(singles.length));
  const arranged = new Map(pool.map((question) => [question, random.shuffled(question.options)]));
  return (question) => {
    const options = arranged.get(question) ?? question.options;
    const seat = seats[singles.indexOf(question)];
    if (seat === undefined) return options;
    const distractors = options.filter((option) => !option.correct);
    return distractors.toSpliced(
      seat % options.length,
      0,
      ...options.filter((option) => option.correct),
    );
  };
}

export function assembleQuestion(
  question: QuestionSource,
  arrange: ArrangeOptions,
  render: Render,
): Omit<Question, 'id' | 'lesson_id'> {
  const options = arrange(question);
  return {
    kind: isMultiSelect(question) ? 'multi' : 'single',
    prompt: render(question.prompt),
    options: options.map(render),
    correct: options.flatMap((option, index) => (option.correct ? index : [])),
    explanation: render(question.explanation),
  };
}
