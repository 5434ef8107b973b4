import type { Changes } from '@datacairn/core/sync';
import { and, eq, getTableColumns, isNull, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Executor } from '../db/database';
import { preparedOnce, replaceRow } from '../db/queries';
import { activityLog, lessonProgress, profiles, snippets } from '../db/schema';

/** The rows in a JSON parameter, or none unless the revision was claimed. */
function claimedRows(table: PgTable, parameter: keyof Changes): SQL {
  const columns = Object.values(getTableColumns(table)).map(({ name }) => sql.identifier(name));
  return sql`select ${sql.join(columns, sql`, `)}
    from jsonb_populate_recordset(null::${table}, ${sql.placeholder(parameter)})
    where exists (select from claimed)`;
}

const writeChanges = preparedOnce((db) => {
  const claimed = db.$with('claimed').as(
    db
      .update(profiles)
      .set({ revision: sql`${sql.placeholder('nextRevision')}` })
      .where(
        and(
          eq(profiles.id, sql.placeholder('userId')),
          eq(profiles.revision, sql.placeholder('revision')),
          isNull(profiles.deleted_at),
        ),
      )
      .returning({ id: profiles.id }),
  );
  const savedItems = db.$with('saved_items').as(
    db
      .insert(lessonProgress)
      .select(claimedRows(lessonProgress, 'items'))
      .onConflictDoUpdate({
        target: [lessonProgress.user_id, lessonProgress.lesson_id],
        set: replaceRow(lessonProgress),
      }),
  );
  const savedActivity = db
    .$with('saved_activity')
    .as(db.insert(activityLog).select(claimedRows(activityLog, 'activity')));
  const savedSnippets = db.$with('saved_snippets').as(
    db
      .insert(snippets)
      .select(claimedRows(snippets, 'snippets'))
      .onConflictDoUpdate({ target: [snippets.user_id, snippets.id], set: replaceRow(snippets) }),
  );
  return db
    .with(claimed, savedItems, savedActivity, savedSnippets)
    .select()
    .from(claimed)
    .prepare('write_changes');
});

/**
 * Stores the changes, in one statement, if the learner is still at `revision`; else nothing.
 * Each write starts from the committed revision of the last, so revisions become visible in order
 * and a cursor can never pass a write that has yet to commit.
 */
export async function saveChangesAt(
  db: Executor,
  userId: string,
  revision: number,
  changes: Changes,
): Promise<boolean> {
  let nextRevision = revision;
  function toJson(rows: object[]): string {
    return JSON.stringify(
      rows.map((row) => ({ ...row, user_id: userId, revision: ++nextRevision })),
    );
  }

  const rows = {
    items: toJson(changes.items),
    activity: toJson(changes.activity.map((value) => ({ id: value.id, value }))),
    snippets: toJson(changes.snippets.map((value) => ({ id: value.id, value }))),
  };
  const claimed = await writeChanges(db).execute({ ...rows, userId, revision, nextRevision });
  return claimed.length > 0;
}
