import { pullReplySchema, pushReplySchema, pushRequestSchema } from '@datacairn/core/sync';
import { z } from 'zod';
import type { Services } from '../services';
import { replies, type Api } from './routing';

const cursorSchema = z.string().regex(/^\d{0,15}$/, 'must be a cursor from an earlier reply');

export function progressRoutes(api: Api, { progress }: Services): void {
  api.put('/progress', {
    schema: {
      summary: 'Merge a batch of progress, activity and snippets',
      body: pushRequestSchema,
      response: replies(pushReplySchema),
    },
    handler: ({ learner, body }) => progress.push(learner, body),
  });

  api.get('/progress', {
    schema: {
      summary: 'Read what changed since a cursor, or everything',
      querystring: z.object({ since: cursorSchema.default('0') }),
      response: replies(pullReplySchema),
    },
    handler: ({ learner, query }) => progress.pull(learner, Number(query.since)),
  });
}
