import { labLanguageSchema } from '@datacairn/core/check';
import { z } from 'zod';

const idSchema = z.union([z.string(), z.number()], 'Invalid input: expected string or number');

const labCaseSchema = z.object({
  id: idSchema,
  language: labLanguageSchema,
  /** SQL that creates and fills the tables. */
  data: z.string(),
  twin: z
    .string()
    .nullish()
    .transform((script) => (script?.trim() ? script : undefined)),
  solution: z.string(),
  orderMatters: z.boolean(),
  floatTol: z.number().nonnegative().nullish(),
  answer: z.string(),
});
export type LabCase = z.infer<typeof labCaseSchema>;

export function parseLabCase(json: unknown): LabCase {
  const parsed = labCaseSchema.safeParse(json);
  if (parsed.success) return parsed.data;
  const faults = parsed.error.issues.map(({ path, message }) => [...path, message].join(': '));
  throw new Error(faults.join('; '));
}

/** Names a case even when the rest of it is faulty. */
export function caseId(json: unknown): LabCase['id'] | null {
  return labCaseSchema.pick({ id: true }).safeParse(json).data?.id ?? null;
}
