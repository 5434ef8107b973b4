import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { serverForTests } from '../test/test-server';

const ENGINE = '/engine/sql-2a4c93c5689388ce-module.wasm';

const folder = await mkdtemp(join(tmpdir(), 'datacairn-web-'));
const webRoot = join(folder, 'web');
await mkdir(join(webRoot, 'engine'), { recursive: true });
for (const file of ['index.html', 'sw.js', ENGINE, `${ENGINE}.br`, '../outside.txt']) {
  await writeFile(join(webRoot, file), file);
}
afterAll(() => rm(folder, { recursive: true }));

const { app } = await serverForTests({ webRoot });

test.each(['/', '/courses/free/lesson-1', '/paywall?from=a.b'])(
  '%s is the app, never cached unchecked',
  async (url) => {
    expect(await app.inject(url)).toMatchObject({
      statusCode: 200,
      body: 'index.html',
      headers: { 'cache-control': 'no-cache' },
    });
  },
);

test('a file with a hash in its name is immutable and comes precompressed', async () => {
  const { body, headers } = await app.inject({
    url: ENGINE,
    headers: { 'accept-encoding': 'gzip, br' },
  });
  expect(body).toBe(`${ENGINE}.br`);
  expect(headers).toMatchObject({
    'content-type': 'application/wasm',
    'content-encoding': 'br',
    'cache-control': 'public, max-age=31536000, immutable',
  });
  expect((await app.inject('/sw.js')).headers['cache-control']).toBe('no-cache');
});

test.each([
  '/api',
  '/api/nothing',
  '/engine/gone',
  '/_expo/static/js/old.js',
  '/..%2Foutside.txt',
  '/%00.js',
  `/${'x'.repeat(300)}.js`,
])('%s is refused rather than answered with the app', async (url) => {
  const response = await app.inject(url);
  expect([400, 404]).toContain(response.statusCode);
  expect(response.json()).toHaveProperty('code');
});

test('the app may run its own scripts and WebAssembly, and nothing inline or foreign', async () => {
  const { headers } = await app.inject('/');
  const policy = String(headers['content-security-policy']).split(';');
  expect(policy).toEqual(expect.arrayContaining(["default-src 'self'", "frame-ancestors 'none'"]));
  expect(policy.find((rule) => rule.startsWith('script-src'))).toMatch(
    /^script-src 'self' 'sha256-\S+' blob: 'wasm-unsafe-eval'$/,
  );
  expect(headers).toMatchObject({
    'x-content-type-options': 'nosniff',
    'referrer-policy': 'no-referrer',
  });
});
