import { applyProgressItem, mergeProgress, type ProgressByLesson } from '@datacairn/core/progress';
import {
  mergeSnippet,
  type Activity,
  type Change,
  type Changes,
  type Snippet,
} from '@datacairn/core/sync';

type ById<T> = Readonly<Record<string, T>>;

/** Everything of a learner's that syncs. */
export interface Work {
  lessons: ProgressByLesson;
  activity: ById<Activity>;
  snippets: ById<Snippet>;
}

export const NO_WORK: Work = { lessons: {}, activity: {}, snippets: {} };

/** An untouched collection keeps its identity, so that screens which read it do not redraw. */
function mergeInto<Stored, Added>(
  stored: ById<Stored>,
  additions: readonly Added[],
  idOf: (added: Added) => string,
  merge: (known: Stored | undefined, added: Added) => Stored,
): ById<Stored> {
  if (additions.length === 0) return stored;
  const merged = { ...stored };
  for (const added of additions) merged[idOf(added)] = merge(merged[idOf(added)], added);
  return merged;
}

const ownId = ({ id }: { id: string }): string => id;

export function withServerChanges(work: Work, changes: Changes): Work {
  return {
    lessons: mergeInto(work.lessons, changes.items, (item) => item.lesson_id, mergeProgress),
    activity: mergeInto(work.activity, changes.activity, ownId, (known, added) => known ?? added),
    snippets: mergeInto(work.snippets, changes.snippets, ownId, mergeSnippet),
  };
}

export function withOwnChanges(work: Work, changes: readonly Change[]): Work {
  const lessons = mergeInto(
    work.lessons,
    changes.filter((change) => change.list === 'items'),
    ({ value }) => value.lesson_id,
    (known, { value, labNumbers }) =>
      applyProgressItem(known, value, { labNumbers, now: Date.parse(value.updated_at) }),
  );
  return withServerChanges(
    { ...work, lessons },
    {
      items: [],
      activity: changes.flatMap((change) => (change.list === 'activity' ? [change.value] : [])),
      snippets: changes.flatMap((change) => (change.list === 'snippets' ? [change.value] : [])),
    },
  );
}

export function asChanges(work: Work): Changes {
  return {
    items: Object.values(work.lessons),
    activity: Object.values(work.activity),
    snippets: Object.values(work.snippets),
  };
}

export function isEmpty({ items, activity, snippets }: Changes): boolean {
  return items.length + activity.length + snippets.length === 0;
}
