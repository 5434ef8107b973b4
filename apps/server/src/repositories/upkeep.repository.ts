import { lte, sql } from 'drizzle-orm';
import type { Executor } from '../db/database';
import { rateLimits, seenWebhooks, sessions, signInCodes, usedNonces } from '../db/schema';

export async function deleteExpired(db: Executor, now: Date): Promise<void> {
  for (const table of [sessions, signInCodes, usedNonces, rateLimits, seenWebhooks]) {
    await db.delete(table).where(lte(table.expires_at, now));
  }
}

export async function ping(db: Executor): Promise<void> {
  await db.execute(sql`select 1`);
}
