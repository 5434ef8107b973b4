import { plansSchema, type Plans } from '@datacairn/core/api';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getPlans } from '@/src/services/billing.service';

import { cachedQuery } from './cached-query';

const plansQuery = cachedQuery({ key: ['plans'], schema: plansSchema, fetch: getPlans });

export function usePlans(): UseQueryResult<Plans> {
  return useQuery(plansQuery);
}
