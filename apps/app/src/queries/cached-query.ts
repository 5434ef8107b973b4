import type { DataTag, QueryKey } from '@tanstack/react-query';
import type { z } from 'zod';
import { Failure, ignoreFailure } from '@/src/services/failure';
import { jsonFiles } from '@/src/storage/large-store';
import { userStorage } from '@/src/storage/places';
import type { JsonStore } from '@/src/storage/types';
import { currentUserId, useSessionStore } from '@/src/stores/session.store';
import { queryClient } from './client';

type Key = readonly (string | number)[];

interface Definition<T> {
  key: Key;
  schema: z.ZodType<T>;
  fetch: (known: T | undefined) => Promise<T>;
  /** Spares the request when the device's copy is known to be the latest. */
  isCurrent?: (known: T) => boolean;
}

/** Options for `useQuery` and the query client's methods. */
export interface CachedQuery<T> {
  queryKey: DataTag<Key, T>;
  queryFn: () => Promise<T>;
  meta: { persisted: true };
  /** The device's copy, however old; only without one does it ask the server. */
  load: () => Promise<T>;
}

/** Structural sharing keeps an unchanged reply's identity, so it is not written twice. */
const onDevice = new WeakSet<object>();

export function replyFileName(key: QueryKey): string {
  return encodeURIComponent(key.join('.'));
}

function repliesOf(userId: string): JsonStore {
  return jsonFiles(userStorage(userId).replies);
}

/**
 * A query of the signed-in learner's that shows the device's copy while it asks the server. When
 * that fails it has both `data` and `error`, so screens look at `data` first.
 */
export function cachedQuery<T extends object>(definition: Definition<T>): CachedQuery<T> {
  const queryKey = definition.key as DataTag<Key, T>;

  async function restore(): Promise<T | undefined> {
    const userId = currentUserId();
    if (!userId) throw new Failure('unauthorised');
    if (!queryClient.getQueryData(queryKey)) {
      const stored = await repliesOf(userId).read(replyFileName(queryKey), definition.schema);
      if (userId !== currentUserId()) throw new Failure('cancelled');
      if (stored && !queryClient.getQueryData(queryKey)) {
        onDevice.add(stored);
        queryClient.setQueryData<T>(definition.key, stored, { updatedAt: 0 });
      }
    }
    return queryClient.getQueryData<T>(definition.key);
  }

  const query: CachedQuery<T> = {
    queryKey,
    meta: { persisted: true },
    async queryFn() {
      const known = await restore();
      return known && definition.isCurrent?.(known) ? known : definition.fetch(known);
    },
    load: async () => (await restore()) ?? queryClient.fetchQuery(query),
  };
  return query;
}

/** Rejects when storage is full. */
export async function storeReply(key: QueryKey, reply: object): Promise<void> {
  const userId = currentUserId();
  if (!userId) return;
  await repliesOf(userId).write(replyFileName(key), reply);
  onDevice.add(reply);
}

/** Writes cached queries to the device, and forgets them when their learner leaves. */
export function persistQueries(): () => void {
  const unwatchQueries = queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    const key = event.query.queryKey as QueryKey;
    const reply = queryClient.getQueryData<object>(key);
    if (event.query.meta?.persisted && reply && !onDevice.has(reply)) {
      storeReply(key, reply).catch(ignoreFailure);
    }
  });
  const unwatchSession = useSessionStore.subscribe(({ session }, before) => {
    if (before.session && before.session.profile.id !== session?.profile.id) queryClient.clear();
  });
  return () => {
    unwatchQueries();
    unwatchSession();
    queryClient.clear();
  };
}
