import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { persistQueries } from '@/src/queries/cached-query';
import { setEntitlementSource, type EntitlementSource } from '@/src/queries/entitlement';
import { setApiUrl } from '@/src/services/http';
import { useConnectionStore } from '@/src/stores/connection.store';
import { clock } from '@/src/sync/clock';
import { currentAccount, restoreSession, watchSession } from '@/src/sync/session';
import { watchConnection } from './connection';
import { watchContent } from './content-updates';
import { abortDownloadsOnSignOut } from './course-download';

interface DataLayerOptions {
  /** Ends in /api. */
  apiUrl: string;
  billing: EntitlementSource;
}

function refreshOnReconnect(): () => void {
  // The browser's own events would report a Wi-Fi login page as online.
  onlineManager.setEventListener(() => undefined);
  return useConnectionStore.subscribe(({ online }) => {
    onlineManager.setOnline(online);
    if (online) currentAccount()?.reconnected();
  });
}

function refreshInForeground(): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    currentAccount()?.setForeground(state === 'active');
  });
  return () => subscription.remove();
}

/** Starts storage, sync and caching; the session store says when it is ready. Returns how to stop. */
export function startDataLayer({ apiUrl, billing }: DataLayerOptions): () => void {
  setApiUrl(apiUrl);
  setEntitlementSource(billing);
  const stops = [
    persistQueries(),
    watchContent(),
    watchSession(),
    abortDownloadsOnSignOut(),
    refreshOnReconnect(),
    refreshInForeground(),
    watchConnection(apiUrl),
  ];
  void clock.restore().then(restoreSession);
  return () => stops.forEach((stop) => stop());
}
