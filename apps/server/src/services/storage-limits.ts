import { MAX_SNIPPETS, type CheckedPush, type Indexed, type Rejection } from '@datacairn/core/sync';
import { difference, partition, uniq } from 'es-toolkit';
import type { Executor } from '../db/database';
import { countStored } from '../repositories/progress.repository';
import type { Stored } from './merge-push';
import type { Learner } from './session.service';

/** Beyond years of daily study. They keep one account from filling the database. */
export const STORAGE_LIMITS = { activity: 200_000, snippets: MAX_SNIPPETS };

/** Rejects the new entries for which a learner has no room. What is stored can always be changed. */
export async function withinStorageLimits(
  db: Executor,
  learner: Pick<Learner, 'id' | 'revision'>,
  push: CheckedPush,
  stored: Stored,
): Promise<CheckedPush> {
  const rejected: Rejection[] = [...push.rejected];

  async function admit<Entry extends { id: string }>(
    list: keyof typeof STORAGE_LIMITS,
    entries: Indexed<Entry>[],
  ): Promise<Indexed<Entry>[]> {
    const limit = STORAGE_LIMITS[list];
    const storedIds = stored[list].map(({ id }) => id);
    const newIds = difference(uniq(entries.map(({ value }) => value.id)), storedIds);
    // Every row took a revision, so most learners need no count.
    if (newIds.length === 0 || learner.revision + newIds.length <= limit) return entries;

    const surplus = newIds.slice(Math.max(0, limit - (await countStored(db, learner.id, list))));
    const [refused, admitted] = partition(entries, ({ value }) => surplus.includes(value.id));
    const message = `An account is limited to ${limit} entries under ${list}`;
    rejected.push(...refused.map(({ index }) => ({ list, index, code: 'storage_full', message })));
    return admitted;
  }

  const activity = await admit('activity', push.activity);
  const snippets = await admit('snippets', push.snippets);
  return { ...push, activity, snippets, rejected };
}
