import {
  emailRequestSchema,
  emailVerifySchema,
  googleSignInSchema,
  sessionSchema,
} from '@datacairn/core/api';
import type { Services } from '../services';
import { limitByIp, PUBLIC } from './guards';
import { noContent, replies, type Api } from './routing';

export function authRoutes(
  api: Api,
  { emailSignIn, googleSignIn, rateLimits, sessions }: Services,
): void {
  api.post('/auth/email/request', {
    schema: {
      ...PUBLIC,
      summary: 'Mail a sign-in code',
      body: emailRequestSchema,
      response: noContent,
    },
    preHandler: limitByIp(rateLimits, 'codesFromIp'),
    handler: async ({ body }, reply) => {
      await emailSignIn.sendCode(body);
      return reply.status(204).send();
    },
  });

  api.post('/auth/email/verify', {
    schema: {
      ...PUBLIC,
      summary: 'Sign in with a mailed code',
      body: emailVerifySchema,
      response: replies(sessionSchema),
    },
    preHandler: limitByIp(rateLimits, 'signInsFromIp'),
    handler: ({ body }) => emailSignIn.signIn(body),
  });

  api.post('/auth/google', {
    schema: {
      ...PUBLIC,
      summary: 'Sign in with a Google ID token',
      body: googleSignInSchema,
      response: replies(sessionSchema),
    },
    preHandler: limitByIp(rateLimits, 'signInsFromIp'),
    handler: ({ body }) => googleSignIn.signIn(body),
  });

  api.post('/auth/logout', {
    schema: { summary: 'End this session', response: noContent },
    handler: async ({ learner }, reply) => {
      await sessions.close(learner);
      return reply.status(204).send();
    },
  });
}
