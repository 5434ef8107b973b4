import { z } from 'zod';

export const MAX_CODE_LENGTH = 20_000;
const MAX_LABS_PER_LESSON = 100;
const MAX_LAB_NUMBER = 10_000;

/** NUL and unpaired surrogates, which PostgreSQL cannot store. */
const UNSTORABLE = /[\0\ud800-\udfff]/gu;

export const storableTextSchema = z
  .string()
  .overwrite((text) => text.replace(UNSTORABLE, '\ufffd'));
export const codeSchema = storableTextSchema.max(
  MAX_CODE_LENGTH,
  `Code is limited to ${MAX_CODE_LENGTH} characters`,
);
export const idSchema = z.guid().toLowerCase();
export const timeSchema = z.iso.datetime({ offset: true });

const labNumbersSchema = z.array(z.int().min(0).max(MAX_LAB_NUMBER));
const scoreSchema = z.int().min(0).max(100);
const codeByStepSchema = z.record(idSchema, codeSchema);

export const LESSON_STATUSES = ['not_started', 'in_progress', 'done'] as const;
export type LessonStatus = (typeof LESSON_STATUSES)[number];

/** One change to a lesson, as a device reports it. */
export const progressItemSchema = z.object({
  lesson_id: idSchema,
  labs_passed: labNumbersSchema.max(MAX_LABS_PER_LESSON).default([]),
  last_code: codeByStepSchema.default({}),
  quiz_best: scoreSchema.nullable().default(null),
  updated_at: timeSchema,
});
export type ProgressItem = z.infer<typeof progressItemSchema>;

/** All that is known of a learner's work on one lesson. */
export const lessonProgressSchema = z.object({
  lesson_id: idSchema,
  status: z.enum(LESSON_STATUSES),
  labs_passed: labNumbersSchema,
  last_code: codeByStepSchema,
  code_updated_at: z.record(idSchema, timeSchema),
  quiz_best: scoreSchema,
  updated_at: timeSchema,
});
export type LessonProgress = z.infer<typeof lessonProgressSchema>;

export type ProgressByLesson = Readonly<Record<string, LessonProgress>>;

/** How far a learner is with a lesson, without the code. */
export type LessonMarks = Pick<LessonProgress, 'status' | 'labs_passed' | 'quiz_best'>;
export type MarksByLesson = Readonly<Record<string, LessonMarks>>;
