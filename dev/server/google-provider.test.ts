import { hash, randomUUID } from 'node:crypto';
import type { Session } from '@datacairn/core/api';
import { createGoogleVerifier } from '@datacairn/server';
import { Client } from '@datacairn/server/test/client';
import { getUnixTime } from 'date-fns';
import { describe, expect, test } from 'vitest';
import { TEST_CLIENT_ID } from './google-provider';
import { stackForTests, submitForm } from './test/stack';

const { url, server, google, testLogin, clock, visitor } = await stackForTests();

const present = (id_token: string, nonce: string) =>
  visitor.post<Session>('/auth/google', { id_token, nonce, locale: 'fr' });

async function token(claims: Record<string, unknown> = {}): Promise<[string, string]> {
  const nonce = randomUUID();
  return [await google.idToken({ email: `${randomUUID()}@example.test`, nonce, ...claims }), nonce];
}

const signIn = async (claims?: Record<string, unknown>) => present(...(await token(claims)));

const isSignedIn = async (session: Session) =>
  (await new Client(server.app, session.token).get('/me')).status === 200;

describe('a token is refused', () => {
  const refusal = { status: 401, code: 'invalid_google_token' };

  test.each([
    ['for another audience', { aud: 'another-app' }],
    ['from another issuer', { iss: 'https://issuer.example.test' }],
    ['with another nonce', { nonce: 'another' }],
    ['without a nonce', { nonce: undefined }],
    ['once expired', { exp: getUnixTime(clock.now()) }],
    ['without an expiry', { exp: undefined }],
    ['for an unverified address', { email_verified: false }],
  ])('%s', async (_why, claims) => {
    expect(await signIn(claims)).toMatchObject(refusal);
  });

  test('with a wrong signature, or none', async () => {
    const [[genuine, nonce], [other]] = [await token(), await token()];
    const [header, payload] = genuine.split('.');
    const unsigned = Buffer.from('{"alg":"none"}').toString('base64url');
    for (const forged of [
      `${header}.${payload}.${other.split('.')[2]}`,
      `${unsigned}.${payload}.`,
      'junk',
    ]) {
      expect(await present(forged, nonce)).toMatchObject(refusal);
    }
    expect((await present(genuine, nonce)).status).toBe(200);
  });

  test('the second time, also in a race', async () => {
    const issued = await token();
    const replies = await Promise.all([present(...issued), present(...issued), present(...issued)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
  });

  test('under a key that has been rotated out, while the new key works', async () => {
    await signIn();
    const old = await token();
    google.rotateKey();
    expect((await signIn()).status).toBe(200);
    expect(await present(...old)).toMatchObject(refusal);
  });
});

test("keys that cannot be fetched are Google's outage, not a bad token", async () => {
  const verifier = createGoogleVerifier({
    ...google.provider,
    keysUrl: `${url}/dev/google/missing`,
  });
  const [idToken, nonce] = await token();
  const verified = verifier.verify(idToken, {
    clientIds: [TEST_CLIENT_ID],
    nonce,
    now: clock.now(),
  });
  await expect(verified).rejects.toMatchObject({ code: 'google_unavailable' });
});

describe('the account', () => {
  test('is created once and found again, even after the address at Google changes', async () => {
    const { profile } = (await signIn({ sub: '1', email: 'First@Example.test' })).body;
    expect(profile).toMatchObject({ email: 'first@example.test', locale: 'fr' });
    expect((await signIn({ sub: '1', email: 'second@example.test' })).body.profile).toEqual(
      profile,
    );
  });

  test.each([
    { email: 'datacairn.test.learner@gmail.com' },
    { email: 'ada@firm.test', hd: 'firm.test' },
  ])('of $email is joined, since Google owns the address', async (claims) => {
    const { profile } = await testLogin.signIn(claims.email);
    expect((await signIn(claims)).body.profile).toEqual(profile);
  });

  test('of any other address needs an e-mail code', async () => {
    const email = 'ada@elsewhere.test';
    await testLogin.signIn(email);
    expect(await signIn({ email })).toMatchObject({
      status: 409,
      body: { code: 'email_code_required', email },
    });
  });

  test.each([
    ['an e-mail code', (email: string) => testLogin.signIn(email)],
    ['Workspace', async (email: string) => (await signIn({ email, sub: email, hd: 'firm' })).body],
  ])('is taken from an earlier owner of its address once %s proves it', async (_how, prove) => {
    const earlier = (await signIn()).body;
    const { email } = earlier.profile;
    const owner = await prove(email);
    expect(owner.profile).toEqual(earlier.profile);
    expect(await isSignedIn(earlier)).toBe(false);
    expect((await signIn({ email })).code).toBe('email_code_required');
    await prove(email);
    expect(await isSignedIn(owner)).toBe(true);
  });

  test.each([
    { email: 'datacairn.test.both@gmail.com' },
    { email: 'both@firm.test', hd: 'firm.test' },
  ])('of $email keeps its link and devices after an e-mail code', async (claims) => {
    const first = (await signIn(claims)).body;
    await testLogin.signIn(claims.email);
    expect(await isSignedIn(first)).toBe(true);
    expect((await signIn(claims)).body.profile).toEqual(first.profile);
  });

  test('is one, when three devices create it at once', async () => {
    const claims = { email: 'three@example.test' };
    const replies = await Promise.all([signIn(claims), signIn(claims), signIn(claims)]);
    expect(new Set(replies.map(({ body }) => body.profile.id)).size).toBe(1);
  });

  test('starts afresh after it was deleted', async () => {
    const first = (await signIn({ sub: '2' })).body;
    await new Client(server.app, first.token).call('DELETE', '/me');
    expect((await signIn({ sub: '2' })).body.profile.id).not.toBe(first.profile.id);
  });
});

describe('the account chooser', () => {
  async function choose(parameters: Record<string, string>) {
    const query = new URLSearchParams({
      client_id: TEST_CLIENT_ID,
      redirect_uri: `${url}/`,
      state: 's',
      ...parameters,
    });
    const response = await submitForm(`${url}/dev/google/authorize?${query.toString()}`, {
      email: 'chosen@example.test',
    });
    return new URL(response.headers.get('location') ?? '');
  }

  test('hands the web an ID token', async () => {
    const answer = new URLSearchParams(
      (await choose({ response_type: 'id_token', nonce: 'web' })).hash.slice(1),
    );
    expect(answer.get('state')).toBe('s');
    expect((await present(answer.get('id_token') ?? '', 'web')).body.profile.email).toBe(
      'chosen@example.test',
    );
  });

  test('hands a phone a code that it can exchange once', async () => {
    const code_challenge = hash('sha256', 'verifier', 'base64url');
    const code =
      (await choose({ response_type: 'code', nonce: 'phone', code_challenge })).searchParams.get(
        'code',
      ) ?? '';
    const exchange = () =>
      submitForm(`${url}/dev/google/token`, { code, code_verifier: 'verifier' });
    const { id_token } = (await (await exchange()).json()) as { id_token: string };
    expect((await present(id_token, 'phone')).status).toBe(200);
    expect((await exchange()).status).toBe(400);
  });
});
