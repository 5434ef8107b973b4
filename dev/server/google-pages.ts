import { hash, randomUUID } from 'node:crypto';
import { markup, type Api } from '@datacairn/server';
import { z } from 'zod';
import type { TestGoogle } from './google-provider';
import { sendPage } from './page';

const authorisationRequest = z.object({
  client_id: z.string(),
  redirect_uri: z.url(),
  /** The web asks for the token itself; a phone for a code to exchange, with PKCE. */
  response_type: z.enum(['id_token', 'code']),
  nonce: z.string(),
  state: z.string().default(''),
  code_challenge: z.string().optional(),
});

const ACCOUNT_CHOOSER = markup`<form method="post">
<label for="email">Google account</label>
<input id="email" name="email" type="email" value="datacairn.test.learner@gmail.com" required>
<button>Continue</button>
<button name="cancel" value="true" formnovalidate>Cancel</button>
</form>`;

export function googlePages(dev: Api, google: TestGoogle): void {
  const grants = new Map<string, { idToken: string; challenge?: string }>();

  dev.get('/google/keys', () => google.publicKeys());

  dev.get('/google/authorize', {
    schema: { querystring: authorisationRequest },
    handler: (_request, reply) => sendPage(reply, 'Choose an account', ACCOUNT_CHOOSER),
  });

  dev.post('/google/authorize', {
    schema: {
      querystring: authorisationRequest,
      body: z.object({ email: z.string(), cancel: z.stringbool().default(false) }),
    },
    handler: async ({ query, body }, reply) => {
      const { client_id, redirect_uri, response_type, nonce, state, code_challenge } = query;
      const idToken = await google.idToken({ email: body.email, nonce, aud: client_id });
      const code = randomUUID();
      grants.set(code, { idToken, challenge: code_challenge });

      const answer = new URLSearchParams({ state });
      if (body.cancel) answer.set('error', 'access_denied');
      else answer.set(response_type, response_type === 'code' ? code : idToken);
      return reply.redirect(
        `${redirect_uri}${response_type === 'code' ? '?' : '#'}${answer.toString()}`,
        303,
      );
    },
  });

  dev.post('/google/token', {
    schema: { body: z.object({ code: z.string(), code_verifier: z.string() }) },
    handler: ({ body }, reply) => {
      const grant = grants.get(body.code);
      grants.delete(body.code);
      if (grant?.challenge !== hash('sha256', body.code_verifier, 'base64url')) {
        return reply.status(400).send({ error: 'invalid_grant' });
      }
      return { id_token: grant.idToken, access_token: randomUUID(), token_type: 'Bearer' };
    },
  });
}
