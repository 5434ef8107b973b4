import type { Locale } from '@datacairn/core/locale';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Executor } from '../db/database';
import { replaceRow } from '../db/queries';
import { signInCodes, usedNonces } from '../db/schema';

type CodeRow = typeof signInCodes.$inferSelect;

export async function replaceCode(db: Executor, code: CodeRow): Promise<void> {
  await db
    .insert(signInCodes)
    .values(code)
    .onConflictDoUpdate({ target: signInCodes.email_hash, set: replaceRow(signInCodes) });
}

/**
 * Spends one try, or the code if it is right, and then gives the language it was sent in.
 * One statement does both, so racing tries are all counted and only one can win.
 */
export async function redeemCode(
  db: Executor,
  { email_hash, code_hash }: Pick<CodeRow, 'email_hash' | 'code_hash'>,
  now: Date,
): Promise<Locale | undefined> {
  const isRight = eq(signInCodes.code_hash, code_hash);
  const [tried] = await db
    .update(signInCodes)
    .set({ tries_left: sql`case when ${isRight} then 0 else ${signInCodes.tries_left} - 1 end` })
    .where(
      and(
        eq(signInCodes.email_hash, email_hash),
        gt(signInCodes.tries_left, 0),
        gt(signInCodes.expires_at, now),
      ),
    )
    .returning();
  return tried?.code_hash === code_hash ? tried.locale : undefined;
}

/** False when the nonce has been used before. */
export async function claimNonce(
  db: Executor,
  nonce: typeof usedNonces.$inferSelect,
): Promise<boolean> {
  const claimed = await db.insert(usedNonces).values(nonce).onConflictDoNothing().returning();
  return claimed.length > 0;
}
