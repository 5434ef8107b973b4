import { z } from 'zod';

import { DEFAULT_FLOAT_TOL } from './limits';
import { resultTableSchema } from './table';

/** What the solution returns, and the rules by which an answer is held against it. */
export const expectedSchema = resultTableSchema.extend({
  twin: resultTableSchema.optional(),
  orderMatters: z.boolean(),
  floatTol: z.number().nonnegative().default(DEFAULT_FLOAT_TOL),
  /** What each known wrong answer returns, in the order of the lab's diagnoses. */
  mistakes: z.array(resultTableSchema).optional(),
});
export type Expected = z.infer<typeof expectedSchema>;

export type CompareRules = Pick<Expected, 'orderMatters' | 'floatTol'>;
