import type { EmailVerify, Session } from '@datacairn/core/api';
import { Client } from '@datacairn/server/test/client';
import { expect, test } from 'vitest';
import { stackForTests } from './test/stack';

const { server, visitor } = await stackForTests();

async function tap(learner: string) {
  const issued = await server.app.inject({
    method: 'POST',
    url: '/dev/test-login',
    payload: { learner },
  });
  return (await visitor.post<Session>('/auth/email/verify', issued.json<EmailVerify>())).body;
}

test.each([
  ['free', 'Fiona Frei', 'none'],
  ['pro', 'Paolo Prota', 'yearly'],
])(
  'the %s test login is always the same learner, however often it is used',
  async (learner, name, plan) => {
    const { token, profile } = await tap(learner);
    expect(profile.display_name).toBe(name);
    expect((await new Client(server.app, token).get('/entitlement')).body).toMatchObject({ plan });
    for (let again = 0; again < 6; again++) expect((await tap(learner)).profile).toEqual(profile);
  },
);
