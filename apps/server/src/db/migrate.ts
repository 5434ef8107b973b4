import { join } from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PoolClient } from 'pg';
import { SetupError } from '../setup-error';
import { checkOut, type Database } from './database';
import { onlyRow } from './queries';

async function requireUtf8(client: PoolClient): Promise<void> {
  const { rows } = await client.query<{ server_encoding: string }>('show server_encoding');
  const encoding = onlyRow(rows).server_encoding;
  if (encoding === 'UTF8') return;
  throw new SetupError(
    `The database is in ${encoding}, not UTF-8: make another with createdb --encoding=UTF8 --locale=C --template=template0.`,
  );
}

/** Copies that start together take turns: the first migrates, and the rest find nothing to do. */
export async function migrateDatabase(db: Database): Promise<void> {
  const client = await checkOut(db);
  try {
    await requireUtf8(client);
    await client.query("select pg_advisory_lock(hashtext('datacairn migrations'))");
    await migrate(drizzle(client), { migrationsFolder: join(import.meta.dirname, 'migrations') });
  } finally {
    // Ending the connection frees the lock.
    client.release(true);
  }
}
