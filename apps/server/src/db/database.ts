import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { noop } from 'es-toolkit';
import { DatabaseError, Pool, type PoolClient } from 'pg';
import * as schema from './schema';

/** Runs queries: the database, or a transaction on it. */
export type Executor = PgDatabase<NodePgQueryResultHKT, typeof schema>;
export type Database = Executor & { $client: Pool };

export const SQL_STATE = { noSuchDatabase: '3D000', notPermitted: '42501', readOnly: '25006' };

/** SQLSTATE classes: connection lost, out of resources, shut down by the operator. */
const OUTAGE_STATE = /^(08|53|57)/;

export class DatabaseUnreachableError extends Error {
  override name = 'DatabaseUnreachableError';
}

export function openDatabase(url: string): Database {
  const pool = new Pool({
    connectionString: url,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    // A copy whose host vanished must not keep a learner's row locked.
    idle_in_transaction_session_timeout: 60_000,
  });
  // A dropped connection fails its own query, and the pool replaces it. Unheard, its error
  // event would end the process.
  pool.on('error', noop).on('connect', (client) => client.on('error', noop));
  return drizzle(pool, { schema });
}

export async function checkOut(db: Database): Promise<PoolClient> {
  try {
    return await db.$client.connect();
  } catch (cause) {
    throw new DatabaseUnreachableError('Cannot connect to PostgreSQL at DATABASE_URL', { cause });
  }
}

/** Use this, not `db.transaction`, which never returns a connection that died before BEGIN. */
export async function inTransaction<Result>(
  db: Database,
  work: (tx: Executor) => Promise<Result>,
): Promise<Result> {
  const client = await checkOut(db);
  try {
    return await drizzle(client, { schema }).transaction(work);
  } finally {
    client.release();
  }
}

/** Whether the database was away, rather than the query wrong. */
export function isOutage(error: unknown): boolean {
  if (!(error instanceof DrizzleQueryError)) return error instanceof DatabaseUnreachableError;
  const { cause } = error;
  if (!(cause instanceof DatabaseError)) return true;
  return cause.severity === 'FATAL' || OUTAGE_STATE.test(cause.code ?? '');
}
