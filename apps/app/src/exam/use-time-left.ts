import { useTicking } from '@/src/hooks/use-ticking';

import { examNow } from './exam-clock';

/** Milliseconds until a time on the server's clock, never below zero. */
export function useTimeLeft(endsAt: string): number {
  useTicking();
  return Math.max(0, Date.parse(endsAt) - examNow());
}
