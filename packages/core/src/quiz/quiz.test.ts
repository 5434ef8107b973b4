import { expect, test } from 'vitest';

import { countAnswered, isAnswerRight, scoreAnswers } from '.';

test.each([
  [[2, 0], true],
  [[0], false],
  [[0, 0], false],
  [[0, 1, 2], false],
  [[], false],
])('keys 0 and 2 answered with %j is %s', (chosen, isRight) => {
  expect(isAnswerRight([0, 2], chosen)).toBe(isRight);
});

test('an open question counts as missed, and the score rounds down', () => {
  const questions = ['a', 'b', 'c'].map((id) => ({ id, correct: [1] }));
  const answers = { a: [1], b: [1], c: [] };
  expect(scoreAnswers(questions, answers)).toEqual({ score: 66, missed: [questions[2]] });
  expect(countAnswered(questions, answers)).toBe(2);
});
