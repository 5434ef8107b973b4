import { expect, onTestFinished, test } from 'vitest';
import { openDatabase } from './db/database';
import { migrateDatabase } from './db/migrate';
import { explainStartFailure } from './start-failure';
import { createScratchDatabase, runSql } from './test/database';

async function startOn(url: string) {
  const db = openDatabase(url);
  const explanation = await migrateDatabase(db).catch(explainStartFailure);
  await db.$client.end();
  return explanation;
}

test('a database that is missing, read-only, not in UTF-8 or misspelt gets its own fix', async () => {
  const database = await createScratchDatabase();
  onTestFinished(() => database.drop());
  const changed = (parts: Partial<URL>) => Object.assign(new URL(database.url), parts).href;
  const other = `${new URL(database.url).pathname.slice(1)}_ascii`;

  expect(await startOn(changed({ pathname: other }))).toContain('create it with createdb');
  expect(
    await startOn(changed({ search: 'options=-c default_transaction_read_only=on' })),
  ).toContain('the primary server');
  expect(await startOn(database.url.replace('//', '//ada:pass#word@'))).toContain('percent-encode');

  await runSql(
    database.url,
    `create database ${other} template template0 encoding 'SQL_ASCII' locale 'C'`,
  );
  onTestFinished(
    async () => void (await runSql(database.url, `drop database ${other} with (force)`)),
  );
  expect(await startOn(changed({ pathname: other }))).toContain('in SQL_ASCII, not UTF-8');
});

test.each([
  [{ syscall: 'listen', code: 'EACCES', port: 80 }, 'may not open port 80'],
  [{ syscall: 'listen', code: 'EADDRNOTAVAIL', port: 3000 }, 'HOST is no address'],
  [{ syscall: 'getaddrinfo', code: 'ENOTFOUND' }, 'HOST is no address'],
])('%j is explained', (fields, explanation) => {
  expect(explainStartFailure(Object.assign(new Error(), fields))).toContain(explanation);
});

test('a fault of our own keeps its stack', () => {
  expect(() => explainStartFailure(new TypeError())).toThrow(TypeError);
});
