import { useLayoutEffect, useRef, type RefObject } from 'react';
import type { ScrollView } from 'react-native';

/** A ref for a scroll view that returns to its top whenever `page` changes. */
export function useScrollReset(page: unknown): RefObject<ScrollView | null> {
  const ref = useRef<ScrollView>(null);
  useLayoutEffect(() => {
    ref.current?.scrollTo({ y: 0, animated: false });
  }, [page]);
  return ref;
}
