import type { LessonProgress } from '@datacairn/core/progress';
import type { Activity, Changes, Snippet } from '@datacairn/core/sync';
import { and, eq, gt, inArray, sql, type SQL } from 'drizzle-orm';
import { compact, uniq } from 'es-toolkit';
import { batched } from '../db/batched';
import type { Executor } from '../db/database';
import { activityLog, labSteps, lessonProgress, lessons, snippets } from '../db/schema';

/** Rows of one kind in one reply. */
const PAGE_SIZE = 1000;

export interface LessonRecord {
  id: string;
  labIds: string[];
  labNumbers: number[];
  progress: LessonProgress | undefined;
}

export interface ChangesPage {
  changes: Changes;
  /** The revision up to which this page is whole, when more rows may follow. */
  cutAt: number | undefined;
}

function toProgress(row: typeof lessonProgress.$inferSelect): LessonProgress {
  const { lesson_id, status, labs_passed, last_code, code_updated_at, quiz_best } = row;
  const updated_at = row.updated_at.toISOString();
  return { lesson_id, status, labs_passed, last_code, code_updated_at, quiz_best, updated_at };
}

const labsOfLesson = sql`from ${labSteps} where ${labSteps.lesson_id} = ${lessons.id}`;

const findLessonRecord = batched<{ userId: string; lessonId: string }, LessonRecord | undefined>(
  (db) => {
    const [users, lessonIds] = [sql.placeholder('userIds'), sql.placeholder('lessonIds')];
    const query = db
      .select({
        id: lessons.id,
        // The driver reads JSON faster than arrays.
        labIds: sql<string[]>`to_json(array(select ${labSteps.id} ${labsOfLesson}))`,
        labNumbers: sql<number[]>`to_json(array(select ${labSteps.number} ${labsOfLesson}))`,
        progress: lessonProgress,
      })
      .from(
        sql`unnest(${users}::uuid[], ${lessonIds}::uuid[]) with ordinality as wanted (learner, lesson, place)`,
      )
      .leftJoin(lessons, eq(lessons.id, sql`wanted.lesson`))
      .leftJoin(
        lessonProgress,
        and(
          eq(lessonProgress.user_id, sql`wanted.learner`),
          eq(lessonProgress.lesson_id, sql`wanted.lesson`),
        ),
      )
      .orderBy(sql`wanted.place`)
      .prepare('find_lesson_records');

    return async (wanted) => {
      const rows = await query.execute({
        userIds: wanted.map(({ userId }) => userId),
        lessonIds: wanted.map(({ lessonId }) => lessonId),
      });
      return rows.map(({ id, progress, ...labs }) =>
        id === null
          ? undefined
          : { id, ...labs, progress: progress ? toProgress(progress) : undefined },
      );
    };
  },
);

/** Each of these lessons that exists, with its labs and the learner's progress on it. */
export async function findLessonRecords(
  db: Executor,
  userId: string,
  lessonIds: string[],
): Promise<LessonRecord[]> {
  const records = uniq(lessonIds).map((lessonId) => findLessonRecord(db, { userId, lessonId }));
  return compact(await Promise.all(records));
}

export async function findActivity(
  db: Executor,
  userId: string,
  ids: string[],
): Promise<Activity[]> {
  if (ids.length === 0) return [];
  const where = and(eq(activityLog.user_id, userId), inArray(activityLog.id, ids));
  return (await db.query.activityLog.findMany({ where })).map(({ value }) => value);
}

export async function findSnippets(
  db: Executor,
  userId: string,
  ids: string[],
): Promise<Snippet[]> {
  if (ids.length === 0) return [];
  const where = and(eq(snippets.user_id, userId), inArray(snippets.id, ids));
  return (await db.query.snippets.findMany({ where })).map(({ value }) => value);
}

export function countStored(
  db: Executor,
  userId: string,
  list: 'activity' | 'snippets',
): Promise<number> {
  const table = { activity: activityLog, snippets }[list];
  return db.$count(table, eq(table.user_id, userId));
}

export async function listChanges(
  db: Executor,
  userId: string,
  since: number,
): Promise<ChangesPage> {
  function page(table: typeof lessonProgress | typeof activityLog | typeof snippets): {
    where: SQL | undefined;
    orderBy: SQL;
    limit: number;
  } {
    const where = and(eq(table.user_id, userId), gt(table.revision, since));
    return { where, orderBy: sql`${table.revision}`, limit: PAGE_SIZE };
  }

  const lists = await Promise.all([
    db.query.lessonProgress.findMany(page(lessonProgress)),
    db.query.activityLog.findMany(page(activityLog)),
    db.query.snippets.findMany(page(snippets)),
  ]);
  const [progressRows, activityRows, snippetRows] = lists;
  const cuts = lists.flatMap((rows) => rows[PAGE_SIZE - 1]?.revision ?? []);
  return {
    changes: {
      items: progressRows.map(toProgress),
      activity: activityRows.map(({ value }) => value),
      snippets: snippetRows.map(({ value }) => value),
    },
    cutAt: cuts.length > 0 ? Math.min(...cuts) : undefined,
  };
}
