import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { Agent, request, type IncomingMessage } from 'node:http';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { createScratchDatabase } from '../src/test/database';
import { TestRelease } from '../src/test/release';
import { sampleContent } from '../src/test/sample-content';

const database = await createScratchDatabase();
const release = await TestRelease.bundle(database.url);

afterAll(async () => {
  await release.remove();
  await database.drop();
});

test('two copies and a publisher start together on an empty database', async () => {
  await release.writeContent(sampleContent());
  const [first, second, published] = await Promise.all([
    release.start(),
    release.start(),
    release.run('publish.js'),
  ]);

  expect(published.stdout).toBe('Published 3 courses (3 changed) and 2 datasets.');
  for (const { url } of [first, second]) {
    expect(await (await fetch(`${url}/api/health`)).json()).toEqual({ status: 'ok' });
  }
});

test('a copy that is told to stop first finishes the request in hand', async () => {
  const { url, process, logged } = await release.start();
  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  // Like a proxy, this client never closes the connection itself.
  const agent = new Agent({ keepAlive: true });
  const slow = request(`${url}/api/auth/email/verify`, { method: 'POST', headers, agent });
  await once(slow, 'continue');

  process.kill('SIGTERM');
  await logged('Stopping');
  slow.end(JSON.stringify({ email: 'ada@example.test', code: '123456' }));

  const [response] = (await once(slow, 'response')) as [IncomingMessage];
  expect(response.resume().statusCode).toBe(401);
  expect((await process).exitCode).toBe(0);
});

test('a busy port, a bad setting and a database that is down or refuses get one sentence each', async () => {
  const { port } = new URL((await release.start()).url);
  const stranger = Object.assign(new URL(database.url), { username: 'datacairn_nobody' }).href;
  const failures = await Promise.all(
    [
      { PORT: port },
      { APP_SECRET: 'short' },
      { DATABASE_URL: `postgres://nobody@${encodeURIComponent(release.folder)}/none` },
      { DATABASE_URL: stranger },
    ].map((environment) => release.run('server.js', environment)),
  );

  expect(failures.map(({ exitCode, stderr }) => `${exitCode} ${stderr}`)).toEqual([
    expect.stringMatching(/^1 Port \d+ is in use: .*$/),
    expect.stringMatching(/^1 APP_SECRET must .*$/),
    expect.stringMatching(/^1 PostgreSQL does not answer .*$/),
    expect.stringMatching(/^1 PostgreSQL refused the connection .*$/),
  ]);
});

test('publishing without built content says what to run', async () => {
  await rm(join(release.folder, 'content'), { recursive: true, force: true });
  const { exitCode, stderr } = await release.run('publish.js');
  expect([exitCode, stderr]).toEqual([
    1,
    expect.stringContaining('run `npm run content:build` first'),
  ]);
});
