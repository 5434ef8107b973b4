import { z } from 'zod';
import { labLanguageSchema, resultTableSchema, type Expected } from '../check';
import { chartSpecSchema } from './chart';
import { localisedTextSchema } from './text';

/** A known wrong answer. Its diagnosis shows when a learner's result equals its result. */
const mistakeSchema = z.object({
  code: z.string(),
  diagnosis: localisedTextSchema,
  result: resultTableSchema,
});

/** Prompt, hints, diagnoses and finding are Markdown. */
export const labSchema = z.object({
  id: z.uuid(),
  /** What `labs_passed` holds. It stays with the lab when `order` changes. */
  number: z.int().positive(),
  order: z.int().positive(),
  language: labLanguageSchema,
  prompt: localisedTextSchema,
  starter_code: z.string(),
  solution: z.string(),
  solution_hash: z.string(),
  hints: z.array(localisedTextSchema),
  mistakes: z.array(mistakeSchema),
  expected: resultTableSchema.extend({
    order_matters: z.boolean(),
    float_tol: z.number().nonnegative(),
  }),
  expected_twin: resultTableSchema,
  chart: chartSpecSchema.optional(),
  /** What the result means for the business; shown once the lab is correct. */
  finding: localisedTextSchema.optional(),
});

export type Lab = z.infer<typeof labSchema>;

/** All that Check needs to judge an answer to this lab. */
export function expectedOf(lab: Pick<Lab, 'expected' | 'expected_twin' | 'mistakes'>): Expected {
  return {
    columns: lab.expected.columns,
    rows: lab.expected.rows,
    orderMatters: lab.expected.order_matters,
    floatTol: lab.expected.float_tol,
    twin: lab.expected_twin,
    mistakes: lab.mistakes.map((mistake) => mistake.result),
  };
}
