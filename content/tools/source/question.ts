import type { Report } from '../report';
import { joinBlocks, type Section } from './markdown';
import type { QuestionSource } from './types';

const OPTION = /^- \[([ xX])\] (.+)$/;
const OPTION_COUNT = 4;

export function readQuestion(
  { number, at, blocks }: Section,
  report: Report,
): QuestionSource | undefined {
  const [list, quote] = blocks.slice(-2);
  if (blocks.length < 3 || list?.type !== 'bullet_list' || quote?.type !== 'blockquote') {
    return report.fault(at, 'A question is a prompt, a list of options and a "> " explanation.');
  }

  const options: QuestionSource['options'] = [];
  for (const [index, line] of list.text.split('\n').entries()) {
    const place = { file: at.file, line: list.at.line + index };
    const [, mark, text] = OPTION.exec(line) ?? [];
    if (text) options.push({ text, at: place, correct: mark !== ' ' });
    else if (line)
      return report.fault(place, 'An option is one line: "- [ ] wrong" or "- [x] right".');
  }

  const strayKey = options.slice(OPTION_COUNT).find((option) => option.correct);
  const keyCount = options.filter((option) => option.correct).length;
  if (strayKey)
    return report.fault(
      strayKey.at,
      `This key is out of range: a question has ${OPTION_COUNT} options.`,
    );
  if (
    options.length !== OPTION_COUNT ||
    new Set(options.map(({ text }) => text)).size !== OPTION_COUNT
  ) {
    return report.fault(list.at, `A question has ${OPTION_COUNT} different options.`);
  }
  if (keyCount === 0 || keyCount === OPTION_COUNT) {
    return report.fault(list.at, 'Mark one, two or three options with [x].');
  }

  const explanation = { text: quote.text.replace(/^>[^\S\n]?/gm, ''), at: quote.at };
  return { number, at, prompt: joinBlocks(blocks.slice(0, -2), at), options, explanation };
}

export function isMultiSelect(question: QuestionSource): boolean {
  return question.options.filter((option) => option.correct).length > 1;
}
