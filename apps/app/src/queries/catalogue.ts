import { canOpen } from '@datacairn/core/access';
import { catalogueSchema, type Catalogue, type Entitlement } from '@datacairn/core/api';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { contentService } from '@/src/services/content.service';
import { clock } from '@/src/sync/clock';
import { cachedQuery } from './cached-query';
import { REFRESH_INTERVAL_MS } from './client';
import { useEntitlement } from './entitlement';

export const catalogueQuery = cachedQuery({
  key: ['catalogue'],
  schema: catalogueSchema,
  fetch: contentService.getCatalogue,
});

function withLocks({ courses, datasets }: Catalogue, entitlement: Entitlement): Catalogue {
  const now = new Date(clock.now());
  const lock = <T extends { is_free: boolean }>(content: T): T => ({
    ...content,
    locked: !canOpen(content, entitlement, now),
  });
  return { courses: courses.map(lock), datasets: datasets.map(lock) };
}

/** `locked` follows the cached entitlement and the clock, so it is right offline too. */
export function useCatalogue(): UseQueryResult<Catalogue> {
  const { data: entitlement } = useEntitlement();
  return useQuery({
    ...catalogueQuery,
    refetchInterval: REFRESH_INTERVAL_MS,
    select: (catalogue) => (entitlement ? withLocks(catalogue, entitlement) : catalogue),
  });
}
