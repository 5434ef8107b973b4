import { expect, test } from 'vitest';
import { tlsPolicy } from './smtp-mailer';

test.each([
  ['smtp://localhost:25', false],
  ['smtp://127.0.0.1:25', false],
  ['smtp://[::1]:25', false],
  ['smtp://user:localhost@mail.example.test:587', true],
  ['smtp://127.0.0.1.example.test:587', true],
])('mail to %s requires TLS: %s', (url, isRequired) => {
  expect('requireTLS' in tlsPolicy(url)).toBe(isRequired);
});
