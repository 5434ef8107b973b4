import type {
  ContentSource,
  LabSource,
  LessonSource,
  Prose,
  QuestionSource,
} from '../source/types';

type Entry = [key: string, english: Prose];

/** The English strings that one translation file covers, by key. */
export interface Unit {
  /** The file's path inside a language's folder, without `.md`. */
  name: string;
  strings: Map<string, Prose>;
  lesson?: LessonSource;
}

function counted(prefix: string, texts: Prose[]): Entry[] {
  return texts.map((prose, index) => [`${prefix}${index + 1}`, prose]);
}

function labEntries({ number, prompt, hints, mistakes, finding }: LabSource): Entry[] {
  const key = `lab${number}`;
  const entries: Entry[] = [
    [key, prompt],
    ...counted(`${key}.hint`, hints),
    ...counted(
      `${key}.wrong`,
      mistakes.map(({ diagnosis }) => diagnosis),
    ),
  ];
  return finding ? [...entries, [`${key}.finding`, finding]] : entries;
}

function questionEntries(
  pool: string,
  { number, prompt, options, explanation }: QuestionSource,
): Entry[] {
  const key = `${pool}${number}`;
  return [[key, prompt], ...counted(`${key}.`, options), [`${key}.why`, explanation]];
}

function lessonEntries(lesson: LessonSource): Entry[] {
  return [
    ['body', lesson.body],
    ...lesson.labs.items.flatMap(labEntries),
    ...lesson.quiz.items.flatMap((question) => questionEntries('quiz', question)),
    ...lesson.exam.items.flatMap((question) => questionEntries('exam', question)),
  ];
}

export function unitsOf({ courses, playground }: ContentSource): Unit[] {
  const titles = courses.flatMap(({ slug, title, lessons }): Entry[] => [
    [slug, title],
    ...lessons.map((lesson): Entry => [`${slug}.${lesson.slug}`, lesson.title]),
  ]);
  const summaries = courses.flatMap(({ slug, summary, outcomes }): Entry[] => [
    [slug, summary],
    ...counted(`${slug}.`, outcomes),
  ]);
  return [
    { name: 'titles', strings: new Map(titles) },
    { name: 'summaries', strings: new Map(summaries) },
    {
      name: 'playground',
      strings: new Map(
        counted(
          'example',
          playground.map(({ title }) => title),
        ),
      ),
    },
    ...courses.flatMap(({ slug, lessons }) =>
      lessons.map((lesson) => ({
        name: `${slug}/${lesson.slug}`,
        strings: new Map(lessonEntries(lesson)),
        lesson,
      })),
    ),
  ];
}
