import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import { z } from 'zod';
import { parseJson } from '@/src/storage/json';
import { setOnline, useConnectionStore } from '@/src/stores/connection.store';

const PROBE_WHILE_OFFLINE_MS = 3000;

const healthySchema = z.object({ status: z.literal('ok') });

/** Keeps the connection store true by probing our own server. Returns how to stop. */
export function watchConnection(apiUrl: string): () => void {
  configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityShortTimeout: PROBE_WHILE_OFFLINE_MS,
    useNativeReachability: false,
    // Reported from here because NetInfo tells only of changes, and misses outages between probes.
    async reachabilityTest(response) {
      const healthy = parseJson(await response.text(), healthySchema) !== undefined;
      setOnline(healthy);
      return healthy;
    },
  });

  const unwatchNetwork = addEventListener(({ isConnected, isInternetReachable }) => {
    if (isConnected === false || isInternetReachable === false) setOnline(false);
  });

  let probe: ReturnType<typeof setTimeout> | undefined;
  const unwatchStore = useConnectionStore.subscribe(({ online }) => {
    clearTimeout(probe);
    if (!online) probe = setTimeout(() => void refresh(), PROBE_WHILE_OFFLINE_MS);
  });

  return () => {
    unwatchNetwork();
    unwatchStore();
    clearTimeout(probe);
  };
}
