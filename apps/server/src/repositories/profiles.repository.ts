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

function isLive(id: string): SQL | undefined {
  return and(eq(profiles.id, id), isNull(profiles.deleted_at));
}

export function findProfile(db: Executor, id: string): Promise<ProfileRow | undefined> {
  return db.query.profiles.findFirst({ where: isLive(id) });
}

export function findProfileBy(
  db: Executor,
  key: 'email' | 'auth_subject',
  value: string,
): Promise<ProfileRow | undefined> {
  return db.query.profiles.findFirst({ where: eq(profiles[key], value) });
}

/** Holds off every other write for this learner until the transaction ends. */
export async function lockProfile(tx: Executor, id: string): Promise<ProfileRow | undefined> {
  const [profile] = await tx.select().from(profiles).where(isLive(id)).for('no key update');
  return profile;
}

export function findOrCreateProfile(
  db: Executor,
  profile: Pick<ProfileRow, 'locale' | 'created_at'> & { email: string },
): Promise<ProfileRow> {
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
