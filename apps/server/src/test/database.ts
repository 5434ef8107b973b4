import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { DatabaseError, escapeIdentifier, type QueryResultRow } from 'pg';
import { checkOut, DatabaseUnreachableError, openDatabase, SQL_STATE } from '../db/database';
import { readDatabaseUrl } from '../settings';
import { SetupError } from '../setup-error';

const LINUX_SOCKETS = '/var/run/postgresql';

export interface ScratchDatabase {
  url: string;
  drop(): Promise<void>;
}

/** DATABASE_URL, or else the server that `psql` reaches with no arguments. */
export function devDatabaseUrl(): string {
  const { DATABASE_URL, PGHOST, PGPORT = '5432', PGUSER } = process.env;
  if (DATABASE_URL) return readDatabaseUrl(process.env);
  const hasSocket = existsSync(`${LINUX_SOCKETS}/.s.PGSQL.${PGPORT}`);
  const host = encodeURIComponent(PGHOST ?? (hasSocket ? LINUX_SOCKETS : '127.0.0.1'));
  const user = encodeURIComponent(PGUSER ?? userInfo().username);
  return `postgres://${user}@${host}:${PGPORT}/datacairn_dev`;
}

function siblingUrl(url: string, name: string): string {
  return Object.assign(new URL(url), { pathname: `/${name}` }).href;
}

function quotedName(url: string): string {
  const name = decodeURIComponent(new URL(url).pathname.slice(1));
  if (!name) throw new SetupError('DATABASE_URL names no database: end it in /datacairn_dev.');
  return escapeIdentifier(name);
}

/** Runs one statement on a connection of its own. */
export async function runSql<Row extends QueryResultRow>(
  url: string,
  text: string,
  values?: unknown[],
): Promise<Row[]> {
  const db = openDatabase(url);
  const client = await checkOut(db);
  try {
    return (await client.query<Row>(text, values)).rows;
  } finally {
    client.release();
    await db.$client.end();
  }
}

async function createDatabase(url: string, template = 'template0'): Promise<void> {
  const statement = `create database ${quotedName(url)} template ${template} encoding 'UTF8'`;
  await runSql(siblingUrl(url, 'postgres'), statement).catch((error: unknown) => {
    if (!(error instanceof DatabaseError && error.code === SQL_STATE.notPermitted)) throw error;
    throw new SetupError(
      'This PostgreSQL user may not create databases: run ALTER ROLE … CREATEDB, or name another in DATABASE_URL.',
    );
  });
}

export async function createDatabaseIfMissing(url: string): Promise<void> {
  await runSql(url, 'select').catch((error: unknown) => {
    const cause = error instanceof DatabaseUnreachableError ? error.cause : undefined;
    if (!(cause instanceof DatabaseError && cause.code === SQL_STATE.noSuchDatabase)) throw error;
    return createDatabase(url);
  });
}

/** A new database beside the dev one: empty, or a copy of another that nobody is connected to. */
export async function createScratchDatabase(copyOfUrl?: string): Promise<ScratchDatabase> {
  const url = siblingUrl(devDatabaseUrl(), `datacairn_test_${randomBytes(6).toString('hex')}`);
  await createDatabase(url, copyOfUrl && quotedName(copyOfUrl));
  return {
    url,
    drop: async () => {
      await runSql(siblingUrl(url, 'postgres'), `drop database ${quotedName(url)} with (force)`);
    },
  };
}

/** Every row of every table, as JSON. */
export async function dumpRows(url: string): Promise<string> {
  const tables = await runSql<{ name: string }>(
    url,
    "select tablename as name from pg_tables where schemaname = 'public'",
  );
  const selects = tables.map(
    ({ name }) => `select to_json(t) as row from ${escapeIdentifier(name)} t`,
  );
  return JSON.stringify(await runSql(url, selects.join(' union all ')));
}
