import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Executor } from '../db/database';
import { preparedOnce } from '../db/queries';
import { profiles, sessions } from '../db/schema';

type SessionRow = typeof sessions.$inferSelect;

export interface FoundSession {
  user_id: string;
  expires_at: Date;
  /** The learner's, read here so that a poll with nothing new needs no second query. */
  revision: number;
}

const selectSession = preparedOnce((db) =>
  db
    .select({
      user_id: sessions.user_id,
      expires_at: sessions.expires_at,
      revision: profiles.revision,
    })
    .from(sessions)
    .innerJoin(profiles, and(eq(profiles.id, sessions.user_id), isNull(profiles.deleted_at)))
    .where(eq(sessions.token_hash, sql.placeholder('tokenHash')))
    .prepare('select_session'),
);

export async function findSession(
  db: Executor,
  tokenHash: string,
): Promise<FoundSession | undefined> {
  const [session] = await selectSession(db).execute({ tokenHash });
  return session;
}

export async function insertSession(db: Executor, session: SessionRow): Promise<void> {
  await db.insert(sessions).values(session);
}

export async function extendSession(db: Executor, tokenHash: string, until: Date): Promise<void> {
  await db.update(sessions).set({ expires_at: until }).where(eq(sessions.token_hash, tokenHash));
}

export async function deleteSession(db: Executor, tokenHash: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.token_hash, tokenHash));
}
