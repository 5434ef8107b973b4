import { expect, it } from 'vitest';
import { Report } from '../report';
import { checkQuestions } from './questions';

const at = { file: 'quiz.md', line: 1 };

function faultsOfPool(key: string) {
  const questions = Array.from({ length: 10 }, (_, number) => ({
    number,
    at,
    prompt: { text: `w${number} x${number} y${number} z${number}`, at },
    options: [key, 'red', 'blue', 'green'].map((text) => ({ text, at, correct: text === key })),
    explanation: { text: 'because '.repeat(20), at },
  }));
  const report = new Report();
  checkQuestions(questions, at, report);
  return report.list('fault').map(({ message }) => message.split(';')[0]);
}

it('wants a share of multi-select questions, and of code to read', () => {
  expect(faultsOfPool('pink')).toEqual([
    '0 of 10 questions are multi-select',
    '0 of 10 questions show a fence or a table',
  ]);
});

it('finds keys that a guesser could pick by their length', () => {
  expect(faultsOfPool('purple')).toContain('The key is the longest option in 10 of 10 questions');
  expect(faultsOfPool('no')).toContain('The key is the shortest option in 10 of 10 questions');
});
