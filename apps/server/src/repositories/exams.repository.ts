import { and, desc, eq, isNull, lte } from 'drizzle-orm';
import type { Executor } from '../db/database';
import { onlyRow } from '../db/queries';
import { examAttempts } from '../db/schema';

export type AttemptRow = typeof examAttempts.$inferSelect;

export function findAttempt(
  db: Executor,
  userId: string,
  id: string,
): Promise<AttemptRow | undefined> {
  return db.query.examAttempts.findFirst({
    where: and(eq(examAttempts.user_id, userId), eq(examAttempts.id, id)),
  });
}

export function findLatestAttempt(
  db: Executor,
  userId: string,
  courseId: string,
): Promise<AttemptRow | undefined> {
  return db.query.examAttempts.findFirst({
    where: and(eq(examAttempts.user_id, userId), eq(examAttempts.course_id, courseId)),
    orderBy: desc(examAttempts.started_at),
  });
}

export function listOverdueAttempts(
  db: Executor,
  userId: string,
  now: Date,
): Promise<AttemptRow[]> {
  return db.query.examAttempts.findMany({
    where: and(
      eq(examAttempts.user_id, userId),
      isNull(examAttempts.submitted_at),
      lte(examAttempts.ends_at, now),
    ),
  });
}

export function insertAttempt(
  db: Executor,
  attempt: typeof examAttempts.$inferInsert,
): Promise<AttemptRow> {
  return db.insert(examAttempts).values(attempt).returning().then(onlyRow);
}

export function updateAttempt(
  db: Executor,
  id: string,
  changes: Partial<AttemptRow>,
): Promise<AttemptRow> {
  return db
    .update(examAttempts)
    .set(changes)
    .where(eq(examAttempts.id, id))
    .returning()
    .then(onlyRow);
}
