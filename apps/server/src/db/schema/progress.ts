import { LESSON_STATUSES, type LessonProgress } from '@datacairn/core/progress';
import type { Activity, Snippet } from '@datacairn/core/sync';
import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { profiles } from './accounts';
import { withTimezone } from './columns';
import { lessons } from './content';

export const lessonStatus = pgEnum('lesson_status', LESSON_STATUSES);

const synced = {
  user_id: uuid()
    .notNull()
    .references(() => profiles.id),
  /** The learner's revision at which this row last changed. No two of their rows share one. */
  revision: bigint({ mode: 'number' }).notNull(),
};

// No index on `revision`: a learner has few rows, and each save can then skip the indexes.
export const lessonProgress = pgTable(
  'lesson_progress',
  {
    ...synced,
    lesson_id: uuid()
      .notNull()
      .references(() => lessons.id),
    status: lessonStatus().notNull(),
    labs_passed: integer().array().notNull(),
    last_code: jsonb().$type<LessonProgress['last_code']>().notNull(),
    code_updated_at: jsonb().$type<LessonProgress['code_updated_at']>().notNull(),
    quiz_best: integer().notNull(),
    updated_at: timestamp(withTimezone).notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.user_id, t.lesson_id] }),
    check('lesson_progress_quiz_range', sql`${t.quiz_best} between 0 and 100`),
  ],
);

export const activityLog = pgTable(
  'activity_log',
  { ...synced, id: uuid().notNull(), value: jsonb().$type<Activity>().notNull() },
  (t) => [primaryKey({ columns: [t.user_id, t.id] }), index().on(t.user_id, t.revision)],
);

export const snippets = pgTable(
  'snippets',
  { ...synced, id: uuid().notNull(), value: jsonb().$type<Snippet>().notNull() },
  (t) => [primaryKey({ columns: [t.user_id, t.id] })],
);
