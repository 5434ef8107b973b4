import { profileSchema, profileUpdateSchema } from '@datacairn/core/api';
import type { Services } from '../services';
import { noContent, replies, type Api } from './routing';

export function profileRoutes(api: Api, { profiles }: Services): void {
  api.get('/me', {
    schema: { summary: 'Read the profile', response: replies(profileSchema) },
    handler: ({ learner }) => profiles.get(learner.id),
  });

  api.put('/me', {
    schema: {
      summary: 'Change name, goal or language',
      body: profileUpdateSchema,
      response: replies(profileSchema),
    },
    handler: ({ learner, body }) => profiles.update(learner.id, body),
  });

  api.delete('/me', {
    schema: { summary: 'Delete the account', response: noContent },
    handler: async ({ learner }, reply) => {
      await profiles.delete(learner.id);
      return reply.status(204).send();
    },
  });
}
