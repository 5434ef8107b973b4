import { expect, test } from 'vitest';

import { AnonymousError } from './crash-report';

const everythingIn = (error: Error) => JSON.stringify(error, Object.getOwnPropertyNames(error));

test('keeps the type and the stack of an error', () => {
  const report = new AnonymousError(new TypeError('Zoë is not a function'));
  expect(report.name).toBe('TypeError');
  expect(report.stack).toMatch(/^TypeError\n\s+at .*crash-report\.test\.ts:\d+:\d+/);
});

test.each([
  new Error('secret@example.com was refused'),
  new Error('SELECT\n    at secret (query.sql:1:2)\nsecret@example.com:3:4'),
  new Error('outer', { cause: new Error('secret') }),
  Object.assign(new Error('x'), { name: 'No mail for secret@example.com' }),
  Object.assign(new Error('x'), { reply: { email: 'secret@example.com' } }),
  'secret',
  { stack: '    at secret (a.js:1:2)' },
])('drops all that could be personal from %s', (thrown) => {
  expect(everythingIn(new AnonymousError(thrown))).not.toContain('secret');
});
