import { join } from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { checkOut, type Database } from './database';

/** Copies that start together take turns: the first migrates, and the rest find nothing to do. */
export async function migrateDatabase(db: Database): Promise<void> {
  const client = await checkOut(db);
  try {
    await client.query("select pg_advisory_lock(hashtext('datacairn migrations'))");
    await migrate(drizzle(client), { migrationsFolder: join(import.meta.dirname, 'migrations') });
  } finally {
    // Ending the connection frees the lock.
    client.release(true);
  }
}
