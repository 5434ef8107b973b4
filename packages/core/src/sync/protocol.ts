import { z } from 'zod';
import {
  lessonProgressSchema,
  MAX_CODE_LENGTH,
  progressItemSchema,
  timeSchema,
  type ProgressItem,
} from '../progress';
import { activitySchema, type Activity } from './activity';
import { snippetSchema, type Snippet } from './snippet';

export const MAX_BATCH_ITEMS = 100;
export const MAX_REQUEST_BYTES = 1_000_000;

const listSchema = z.enum(['items', 'activity', 'snippets']);
export type PushList = z.infer<typeof listSchema>;

/** The body of PUT /progress. `readPush` checks each entry alone, so a bad one blocks no other. */
export const pushRequestSchema = z
  .object({
    items: z.array(z.unknown()),
    activity: z.array(z.unknown()).default([]),
    snippets: z.array(z.unknown()).default([]),
  })
  .refine(
    (body) => body.items.length + body.activity.length + body.snippets.length <= MAX_BATCH_ITEMS,
    `A batch is limited to ${MAX_BATCH_ITEMS} items`,
  );
export type PushRequest = z.infer<typeof pushRequestSchema>;

/** An entry that the server will never accept, so the device stops sending it. */
const rejectionSchema = z.object({
  list: listSchema,
  index: z.int(),
  code: z.string(),
  message: z.string(),
});
export type Rejection = z.infer<typeof rejectionSchema>;

export const changesSchema = z.object({
  items: z.array(lessonProgressSchema),
  activity: z.array(activitySchema),
  snippets: z.array(snippetSchema),
});
export type Changes = z.infer<typeof changesSchema>;

/** Holds the stored form of everything that was accepted, whether it changed or not. */
export const pushReplySchema = changesSchema.extend({
  rejected: z.array(rejectionSchema),
  server_now: timeSchema,
});
export type PushReply = z.infer<typeof pushReplySchema>;

/** The reply to GET /progress?since=. With `more`, the device asks again at once. */
export const pullReplySchema = changesSchema.extend({
  cursor: z.string(),
  more: z.boolean(),
  server_now: timeSchema,
});
export type PullReply = z.infer<typeof pullReplySchema>;

export interface Indexed<T> {
  index: number;
  value: T;
}

export interface CheckedPush {
  items: Indexed<ProgressItem>[];
  activity: Indexed<Activity>[];
  snippets: Indexed<Snippet>[];
  rejected: Rejection[];
}

export function readPush(request: PushRequest): CheckedPush {
  const rejected: Rejection[] = [];

  function check<T>(list: PushList, schema: z.ZodType<T>): Indexed<T>[] {
    return request[list].flatMap((entry, index) => {
      const result = schema.safeParse(entry);
      if (result.success) return [{ index, value: result.data }];
      const tooLong = result.error.issues.some(
        (issue) => issue.code === 'too_big' && issue.maximum === MAX_CODE_LENGTH,
      );
      const code = tooLong ? 'code_too_long' : 'invalid';
      rejected.push({ list, index, code, message: result.error.issues[0]?.message ?? code });
      return [];
    });
  }

  return {
    items: check('items', progressItemSchema),
    activity: check('activity', activitySchema),
    snippets: check('snippets', snippetSchema),
    rejected,
  };
}
