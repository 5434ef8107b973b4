import { eq, gt, sql } from 'drizzle-orm';
import type { Executor } from '../db/database';
import { onlyRow } from '../db/queries';
import { rateLimits } from '../db/schema';

/** Counts a hit in the key's window, opening a new one that lasts until `end` if it has none. */
export function countHit(
  db: Executor,
  keyHash: string,
  { now, end }: { now: Date; end: Date },
): Promise<typeof rateLimits.$inferSelect> {
  const isOpen = gt(rateLimits.expires_at, now);
  return db
    .insert(rateLimits)
    .values({ key_hash: keyHash, hits: 1, expires_at: end })
    .onConflictDoUpdate({
      target: rateLimits.key_hash,
      set: {
        hits: sql`case when ${isOpen} then ${rateLimits.hits} + 1 else 1 end`,
        expires_at: sql`case when ${isOpen} then ${rateLimits.expires_at} else excluded.expires_at end`,
      },
    })
    .returning()
    .then(onlyRow);
}

export async function uncountHit(db: Executor, keyHash: string): Promise<void> {
  await db
    .update(rateLimits)
    .set({ hits: sql`greatest(${rateLimits.hits} - 1, 0)` })
    .where(eq(rateLimits.key_hash, keyHash));
}
