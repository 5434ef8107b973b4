import { z } from 'zod';

import { DEFAULT_FLOAT_TOL } from './limits';
import { resultTableSchema } from './table';

/** What a piece of code returns on the lab's data, and on its twin. */
const knownResultSchema = resultTableSchema.extend({ twin: resultTableSchema.optional() });

/** What the solution returns, and the rules by which an answer is held against it. */
export const expectedSchema = knownResultSchema.extend({
  orderMatters: z.boolean(),
  floatTol: z.number().nonnegative().default(DEFAULT_FLOAT_TOL),
  /** What each known wrong answer returns, in the order of the lab's diagnoses. */
  mistakes: z.array(knownResultSchema).optional(),
});
export type Expected = z.infer<typeof expectedSchema>;

export type CompareRules = Pick<Expected, 'orderMatters' | 'floatTol'>;
