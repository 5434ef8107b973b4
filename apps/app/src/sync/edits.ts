import { stampEdit, type ProgressItem } from '@datacairn/core/progress';
import type { Activity, Change, Help, ReviewOutcome, Snippet } from '@datacairn/core/sync';
import { formatISO } from 'date-fns/formatISO';
import type { Work } from './work';

export interface LabRef {
  id: string;
  number: number;
}

export interface LessonRef {
  id: string;
  labs: readonly LabRef[];
}

export interface QuizResult {
  /** From 0 to 100. */
  score: number;
  /** The ids of the questions answered wrongly. */
  missed: string[];
}

export interface EditContext {
  work: Work;
  now: number;
  newId: () => string;
}

/** Something that a learner did, as the changes that record it. */
export type Edit = (context: EditContext) => Change[];

/** The date in the device's own time zone. */
export function localDay(time: number): string {
  return formatISO(time, { representation: 'date' });
}

function itemChange(lesson: LessonRef, updated_at: string, fields: Partial<ProgressItem>): Change {
  const empty = { lesson_id: lesson.id, labs_passed: [], last_code: {}, quiz_best: 0 };
  const labNumbers = lesson.labs.map((lab) => lab.number);
  return { list: 'items', value: { ...empty, ...fields, updated_at }, labNumbers };
}

function logLine(
  lessonId: string,
  { now, newId }: EditContext,
): Pick<Activity, 'id' | 'at' | 'day' | 'lesson_id'> {
  return { id: newId(), at: stampEdit(now), day: localDay(now), lesson_id: lessonId };
}

export function lessonVisited(lesson: LessonRef): Edit {
  return ({ now }) => [itemChange(lesson, stampEdit(now), {})];
}

export function codeTyped(lesson: LessonRef, labId: string, code: string): Edit {
  return ({ work, now }) => {
    const saved = work.lessons[lesson.id];
    if (saved?.last_code[labId] === code) return [];
    const stamp = stampEdit(now, saved?.code_updated_at[labId]);
    return [itemChange(lesson, stamp, { last_code: { [labId]: code } })];
  };
}

export function labPassed(lesson: LessonRef, lab: LabRef, help: Help): Edit {
  return (context) => [
    itemChange(lesson, stampEdit(context.now), { labs_passed: [lab.number] }),
    {
      list: 'activity',
      value: { ...logLine(lesson.id, context), kind: 'lab', lab_id: lab.id, help },
    },
  ];
}

export function quizTaken(lesson: LessonRef, { score, missed }: QuizResult): Edit {
  return (context) => [
    itemChange(lesson, stampEdit(context.now), { quiz_best: score }),
    { list: 'activity', value: { ...logLine(lesson.id, context), kind: 'quiz', missed } },
  ];
}

export function cardReviewed(card: { id: string; lessonId: string }, outcome: ReviewOutcome): Edit {
  return (context) => [
    {
      list: 'activity',
      value: { ...logLine(card.lessonId, context), kind: 'review', card_id: card.id, outcome },
    },
  ];
}

export function snippetSaved(snippet: Omit<Snippet, 'updated_at'>): Edit {
  return ({ work, now }) => {
    const updated_at = stampEdit(now, work.snippets[snippet.id]?.updated_at);
    return [{ list: 'snippets', value: { ...snippet, updated_at } }];
  };
}

export function snippetDeleted(id: string): Edit {
  return (context) => {
    const snippet = context.work.snippets[id];
    return snippet ? snippetSaved({ ...snippet, name: '', code: '', deleted: true })(context) : [];
  };
}
