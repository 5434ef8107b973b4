import { hasPro } from '@datacairn/core/access';
import { entitlementSchema, type Entitlement } from '@datacairn/core/api';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { clock } from '@/src/sync/clock';
import { cachedQuery } from './cached-query';
import { REFRESH_INTERVAL_MS } from './client';

export interface EntitlementSource {
  getEntitlement: () => Promise<Entitlement>;
}

let source: EntitlementSource;

export function setEntitlementSource(billing: EntitlementSource): void {
  source = billing;
}

export const entitlementQuery = cachedQuery({
  key: ['entitlement'],
  schema: entitlementSchema,
  fetch: () => source.getEntitlement(),
});

export function useEntitlement(): UseQueryResult<Entitlement> {
  return useQuery({
    ...entitlementQuery,
    refetchOnWindowFocus: 'always',
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}

export function useHasPro(): boolean {
  const { data } = useEntitlement();
  return data !== undefined && hasPro(data, new Date(clock.now()));
}
