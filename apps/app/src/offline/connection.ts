import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import { Platform } from 'react-native';
import { z } from 'zod';
import { parseJson } from '@/src/storage/json';
import { setOnline, useConnectionStore } from '@/src/stores/connection.store';

const PROBE_WHILE_OFFLINE_MS = 3000;

const healthySchema = z.object({ status: z.literal('ok') });

function probe(): void {
  void refresh();
}

/** In Chromium, NetInfo listens for a new kind of connection but not for losing or regaining one. */
function watchBrowser(): () => void {
  const events = ['online', 'offline'];
  events.forEach((event) => window.addEventListener(event, probe));
  return () => events.forEach((event) => window.removeEventListener(event, probe));
}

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

  const unwatchBrowser = Platform.OS === 'web' ? watchBrowser() : undefined;

  let timer: ReturnType<typeof setTimeout> | undefined;
  const unwatchStore = useConnectionStore.subscribe(({ online }) => {
    clearTimeout(timer);
    if (!online) timer = setTimeout(probe, PROBE_WHILE_OFFLINE_MS);
  });

  return () => {
    unwatchNetwork();
    unwatchBrowser?.();
    unwatchStore();
    clearTimeout(timer);
  };
}
