import { streakOf, type Streak } from '@datacairn/core/practice';
import { useMemo } from 'react';
import { useWorkStore } from '@/src/stores/work.store';
import { useToday } from './use-today';

export function useStreak(): Streak & { today: string } {
  const activity = useWorkStore((state) => state.activity);
  const today = useToday();
  return useMemo(() => ({ ...streakOf(Object.values(activity), today), today }), [activity, today]);
}
