import { useSyncExternalStore } from 'react';
import { clock } from '@/src/sync/clock';
import { localDay } from '@/src/sync/edits';

// Looking often, unlike a timer set for midnight, also catches a new time zone or a corrected clock.
const LOOK_EVERY_MS = 1000;

function subscribe(onChange: () => void): () => void {
  const timer = setInterval(onChange, LOOK_EVERY_MS);
  return () => clearInterval(timer);
}

/** The date where the learner is, such as 2027-01-08. */
export function useToday(): string {
  return useSyncExternalStore(subscribe, () => localDay(clock.now()));
}
