import { QueryClient } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';

/** How often an open app looks for republished content or a changed subscription. */
export const REFRESH_INTERVAL_MS = 5 * millisecondsInMinute;

// Offline a call fails at once, with a message and a retry, where by default it would wait unseen.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: false,
      staleTime: millisecondsInMinute,
    },
    mutations: { networkMode: 'always' },
  },
});
