import { randomUUID } from 'node:crypto';
import { NO_ENTITLEMENT } from '@datacairn/core/access';
import type { Entitlement, HostedPage } from '@datacairn/core/api';
import { subMinutes } from 'date-fns';
import { describe, expect, onTestFinished, test } from 'vitest';
import type { Client } from '../test/client';
import { idOf } from '../test/sample-content';
import { openTestServer, serverForTests } from '../test/test-server';

const server = await serverForTests();
const { clock } = server;

const entitlement = async (device: Client) => (await device.get<Entitlement>('/entitlement')).body;
const openProCourse = async (device: Client) =>
  (await device.get(`/courses/${idOf('pro')}`)).status;

describe('a webhook', () => {
  test('unlocks Pro until three days after the paid period', async () => {
    const learner = await server.signIn();
    expect(await openProCourse(learner)).toBe(403);
    const current_period_end = clock.in({ days: 30 });
    await server.webhook({
      user_id: learner.id,
      plan: 'monthly',
      current_period_end,
      customer_ref: 'cus_1',
    });
    expect(await entitlement(learner)).toEqual({
      plan: 'monthly',
      status: 'active',
      current_period_end,
      cancel_at_period_end: false,
    });

    clock.advance({ days: 33, seconds: -1 });
    expect(await openProCourse(learner)).toBe(200);
    clock.advance({ seconds: 1 });
    expect(await openProCourse(learner)).toBe(403);
  });

  test('that ends the subscription relocks courses and keeps progress and certificates', async () => {
    const learner = await server.signIn();
    await server.webhook({ user_id: learner.id });
    const { id } = await learner.earnCertificate('Ada', 'pro');
    await server.webhook({ user_id: learner.id, status: 'expired' });
    expect(await openProCourse(learner)).toBe(403);
    expect((await learner.get('/progress')).body).toHaveProperty('items.length', 5);
    expect((await learner.get(`/certificates/${id}/pdf`)).status).toBe(200);
  });

  test.each([
    ['with another secret', { secret: btoa('some other secret of that length') }],
    ['ten minutes ago', { sentAt: subMinutes(new Date(), 10) }],
  ])('signed %s changes nothing', async (_how, signing) => {
    const learner = await server.signIn();
    expect(await server.webhook({ user_id: learner.id }, signing)).toMatchObject({
      status: 401,
      code: 'invalid_signature',
    });
    expect(await entitlement(learner)).toEqual(NO_ENTITLEMENT);
  });

  test('that is repeated, or older than the last, changes nothing', async () => {
    const learner = await server.signIn();
    const [user_id, id] = [learner.id, randomUUID()];
    await server.webhook({ user_id }, { id });
    await server.webhook({ user_id, status: 'canceled' });

    expect((await server.webhook({ user_id }, { id })).status).toBe(204);
    expect((await server.webhook({ user_id, occurred_at: clock.in({ seconds: -1 }) })).status).toBe(
      204,
    );
    expect((await entitlement(learner)).status).toBe('canceled');
  });

  test('for no account is acknowledged, so that the vendor stops sending it', async () => {
    expect((await server.webhook({ user_id: randomUUID() })).status).toBe(204);
  });
});

describe('checkout', () => {
  test('links to the vendor with the learner, the plan and the way back', async () => {
    const learner = await server.signIn();
    const return_url = 'datacairn://paywall';
    const link = new URL(
      (await learner.post<HostedPage>('/billing/checkout', { plan: 'yearly', return_url })).body
        .url,
    );
    expect(link.origin + link.pathname).toBe('https://pay.example.test/checkout');
    expect(Object.fromEntries(link.searchParams)).toMatchObject({
      user_id: learner.id,
      plan: 'yearly',
      return_url,
    });
  });

  test.each(['https://learn.example.test.other.test/', 'javascript:alert(1)'])(
    'does not return to %s',
    async (return_url) => {
      const learner = await server.signIn();
      expect((await learner.post('/billing/checkout', { plan: 'yearly', return_url })).code).toBe(
        'invalid_request',
      );
    },
  );

  test('is refused while a failed renewal is still being collected', async () => {
    const learner = await server.signIn();
    const current_period_end = clock.in({ days: -4 });
    await server.webhook({ user_id: learner.id, status: 'past_due', current_period_end });
    expect(await openProCourse(learner)).toBe(403);
    expect((await learner.post('/billing/checkout', { plan: 'yearly' })).code).toBe(
      'already_subscribed',
    );
  });

  test('gives way to the portal once there is a subscription', async () => {
    const learner = await server.signIn();
    expect((await learner.post('/billing/portal')).code).toBe('no_subscription');
    await server.webhook({ user_id: learner.id, customer_ref: 'cus_7' });
    await server.webhook({ user_id: learner.id });
    expect((await learner.post('/billing/checkout', { plan: 'monthly' })).code).toBe(
      'already_subscribed',
    );
    expect((await learner.post<HostedPage>('/billing/portal')).body.url).toContain(
      'customer_ref=cus_7',
    );
  });
});

test('without their settings, billing and Google say that they are unavailable', async () => {
  const environment = {
    BILLING_CHECKOUT_URL: '',
    BILLING_PORTAL_URL: '',
    BILLING_WEBHOOK_SECRET: '',
  };
  const bare = await openTestServer(server.databaseUrl, { environment });
  onTestFinished(() => bare.app.close());
  const learner = await bare.signIn();

  expect((await learner.get('/config')).body).toEqual({
    billing: false,
    google_client_ids: { web: null, ios: null, android: null },
  });
  expect((await learner.get('/billing/plans')).body).toEqual({ plans: [] });
  expect((await learner.post('/billing/checkout', { plan: 'yearly' })).code).toBe(
    'billing_unavailable',
  );
  expect((await bare.webhook({ user_id: learner.id })).code).toBe('billing_unavailable');
  expect((await learner.post('/auth/google', { id_token: 'x', nonce: 'x' })).code).toBe(
    'google_unavailable',
  );
});
