import type { Session } from '@datacairn/core/api';
import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { SESSION_IDLE_DAYS } from '../services/session.service';
import { dumpRows, runSql } from '../test/database';
import { newAddress, openTestServer, serverForTests } from '../test/test-server';

const server = await serverForTests();
const { visitor, clock } = server;

const request = (email: string, locale?: string) =>
  visitor.post('/auth/email/request', { email, locale });
const verify = (email: string, code: string) =>
  visitor.post<Session>('/auth/email/verify', { email, code });
const wrong = (code: string, by = 1) => String((Number(code) + by) % 1e6).padStart(6, '0');

async function sentCode() {
  const email = newAddress();
  return { email, code: await server.requestCode(email) };
}

describe('an e-mail code', () => {
  test('creates an account in the language of the request, and works once', async () => {
    const email = newAddress();
    expect((await request(email, 'de')).status).toBe(204);
    const code = /^\d{6}$/m.exec(server.mails.at(-1)?.text ?? '')?.[0] ?? '';

    const { body } = await verify(email, code);
    expect(body.profile).toMatchObject({ email, locale: 'de', display_name: null, goal: null });
    expect(await verify(email, code)).toMatchObject({ status: 401, code: 'invalid_code' });
  });

  test('is read as people type it', async () => {
    const { id } = await server.signIn("o'neil+work@example.test");
    await request("  O'Neil+Work@Example.TEST\u200F ");
    const code = /\d{6}/.exec(server.mails.at(-1)?.text ?? '')?.[0] ?? '';
    const typed = code.replace(/\d/g, (digit) => `${'٠١٢٣٤٥٦٧٨٩'.charAt(Number(digit))} `);
    expect((await verify("O'NEIL+WORK@example.test ", typed)).body.profile.id).toBe(id);
  });

  test.each([
    '',
    'ada',
    'ada@example',
    'a@example.test,b@example.test',
    'a@example.test\r\nBcc: b@example.test',
  ])('is not sent to %j', async (email) => {
    expect(await request(email)).toMatchObject({ status: 400, code: 'invalid_email' });
  });

  test('ends after 10 minutes', async () => {
    const [early, late] = [await sentCode(), await sentCode()];
    clock.advance({ minutes: 9, seconds: 59 });
    expect((await verify(early.email, early.code)).status).toBe(200);
    clock.advance({ seconds: 1 });
    expect((await verify(late.email, late.code)).code).toBe('invalid_code');
  });

  test.each([
    [4, 200],
    [5, 401],
  ])('after %i racing wrong tries answers %i', async (tries, status) => {
    const { email, code } = await sentCode();
    await Promise.all(range(tries).map((index) => verify(email, wrong(code, index + 1))));
    expect((await verify(email, code)).status).toBe(status);
  });

  test('signs in only one of ten racing right tries', async () => {
    const { email, code } = await sentCode();
    const replies = await Promise.all(range(10).map(() => verify(email, code)));
    expect(replies.filter(({ status }) => status === 200)).toHaveLength(1);
  });

  test('does not work for another address, and the reply does not tell which are known', async () => {
    const known = await server.signIn();
    const { code } = await sentCode();
    const [forKnown, forUnknown] = [
      await verify(known.email, code),
      await verify(newAddress(), code),
    ];
    expect(forKnown.code).toBe('invalid_code');
    expect(forUnknown.body).toEqual(forKnown.body);
  });

  test('is sent five times an hour, counted across copies', async () => {
    const email = newAddress();
    const copy = await openTestServer(server.databaseUrl);
    const replies = await Promise.all(
      range(8).map((index) =>
        (index % 2 ? copy : server).visitor.post('/auth/email/request', { email }),
      ),
    );
    await copy.app.close();

    expect(replies.filter(({ status }) => status === 204)).toHaveLength(5);
    expect(await request(email)).toMatchObject({
      status: 429,
      code: 'too_many_codes',
      headers: { 'retry-after': '3600' },
    });
    clock.advance({ hours: 1 });
    expect((await request(email)).status).toBe(204);
  });

  test('lets a class of 100 behind one IP address sign in', async () => {
    const learners = await Promise.all(range(100).map(() => server.signIn()));
    expect(new Set(learners.map(({ id }) => id)).size).toBe(100);
  });
});

describe('a session', () => {
  test('ends on sign-out, on that device only', async () => {
    const phone = await server.signIn();
    const laptop = await server.signIn(phone.email);
    const headers = { 'content-type': 'application/json' };
    expect((await phone.call('POST', '/auth/logout', { headers })).status).toBe(204);
    expect(await phone.get('/me')).toMatchObject({ status: 401, code: 'unauthorised' });
    expect((await laptop.get('/me')).status).toBe(200);
  });

  test('lasts while it is used and expires when it is not', async () => {
    const [used, idle] = [await server.signIn(), await server.signIn()];
    clock.advance({ days: SESSION_IDLE_DAYS - 1 });
    await used.get('/me');
    clock.advance({ days: 1 });
    expect((await used.get('/me')).status).toBe(200);
    expect((await idle.get('/me')).code).toBe('unauthorised');
  });
});

test('neither the database nor the log holds a token or a code', async () => {
  const learner = await server.signIn();
  const pending = await sentCode();
  await learner.get(`/verify/${pending.code}?email=${pending.email}`);

  for (const text of [await dumpRows(server.databaseUrl), server.logLines.join('')]) {
    expect(text).not.toContain(learner.token);
    expect(text).not.toContain(pending.email);
    expect(text).not.toMatch(new RegExp(`["/]${pending.code}\\b`));
  }
  expect(server.logLines.join('')).not.toContain('@example.test');
  expect(server.logLines.at(-1)).toContain('GET /api/verify/:code');
});

test('clean-up removes what has expired and nothing else', async () => {
  await server.signIn();
  clock.advance({ days: 365 });
  const recent = await server.signIn();
  await server.services.upkeep.clearExpired();

  expect(await runSql(server.databaseUrl, 'select user_id from sessions')).toEqual([
    { user_id: recent.id },
  ]);
  expect(await runSql(server.databaseUrl, 'select from sign_in_codes')).toHaveLength(1);
});
