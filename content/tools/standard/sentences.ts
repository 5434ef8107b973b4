import { formatPlace, type Level, type Place, type Report } from '../report';
import { placeIn } from '../source/files';
import { replaceParts, wordsOf } from '../source/prose';
import type { CourseSource, Prose } from '../source/types';

/** Shorter sentences coincide by chance. */
const MIN_WORDS = 7;

interface Sentence {
  words: string;
  at: Place;
}

/** Prompts are left out: they should word the same requirement the same way. */
function teachingTexts(course: CourseSource): Prose[] {
  return course.lessons.flatMap(({ body, labs, quiz, exam }) => [
    body,
    ...labs.items.flatMap((lab) => [
      ...lab.hints,
      ...lab.mistakes.map(({ diagnosis }) => diagnosis),
      ...(lab.finding ? [lab.finding] : []),
    ]),
    ...[...quiz.items, ...exam.items].map(({ explanation }) => explanation),
  ]);
}

function sentencesOf({ text: written, at }: Prose): Sentence[] {
  const text = replaceParts(written, (part, kind) =>
    kind === 'fence' ? part.replace(/./g, '') : part,
  );
  return [...text.matchAll(/\S.*?(?:[.?!](?=\s)|$)/gm)].flatMap((match) => {
    const words = wordsOf(match[0]);
    return words.length < MIN_WORDS
      ? []
      : { words: words.join(' '), at: placeIn({ text, at }, match.index) };
  });
}

/**
 * Reports every sentence that `courses` use twice. One shared with `others`, which may still be
 * drafts, is only a notice.
 */
export function checkRepeatedSentences(
  courses: CourseSource[],
  others: CourseSource[],
  report: Report,
): void {
  const seen = new Map<string, { at: Place; level: Level }>();
  for (const { words, at } of others.flatMap(teachingTexts).flatMap(sentencesOf)) {
    seen.set(words, { at, level: 'notice' });
  }
  for (const { words, at } of courses.flatMap(teachingTexts).flatMap(sentencesOf)) {
    const first = seen.get(words);
    if (first)
      report.add(
        first.level,
        at,
        `This sentence also stands at ${formatPlace(first.at)}: "${words}"`,
      );
    seen.set(words, { at, level: 'fault' });
  }
}
