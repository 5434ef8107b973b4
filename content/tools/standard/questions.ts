import { formatPlace, type Place, type Report } from '../report';
import { wordsOf } from '../source/prose';
import { isMultiSelect } from '../source/question';
import type { QuestionSource } from '../source/types';
import { checkLength } from './lesson';

const SAYS_MULTI_SELECT = /\b(select|choose) (all that apply|two|three)\b/i;
const SHOWS_CODE_OR_RESULT = /^(```|\|)/m;

const MULTI_SELECT_SHARE = { min: 0.15, max: 0.25 };
const MIN_READING_SHARE = 0.3;
const MAX_KEY_SHARE = { longest: 0.3, shortest: 0.4 };
/** A key stands out when it is longer than every distractor by both of these. */
const STANDOUT = { factor: 1.5, characters: 15 };
/** Two questions repeat each other when this share of their word pairs is common to both. */
const MAX_OVERLAP = 0.6;

interface Key {
  at: Place;
  length: number;
  distractors: number[];
}

function keyOf({ options }: QuestionSource): Key[] {
  const distractors = options.filter(({ correct }) => !correct).map(({ text }) => text.length);
  return options
    .filter(({ correct }) => correct)
    .map(({ at, text }) => ({ at, length: text.length, distractors }));
}

function checkKeyLengths(singles: QuestionSource[], at: Place, report: Report): void {
  const keys = singles.flatMap(keyOf);
  for (const key of keys) {
    const longest = Math.max(...key.distractors);
    if (key.length > Math.max(longest * STANDOUT.factor, longest + STANDOUT.characters)) {
      report.fault(key.at, 'Its length gives this key away.');
    }
  }

  const margins = {
    longest: (key: Key): number => key.length - Math.max(...key.distractors),
    shortest: (key: Key): number => Math.min(...key.distractors) - key.length,
  };
  for (const extreme of ['longest', 'shortest'] as const) {
    const margin = margins[extreme];
    const telling = keys.filter((key) => margin(key) > 0).sort((a, b) => margin(a) - margin(b));
    const allowed = Math.floor(keys.length * MAX_KEY_SHARE[extreme]);
    if (telling.length <= allowed) continue;
    const closest = telling
      .slice(0, telling.length - allowed)
      .map((key) => `${formatPlace(key.at)} by ${margin(key)} characters`);
    const summary = `The key is the ${extreme} option in ${telling.length} of ${keys.length} questions; at most ${allowed} may be. The easiest to mend:`;
    report.fault(at, [summary, ...closest].join('\n'));
  }
}

function wordPairs({ prompt, options }: QuestionSource): Set<string> {
  const words = wordsOf(
    [prompt, ...options.filter(({ correct }) => correct)].map(({ text }) => text).join(' '),
  );
  return new Set(words.slice(1).map((word, index) => `${words[index]} ${word}`));
}

function overlap(a: Set<string>, b: Set<string>): number {
  const common = [...a].filter((pair) => b.has(pair)).length;
  return common / (a.size + b.size - common);
}

function checkRepeats(questions: QuestionSource[], report: Report): void {
  const seen: { at: Place; pairs: Set<string> }[] = [];
  for (const question of questions) {
    const pairs = wordPairs(question);
    const earlier = seen.find((other) => overlap(pairs, other.pairs) > MAX_OVERLAP);
    if (earlier)
      report.fault(question.at, `This question repeats the one at ${formatPlace(earlier.at)}.`);
    seen.push({ at: question.at, pairs });
  }
}

function checkMix(questions: QuestionSource[], at: Place, report: Report): void {
  const total = questions.length;
  const multi = questions.filter(isMultiSelect).length;
  const [min, max] = [
    Math.round(total * MULTI_SELECT_SHARE.min),
    Math.round(total * MULTI_SELECT_SHARE.max),
  ];
  if (multi < min || multi > max)
    report.fault(at, `${multi} of ${total} questions are multi-select; make it ${min} to ${max}.`);

  const reading = questions.filter(({ prompt }) => SHOWS_CODE_OR_RESULT.test(prompt.text)).length;
  const needed = Math.round(total * MIN_READING_SHARE);
  if (reading < needed)
    report.fault(
      at,
      `${reading} of ${total} questions show a fence or a table; at least ${needed} must.`,
    );
}

/** Holds a course's questions, quizzes first, to the writing standard. */
export function checkQuestions(questions: QuestionSource[], at: Place, report: Report): void {
  for (const question of questions) {
    checkLength(question.explanation, 'The explanation', [15, 110], report);
    if (isMultiSelect(question) !== SAYS_MULTI_SELECT.test(question.prompt.text)) {
      report.fault(
        question.at,
        'Say "Select all that apply." when, and only when, several options are right.',
      );
    }
    for (const { text, at: place } of [...question.options, question.explanation]) {
      if (/\b(all|none) of the above\b|\b(first|second|third|fourth|last) option\b/i.test(text)) {
        report.fault(place, 'Options are shuffled, so do not refer to their positions.');
      }
    }
  }
  checkKeyLengths(
    questions.filter((question) => !isMultiSelect(question)),
    at,
    report,
  );
  checkRepeats(questions, report);
  checkMix(questions, at, report);
}
