import { useEffect, useState } from 'react';
import { useOnline } from '@/src/stores/connection.store';
import { useSessionStore } from '@/src/stores/session.store';
import { useStorageFull } from '@/src/stores/space.store';
import { useWorkStore } from '@/src/stores/work.store';

/** Online, work normally leaves within seconds, which is not worth a banner. */
const OVERDUE_AFTER_MS = 15_000;
const SYNCED_SHOWN_FOR_MS = 3000;

export type SyncNotice = 'offline' | 'offlineUnsynced' | 'unsynced' | 'synced' | 'storageFull';

export function useSyncNotice(): SyncNotice | undefined {
  const online = useOnline();
  const storageFull = useStorageFull();
  const unsynced = useWorkStore((state) => state.unsynced > 0);
  const signedIn = useSessionStore((state) => state.session !== null);
  const [wasHeldUp, setWasHeldUp] = useState(false);
  // Signing out empties the store, but sends nothing.
  if (wasHeldUp && !signedIn) setWasHeldUp(false);

  useEffect(() => {
    const patience = online ? OVERDUE_AFTER_MS : 0;
    const timer = setTimeout(
      () => setWasHeldUp(unsynced),
      unsynced ? patience : SYNCED_SHOWN_FOR_MS,
    );
    return () => clearTimeout(timer);
  }, [online, unsynced]);

  if (storageFull) return 'storageFull';
  if (!online) return unsynced ? 'offlineUnsynced' : 'offline';
  if (wasHeldUp) return unsynced ? 'unsynced' : 'synced';
  return undefined;
}
