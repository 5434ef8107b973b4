import { useEffect, useReducer } from 'react';

/** Redraws the component every second. */
export function useTicking(): void {
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, 1000);
    return () => clearInterval(timer);
  }, []);
}
