import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

export type PendingQuery = Pick<UseQueryResult, 'error'> & { refetch: () => unknown };

/** Stands in for a query that has no data yet. */
export function QueryState({
  query,
  blocks,
}: {
  query: PendingQuery;
  blocks?: number[];
}): ReactNode {
  return query.error ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <LoadingState blocks={blocks} />
  );
}
