import type { Changes } from '@datacairn/core/sync';
import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { mapValues, uniqBy } from 'es-toolkit';
import { batched } from '../db/batched';
import { replaceRow } from '../db/queries';
import { activityLog, lessonProgress, profiles, snippets } from '../db/schema';

interface Write {
  userId: string;
  /** The learner's revision from before the stored rows were read. */
  revision: number;
  changes: Changes;
}

// Skipping a locked learner keeps one from stalling the others, and two batches from deadlocking.
const claimRevisions = sql`
  update ${profiles} set revision = unchanged.next
  from (
    select id, next from ${profiles}
    join unnest(
      ${sql.placeholder('userIds')}::uuid[],
      ${sql.placeholder('revisions')}::bigint[],
      ${sql.placeholder('nextRevisions')}::bigint[]
    ) as claim (id, revision, next) using (id, revision)
    where deleted_at is null
    for no key update of ${profiles} skip locked
  ) as unchanged
  where ${profiles.id} = unchanged.id
  returning ${profiles.id}`;

/** Of the rows in a JSON parameter, those whose learner's revision was claimed. */
function claimedRows(table: PgTable, parameter: keyof Changes): SQL {
  const columns = Object.values(getTableColumns(table)).map(({ name }) => sql.identifier(name));
  return sql`select ${sql.join(columns, sql`, `)}
    from jsonb_populate_recordset(null::${table}, ${sql.placeholder(parameter)})
    where user_id in (select id from claimed)`;
}

/** Gives each row the next of its learner's revisions. */
function toParameters(writes: Write[]): Record<string, unknown> {
  const rows: Record<keyof Changes, object[]> = { items: [], activity: [], snippets: [] };
  const nextRevisions: number[] = [];
  for (const { userId: user_id, revision: from, changes } of writes) {
    let revision = from;
    for (const item of changes.items) rows.items.push({ ...item, user_id, revision: ++revision });
    for (const list of ['activity', 'snippets'] as const) {
      for (const value of changes[list]) {
        rows[list].push({ id: value.id, value, user_id, revision: ++revision });
      }
    }
    nextRevisions.push(revision);
  }
  return {
    ...mapValues(rows, (list) => JSON.stringify(list)),
    userIds: writes.map(({ userId }) => userId),
    revisions: writes.map(({ revision }) => revision),
    nextRevisions,
  };
}

/**
 * Stores the changes if the learner is still at `revision`, and says whether it did.
 * Each write starts from the committed revision of the last, so revisions become visible in order
 * and a cursor can never pass a write that has yet to commit.
 */
export const saveChanges = batched<Write, boolean>((db) => {
  const claimed = db.$with('claimed', { id: sql<string>`id`.as('id') }).as(claimRevisions);
  const saveItems = db
    .insert(lessonProgress)
    .select(claimedRows(lessonProgress, 'items'))
    .onConflictDoUpdate({
      target: [lessonProgress.user_id, lessonProgress.lesson_id],
      set: replaceRow(lessonProgress),
    });
  const saveActivity = db.insert(activityLog).select(claimedRows(activityLog, 'activity'));
  const saveSnippets = db
    .insert(snippets)
    .select(claimedRows(snippets, 'snippets'))
    .onConflictDoUpdate({ target: [snippets.user_id, snippets.id], set: replaceRow(snippets) });
  const query = db
    .with(
      claimed,
      db.$with('saved_items').as(saveItems),
      db.$with('saved_activity').as(saveActivity),
      db.$with('saved_snippets').as(saveSnippets),
    )
    .select()
    .from(claimed)
    .prepare('save_changes');

  return async (writes) => {
    // Two writes of one learner cannot both start from the same revision.
    const firsts = uniqBy(writes, ({ userId }) => userId);
    const saved = new Set((await query.execute(toParameters(firsts))).map(({ id }) => id));
    return writes.map((write) => saved.has(write.userId) && firsts.includes(write));
  };
});
