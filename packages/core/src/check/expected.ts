import { z } from 'zod';

import { DEFAULT_FLOAT_TOL } from './limits';
import { resultTableSchema } from './table';

/** What the solution returns, and the rules by which an answer is held against it. */
export const expectedSchema = resultTableSchema.extend({
  orderMatters: z.boolean(),
  floatTol: z.number().nonnegative().default(DEFAULT_FLOAT_TOL),
  /** What the solution returns on the twin. */
  twin: resultTableSchema.optional(),
  /** What each known wrong answer returns, in the order of the lab's diagnoses. */
  mistakes: z.array(resultTableSchema).optional(),
});
export type Expected = z.infer<typeof expectedSchema>;
