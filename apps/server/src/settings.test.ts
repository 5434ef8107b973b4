import { expect, test } from 'vitest';
import { readSettings } from './settings';
import { TEST_ENVIRONMENT } from './test/test-environment';

const read = (changes: Record<string, string>) =>
  readSettings({ ...TEST_ENVIRONMENT, DATABASE_URL: 'postgres://localhost/datacairn', ...changes });

test('names every setting that is missing', () => {
  const names = ['DATABASE_URL', 'PUBLIC_URL', 'APP_SECRET', 'SMTP_URL', 'MAIL_FROM'];
  expect(() => readSettings({})).toThrow(names.map((name) => `${name} is not set.`).join('\n'));
});

test.each([
  ['DATABASE_URL', 'localhost:5432'],
  ['DATABASE_URL', 'postgres://ada:p#ss@localhost/datacairn'],
  ['DATABASE_URL', 'postgres://ada:p/ss@localhost/datacairn'],
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['PUBLIC_URL', 'learn.example.test'],
  ['PUBLIC_URL', 'https://example.test/learn'],
  ['APP_SECRET', 'hunter2'],
  ['SMTP_URL', 'mail.example.test:587'],
  ['BILLING_WEBHOOK_SECRET', 'not base64!'],
  ['PRICE_YEARLY', '149,90'],
  ['PRICE_CURRENCY', 'francs'],
  ['TRUST_PROXY', 'my-proxy'],
])('names %s, and not its value, when it is %s', (name, value) => {
  expect(() => read({ [name]: value })).toThrow(new RegExp(`^${name} must (?!.*${value})`));
});

test('refuses half of the billing settings', () => {
  expect(() => read({ BILLING_WEBHOOK_SECRET: '' })).toThrow(
    'Billing also needs BILLING_WEBHOOK_SECRET.',
  );
});

test('listens on loopback and trusts no proxy unless told to', () => {
  expect(read({ PORT: '', TRUST_PROXY: 'false' })).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    trustedProxies: [],
  });
  expect(read({ TRUST_PROXY: 'true' }).trustedProxies).toEqual(['loopback', 'uniquelocal']);
  expect(read({ TRUST_PROXY: '10.0.0.0/8, ::1' }).trustedProxies).toEqual(['10.0.0.0/8', '::1']);
});

test('reads values as people write them', () => {
  const settings = read({
    PUBLIC_URL: 'https://Learn.example.test/\r',
    GOOGLE_CLIENT_IDS: 'w, ,a',
    PRICE_MONTHLY: '19.90',
    PRICE_CURRENCY: 'eur',
  });
  expect(settings).toMatchObject({
    publicUrl: 'https://learn.example.test',
    googleClientIds: { web: 'w', ios: null, android: 'a' },
    billing: { prices: { monthly: 19.9 }, currency: 'EUR' },
  });
});
