import { z } from 'zod';
import { LOCALES } from '../locale';
import { MAX_NAME_LENGTH, nameProblem, normaliseName } from '../names';
import { idSchema, timeSchema } from '../progress';

export const GOALS = ['beginner', 'intermediate', 'advanced'] as const;

export const displayNameSchema = z
  .string()
  .overwrite(normaliseName)
  .refine(
    (name) => nameProblem(name) === null,
    `must be 1 to ${MAX_NAME_LENGTH} characters, without control characters`,
  );

/** GET /me. Name and goal are null until Onboarding has saved them. */
export const profileSchema = z.object({
  id: idSchema,
  email: z.string(),
  display_name: z.string().nullable(),
  goal: z.enum(GOALS).nullable(),
  locale: z.enum(LOCALES),
  created_at: timeSchema,
});

/** PUT /me → Profile. DELETE /me → 204, or `subscription_renews`. */
export const profileUpdateSchema = z
  .object({ display_name: displayNameSchema, goal: z.enum(GOALS), locale: z.enum(LOCALES) })
  .partial();

export type Goal = (typeof GOALS)[number];
export type Profile = z.infer<typeof profileSchema>;
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;
