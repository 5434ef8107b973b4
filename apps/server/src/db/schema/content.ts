import { labLanguageSchema } from '@datacairn/core/check';
import {
  COURSE_AREAS,
  COURSE_LEVELS,
  QUESTION_KINDS,
  type DatasetTable,
  type Lab,
  type PlaygroundExample,
  type WorkedExample,
} from '@datacairn/core/content';
import type { LocalisedText } from '@datacairn/core/locale';
import { relations, sql } from 'drizzle-orm';
import {
  boolean,
  check,
  customType,
  foreignKey,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const courseArea = pgEnum('course_area', COURSE_AREAS);
export const courseLevel = pgEnum('course_level', COURSE_LEVELS);
export const labLanguage = pgEnum('lab_language', labLanguageSchema.enum);
export const questionKind = pgEnum('question_kind', QUESTION_KINDS);

export const parquetFiles = pgTable('parquet_files', {
  sha256: text().primaryKey(),
  bytes: bytea().notNull(),
});

/** One row a version. Earlier versions stay, for the courses that devices have cached. */
export const datasets = pgTable(
  'datasets',
  {
    id: uuid().notNull(),
    version: integer().notNull(),
    name: text().notNull(),
    /** Its place among the published datasets; null for a version that has been replaced. */
    order: integer(),
    description: text().notNull(),
    is_free: boolean().notNull(),
    tables: jsonb().$type<DatasetTable[]>().notNull(),
    examples: jsonb().$type<PlaygroundExample[]>().notNull(),
  },
  (t) => [primaryKey({ columns: [t.id, t.version] })],
);

export const courses = pgTable(
  'courses',
  {
    id: uuid().primaryKey(),
    slug: text().notNull().unique(),
    order: integer().notNull(),
    area: courseArea().notNull(),
    level: courseLevel().notNull(),
    is_free: boolean().notNull(),
    title: jsonb().$type<LocalisedText>().notNull(),
    summary: jsonb().$type<LocalisedText>().notNull(),
    outcomes: jsonb().$type<LocalisedText[]>().notNull(),
    exam_question_count: integer().notNull(),
    pass_mark: integer().notNull(),
    content_version: text().notNull(),
    /** No longer published, but kept for the progress and certificates that point to it. */
    retired: boolean().notNull().default(false),
  },
  (t) => [
    check('courses_order_positive', sql`${t.order} > 0`),
    check('courses_exam_not_empty', sql`${t.exam_question_count} > 0`),
    check('courses_pass_mark_range', sql`${t.pass_mark} between 0 and 100`),
  ],
);

export const lessons = pgTable(
  'lessons',
  {
    id: uuid().primaryKey(),
    course_id: uuid()
      .notNull()
      .references(() => courses.id),
    slug: text().notNull(),
    order: integer().notNull(),
    title: jsonb().$type<LocalisedText>().notNull(),
    body_md: jsonb().$type<LocalisedText>().notNull(),
    examples: jsonb().$type<WorkedExample[]>().notNull(),
    dataset_id: uuid().notNull(),
    dataset_version: integer().notNull(),
    retired: boolean().notNull().default(false),
  },
  (t) => [
    index().on(t.course_id),
    foreignKey({
      columns: [t.dataset_id, t.dataset_version],
      foreignColumns: [datasets.id, datasets.version],
    }),
  ],
);

export const labSteps = pgTable(
  'lab_steps',
  {
    id: uuid().primaryKey(),
    lesson_id: uuid()
      .notNull()
      .references(() => lessons.id),
    number: integer().notNull(),
    order: integer().notNull(),
    language: labLanguage().notNull(),
    prompt: jsonb().$type<LocalisedText>().notNull(),
    starter_code: text().notNull(),
    solution: text().notNull(),
    solution_hash: text().notNull(),
    hints: jsonb().$type<Lab['hints']>().notNull(),
    mistakes: jsonb().$type<Lab['mistakes']>().notNull(),
    expected: jsonb().$type<Lab['expected']>().notNull(),
    expected_twin: jsonb().$type<Lab['expected_twin']>().notNull(),
    chart: jsonb().$type<Lab['chart']>(),
    finding: jsonb().$type<LocalisedText>(),
  },
  (t) => [unique().on(t.lesson_id, t.number)],
);

export const quizQuestions = pgTable(
  'quiz_questions',
  {
    id: uuid().primaryKey(),
    course_id: uuid()
      .notNull()
      .references(() => courses.id),
    lesson_id: uuid()
      .notNull()
      .references(() => lessons.id),
    is_exam: boolean().notNull(),
    order: integer().notNull(),
    kind: questionKind().notNull(),
    prompt: jsonb().$type<LocalisedText>().notNull(),
    options: jsonb().$type<LocalisedText[]>().notNull(),
    correct: integer().array().notNull(),
    explanation: jsonb().$type<LocalisedText>().notNull(),
  },
  (t) => [
    index().on(t.course_id),
    index().on(t.lesson_id),
    check(
      'quiz_questions_key_in_range',
      sql`cardinality(${t.correct}) > 0 and 0 <= all(${t.correct}) and jsonb_array_length(${t.options}) > all(${t.correct})`,
    ),
  ],
);

export const courseRelations = relations(courses, ({ many }) => ({ lessons: many(lessons) }));

export const lessonRelations = relations(lessons, ({ one, many }) => ({
  course: one(courses, { fields: [lessons.course_id], references: [courses.id] }),
  dataset: one(datasets, {
    fields: [lessons.dataset_id, lessons.dataset_version],
    references: [datasets.id, datasets.version],
  }),
  labs: many(labSteps),
  questions: many(quizQuestions),
}));

export const labStepRelations = relations(labSteps, ({ one }) => ({
  lesson: one(lessons, { fields: [labSteps.lesson_id], references: [lessons.id] }),
}));

export const quizQuestionRelations = relations(quizQuestions, ({ one }) => ({
  lesson: one(lessons, { fields: [quizQuestions.lesson_id], references: [lessons.id] }),
}));
