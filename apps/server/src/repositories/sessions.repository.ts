import { and, eq, getTableColumns, isNull, sql } from 'drizzle-orm';
import { batched } from '../db/batched';
import type { Executor } from '../db/database';
import { profiles, sessions } from '../db/schema';

type SessionRow = typeof sessions.$inferSelect;

export interface FoundSession {
  user_id: string;
  expires_at: Date;
  /** The learner's, read here so that a poll with nothing new needs no second query. */
  revision: number;
}

export const findSession = batched<string, FoundSession | undefined>((db) => {
  const query = db
    .select({ ...getTableColumns(sessions), revision: profiles.revision })
    .from(sessions)
    .innerJoin(profiles, and(eq(profiles.id, sessions.user_id), isNull(profiles.deleted_at)))
    .where(sql`${sessions.token_hash} = any(${sql.placeholder('tokenHashes')})`)
    .prepare('find_sessions');

  return async (tokenHashes) => {
    const rows = await query.execute({ tokenHashes });
    const found = new Map(rows.map((row) => [row.token_hash, row]));
    return tokenHashes.map((tokenHash) => found.get(tokenHash));
  };
});

export async function insertSession(db: Executor, session: SessionRow): Promise<void> {
  await db.insert(sessions).values(session);
}

export async function extendSession(db: Executor, tokenHash: string, until: Date): Promise<void> {
  await db.update(sessions).set({ expires_at: until }).where(eq(sessions.token_hash, tokenHash));
}

export async function deleteSession(db: Executor, tokenHash: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.token_hash, tokenHash));
}

export async function deleteSessionsOf(db: Executor, userId: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.user_id, userId));
}
