import type { ExamAnswers } from '@datacairn/core/api';
import type { Question } from '@datacairn/core/content';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  timestamp,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { profiles } from './accounts';
import { withTimezone } from './columns';
import { courses } from './content';

export type PaperQuestion = Omit<Question, 'explanation'>;

const earnedInCourse = {
  id: uuid().primaryKey().defaultRandom(),
  user_id: uuid()
    .notNull()
    .references(() => profiles.id),
  course_id: uuid()
    .notNull()
    .references(() => courses.id),
};

export const examAttempts = pgTable(
  'exam_attempts',
  {
    ...earnedInCourse,
    /** With the pass mark, a copy, so that republishing does not disturb the attempt. */
    questions: jsonb().$type<PaperQuestion[]>().notNull(),
    pass_mark: integer().notNull(),
    answers: jsonb().$type<ExamAnswers>().notNull().default({}),
    started_at: timestamp(withTimezone).notNull(),
    ends_at: timestamp(withTimezone).notNull(),
    /** The deadline, for an attempt that ran out. */
    submitted_at: timestamp(withTimezone),
    score: integer(),
    passed: boolean(),
    revisit_lesson_ids: uuid().array().notNull().default([]),
  },
  (t) => [
    index().on(t.user_id, t.course_id, t.started_at),
    uniqueIndex('exam_attempts_one_open_or_passed')
      .on(t.user_id, t.course_id)
      .where(sql`${t.passed} is not false`),
    check('exam_attempts_score_range', sql`${t.score} between 0 and 100`),
    check(
      'exam_attempts_scored_whole',
      sql`num_nulls(${t.submitted_at}, ${t.score}, ${t.passed}) in (0, 3)`,
    ),
  ],
);

export const certificates = pgTable(
  'certificates',
  {
    ...earnedInCourse,
    code: text().notNull().unique(),
    /** Empty once erased, and for a learner who has yet to give a name. */
    issued_name: text().notNull(),
    issued_at: timestamp(withTimezone).notNull(),
    revoked: boolean().notNull().default(false),
  },
  (t) => [
    unique().on(t.user_id, t.course_id),
    check('certificates_code_format', sql`${t.code} ~ '^[0-9A-HJKMNP-TV-Z]{10}$'`),
  ],
);
