import { and, eq, isNull, type SQL } from 'drizzle-orm';
import type { Executor } from '../db/database';
import { onlyRow } from '../db/queries';
import {
  activityLog,
  certificates,
  entitlements,
  examAttempts,
  lessonProgress,
  profiles,
  sessions,
  snippets,
} from '../db/schema';

export type ProfileRow = typeof profiles.$inferSelect;
export type NewProfile = Pick<ProfileRow, 'locale' | 'created_at'> & { email: string };

function isLive(id: string): SQL | undefined {
  return and(eq(profiles.id, id), isNull(profiles.deleted_at));
}

export function findProfile(db: Executor, id: string): Promise<ProfileRow | undefined> {
  return db.query.profiles.findFirst({ where: isLive(id) });
}

async function lockProfileWhere(tx: Executor, where?: SQL): Promise<ProfileRow | undefined> {
  const [profile] = await tx.select().from(profiles).where(where).for('no key update');
  return profile;
}

/** Holds off every other write for this learner until the transaction ends. */
export function lockProfile(tx: Executor, id: string): Promise<ProfileRow | undefined> {
  return lockProfileWhere(tx, isLive(id));
}

export function lockLinkedProfile(tx: Executor, subject: string): Promise<ProfileRow | undefined> {
  return lockProfileWhere(tx, eq(profiles.auth_subject, subject));
}

/** Does nothing when the address or the Google id has a profile. */
export async function insertProfileIfNew(
  db: Executor,
  profile: typeof profiles.$inferInsert,
): Promise<void> {
  await db.insert(profiles).values(profile).onConflictDoNothing();
}

export function findOrCreateProfile(db: Executor, profile: NewProfile): Promise<ProfileRow> {
  return db
    .insert(profiles)
    .values(profile)
    .onConflictDoUpdate({ target: profiles.email, set: { email: profile.email } })
    .returning()
    .then(onlyRow);
}

export function updateProfile(
  db: Executor,
  id: string,
  changes: Partial<ProfileRow>,
): Promise<ProfileRow> {
  return db
    .update(profiles)
    .set({ id, ...changes })
    .where(eq(profiles.id, id))
    .returning()
    .then(onlyRow);
}

/** Leaves only the bare profile row and its revoked, nameless certificates. */
export async function eraseProfile(tx: Executor, id: string, now: Date): Promise<void> {
  for (const table of [
    sessions,
    lessonProgress,
    activityLog,
    snippets,
    examAttempts,
    entitlements,
  ]) {
    await tx.delete(table).where(eq(table.user_id, id));
  }
  await tx
    .update(certificates)
    .set({ issued_name: '', revoked: true })
    .where(eq(certificates.user_id, id));
  await updateProfile(tx, id, {
    email: null,
    auth_subject: null,
    display_name: null,
    goal: null,
    deleted_at: now,
  });
}
