import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { runSql } from '../test/database';
import { serverForTests } from '../test/test-server';
import { inTransaction, isOutage } from './database';

const server = await serverForTests();
const { db, databaseUrl, visitor } = server;

test('the pool outlives more dropped connections than it has', async () => {
  for (let drop = 0; drop < 12; drop++) {
    const dropped = inTransaction(db, (tx) =>
      tx.execute(sql`select pg_terminate_backend(pg_backend_pid())`),
    );
    await expect(dropped).rejects.toSatisfy(isOutage);
  }
  await expect.poll(async () => (await visitor.get('/health')).body).toEqual({ status: 'ok' });
});

test('while the database is away the answer is 503, never a refused token, and service returns', async () => {
  const learner = await server.signIn();
  const name = new URL(databaseUrl).pathname.slice(1);
  const admin = (statement: string) => runSql(databaseUrl.replace(name, 'postgres'), statement);

  await admin(`alter database ${name} allow_connections false`);
  await admin(
    `select pg_terminate_backend(pid, 10000) from pg_stat_activity where datname = '${name}' and usename = user`,
  );
  for (const path of ['/health', '/me']) {
    expect(await learner.get(path)).toMatchObject({ status: 503, code: 'service_unavailable' });
  }
  expect((await server.app.inject('/verify/0000000000')).body).toContain(
    'We could not check this code',
  );

  await admin(`alter database ${name} allow_connections true`);
  expect((await learner.get('/me')).status).toBe(200);
});

test("a failed query's values reach neither the reply nor the log", async () => {
  const learner = await server.signIn();
  await runSql(
    databaseUrl,
    'alter table profiles add constraint broken check (display_name is null)',
  );
  onTestFinished(
    async () => void (await runSql(databaseUrl, 'alter table profiles drop constraint broken')),
  );

  const { body } = await learner.put('/me', { display_name: 'Private Person' });
  expect(body).toEqual({ code: 'server_error', message: 'Something went wrong on our side.' });
  expect(server.logLines.join('')).toContain('"message":"23514"');
  expect(server.logLines.join('')).not.toMatch(/Private Person|@example\.test/);
});
