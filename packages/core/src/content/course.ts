import { z } from 'zod';
import { labLanguageSchema, resultTableSchema } from '../check';
import { chartSpecSchema } from './chart';
import { labSchema } from './lab';
import { localisedTextSchema } from './text';

export const COURSE_AREAS = [
  'foundations',
  'sql',
  'python',
  'bigdata',
  'business',
  'capstone',
] as const;
export const COURSE_LEVELS = ['beginner', 'intermediate', 'advanced', 'expert'] as const;
export const QUESTION_KINDS = ['single', 'multi'] as const;

/** In `body_md`, a fence with this info string holds an index into the lesson's `examples`. */
export const EXAMPLE_FENCE = 'example';

/** Prompt, options and explanation are Markdown. `correct` counts the options from 0. */
export const questionSchema = z.object({
  id: z.uuid(),
  /** The lesson that teaches it, for exam questions too. */
  lesson_id: z.uuid(),
  kind: z.enum(QUESTION_KINDS),
  prompt: localisedTextSchema,
  options: z.array(localisedTextSchema).min(2),
  correct: z.array(z.int().nonnegative()).min(1),
  explanation: localisedTextSchema,
});

export const workedExampleSchema = z.object({
  language: labLanguageSchema,
  code: z.string(),
  /** False for a table or chart that stands in the text without the code behind it. */
  show_code: z.boolean(),
  result: resultTableSchema,
  chart: chartSpecSchema.optional(),
});

export const lessonSchema = z.object({
  id: z.uuid(),
  slug: z.string(),
  order: z.int().positive(),
  title: localisedTextSchema,
  /** The dataset's name. */
  dataset: z.string(),
  body_md: localisedTextSchema,
  examples: z.array(workedExampleSchema),
  labs: z.array(labSchema),
  quiz: z.array(questionSchema),
});

export const builtCourseSchema = z.object({
  id: z.uuid(),
  slug: z.string(),
  order: z.int().positive(),
  area: z.enum(COURSE_AREAS),
  level: z.enum(COURSE_LEVELS),
  is_free: z.boolean(),
  title: localisedTextSchema,
  summary: localisedTextSchema,
  /** What a learner can do afterwards, as plain text. */
  outcomes: z.array(localisedTextSchema),
  /** How many questions one attempt draws from `exam`. */
  exam_question_count: z.int().positive(),
  pass_mark: z.int().min(0).max(100),
  lessons: z.array(lessonSchema),
  exam: z.array(questionSchema),
});

/** `content/dist/catalogue.json` */
export const builtCatalogueSchema = z.array(builtCourseSchema);

export type CourseArea = (typeof COURSE_AREAS)[number];
export type CourseLevel = (typeof COURSE_LEVELS)[number];
export type Question = z.infer<typeof questionSchema>;
export type WorkedExample = z.infer<typeof workedExampleSchema>;
export type Lesson = z.infer<typeof lessonSchema>;
export type BuiltCourse = z.infer<typeof builtCourseSchema>;
