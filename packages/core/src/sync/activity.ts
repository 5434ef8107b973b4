import { z } from 'zod';
import { clampTime, idSchema, timeSchema } from '../progress';

const MAX_QUESTIONS = 100;

const helpSchema = z.enum(['none', 'hint', 'solution']);
/** The most that the learner was shown before passing a lab. */
export type Help = z.infer<typeof helpSchema>;

const common = {
  id: idSchema,
  at: timeSchema,
  /** The date where the learner was, so that travel never moves a day of the streak. */
  day: z.iso.date(),
  lesson_id: idSchema,
};

/** One line of the append-only log. Logs merge by union on `id`. */
export const activitySchema = z.discriminatedUnion('kind', [
  z.object({ ...common, kind: z.literal('lab'), lab_id: idSchema, help: helpSchema }),
  z.object({ ...common, kind: z.literal('quiz'), missed: z.array(idSchema).max(MAX_QUESTIONS) }),
  z.object({
    ...common,
    kind: z.literal('review'),
    /** A quiz question's id or a lab's. */
    card_id: idSchema,
    outcome: z.enum(['right', 'helped', 'wrong']),
  }),
]);
export type Activity = z.infer<typeof activitySchema>;
export type ReviewOutcome = Extract<Activity, { kind: 'review' }>['outcome'];

/** No time zone is further ahead of UTC. */
const FURTHEST_ZONE_MS = 14 * 3_600_000;

/** An activity from the future happened now. */
export function clampActivity(activity: Activity, now: number): Activity {
  const at = clampTime(activity.at, now);
  const latestDay = new Date(now + FURTHEST_ZONE_MS).toISOString().slice(0, 10);
  return { ...activity, at, day: activity.day > latestDay ? at.slice(0, 10) : activity.day };
}
