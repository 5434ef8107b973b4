import { NO_ENTITLEMENT } from '@datacairn/core/access';
import type { Entitlement } from '@datacairn/core/api';
import { eq, lte, sql } from 'drizzle-orm';
import type { Executor } from '../db/database';
import { replaceRow } from '../db/queries';
import { entitlements, seenWebhooks } from '../db/schema';

export type Subscription = Entitlement & { customer_ref: string | null };

export async function findSubscription(
  db: Executor,
  userId: string,
): Promise<Subscription | undefined> {
  const row = await db.query.entitlements.findFirst({
    columns: { user_id: false, occurred_at: false },
    where: eq(entitlements.user_id, userId),
  });
  return row && { ...row, current_period_end: row.current_period_end?.toISOString() ?? null };
}

export async function entitlementOf(db: Executor, userId: string): Promise<Entitlement> {
  return (await findSubscription(db, userId)) ?? NO_ENTITLEMENT;
}

/** Changes nothing when a later event has been applied. */
export async function saveEntitlement(
  db: Executor,
  row: typeof entitlements.$inferInsert,
): Promise<void> {
  await db
    .insert(entitlements)
    .values(row)
    .onConflictDoUpdate({
      target: entitlements.user_id,
      set: {
        ...replaceRow(entitlements),
        customer_ref: sql`coalesce(excluded.customer_ref, ${entitlements.customer_ref})`,
      },
      setWhere: lte(entitlements.occurred_at, row.occurred_at),
    });
}

/** False when the webhook has been seen before. */
export async function claimWebhook(
  db: Executor,
  webhook: typeof seenWebhooks.$inferSelect,
): Promise<boolean> {
  const claimed = await db.insert(seenWebhooks).values(webhook).onConflictDoNothing().returning();
  return claimed.length > 0;
}
