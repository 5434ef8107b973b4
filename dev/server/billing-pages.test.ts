import { randomUUID } from 'node:crypto';
import { hasPro, NO_ENTITLEMENT } from '@datacairn/core/access';
import type { Entitlement, HostedPage } from '@datacairn/core/api';
import { Client } from '@datacairn/server/test/client';
import { expect, test } from 'vitest';
import { stackForTests, submitForm } from './test/stack';

const { url, server, testLogin, clock } = await stackForTests();

async function customer() {
  const { token } = await testLogin.signIn(`${randomUUID()}@example.test`);
  const client = new Client(server.app, token);
  const link = async (page: string) =>
    (
      await client.post<HostedPage>(`/billing/${page}`, {
        plan: 'yearly',
        return_url: `${url}/paywall`,
      })
    ).body.url;
  return { link, entitlement: async () => (await client.get<Entitlement>('/entitlement')).body };
}

test.each([
  ['paid', true],
  ['declined', false],
  ['abandoned', false],
])('a checkout that is %s returns to the app and says so', async (outcome, isPro) => {
  const { link, entitlement } = await customer();
  const response = await submitForm(await link('checkout'), { outcome });
  expect(response.headers.get('location')).toBe(`${url}/paywall?checkout=${outcome}`);
  expect(hasPro(await entitlement(), clock.now())).toBe(isPro);
});

test('a held webhook leaves the old entitlement until it is delivered', async () => {
  const { link, entitlement } = await customer();
  await submitForm(await link('checkout'), { outcome: 'paid', hold: 'on' });
  expect(await entitlement()).toEqual(NO_ENTITLEMENT);
  await submitForm(`${url}/dev/billing/held`);
  expect(await entitlement()).toMatchObject({ plan: 'yearly', status: 'active' });
});

test('the portal cancels, which keeps Pro, and lapses, which ends it', async () => {
  const { link, entitlement } = await customer();
  await submitForm(await link('checkout'), { outcome: 'paid' });
  await submitForm(await link('portal'), { action: 'cancel' });
  expect(await entitlement()).toMatchObject({ status: 'active', cancel_at_period_end: true });
  await submitForm(await link('portal'), { action: 'lapse' });
  expect(hasPro(await entitlement(), clock.now())).toBe(false);
});

test('a link that was altered does not open', async () => {
  const checkout = await (await customer()).link('checkout');
  expect((await fetch(checkout)).status).toBe(200);
  expect((await fetch(checkout.replace('yearly', 'monthly'))).status).toBe(403);
});

test('a link opens for an hour', async () => {
  const checkout = await (await customer()).link('checkout');
  clock.advance({ minutes: 59 });
  expect((await fetch(checkout)).status).toBe(200);
  clock.advance({ minutes: 2 });
  expect((await fetch(checkout)).status).toBe(403);
});
