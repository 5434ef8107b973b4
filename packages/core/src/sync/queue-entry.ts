import { z } from 'zod';
import { laterTime, progressItemSchema, unionOfLabs } from '../progress';
import { activitySchema } from './activity';
import { snippetSchema } from './snippet';

export const QUEUE_ENTRY_VERSION = 1;

export const changeSchema = z.discriminatedUnion('list', [
  z.object({
    list: z.literal('items'),
    value: progressItemSchema,
    /** The lesson's labs, from which the device derives the status until the server has. */
    labNumbers: z.array(z.int()),
  }),
  z.object({ list: z.literal('activity'), value: activitySchema }),
  z.object({ list: z.literal('snippets'), value: snippetSchema }),
]);
/** One piece of work, with the list of PUT /progress in which it travels. */
export type Change = z.infer<typeof changeSchema>;

/** Entries never change once written, so two tabs need no lock to share them. */
export const queueEntrySchema = z.object({
  version: z.literal(QUEUE_ENTRY_VERSION),
  id: z.string(),
  change: changeSchema,
});
export type QueueEntry = z.infer<typeof queueEntrySchema>;

/** Changes with one subject fold into one entry: a step's code, a lesson's marks, a snippet. */
export function subjectOf(change: Change): string {
  return change.list === 'items'
    ? [change.list, change.value.lesson_id, ...Object.keys(change.value.last_code)].join('/')
    : [change.list, change.value.id].join('/');
}

/** `later` was stamped on top of `earlier`, so its text wins; marks add up. */
export function foldChanges(earlier: Change, later: Change): Change {
  if (earlier.list !== 'items' || later.list !== 'items') return later;
  const value = {
    ...later.value,
    labs_passed: unionOfLabs(earlier.value.labs_passed, later.value.labs_passed),
    quiz_best: Math.max(earlier.value.quiz_best ?? 0, later.value.quiz_best ?? 0),
    updated_at: laterTime(earlier.value.updated_at, later.value.updated_at),
  };
  return { ...later, value };
}
