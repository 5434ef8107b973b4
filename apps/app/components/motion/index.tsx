// On the web these are CSS, which spares the first page Reanimated's 130 KB.
import { useSyncExternalStore, type ReactNode } from 'react';
import { View } from 'react-native';

import type { MotionProps, SlideProps } from './types';

const reducedMotion = matchMedia('(prefers-reduced-motion: reduce)');

function subscribe(onChange: () => void): () => void {
  reducedMotion.addEventListener('change', onChange);
  return () => reducedMotion.removeEventListener('change', onChange);
}

export function useReducedMotion(): boolean {
  return useSyncExternalStore(subscribe, () => reducedMotion.matches);
}

export function Entrance({ children }: MotionProps): ReactNode {
  return (
    <View className="web:motion-safe:animate-rise web:motion-reduce:animate-fade">{children}</View>
  );
}

export function Pulse({ children }: MotionProps): ReactNode {
  return <View className="web:animate-pulse">{children}</View>;
}

export function Slide({ width, offset, children }: SlideProps): ReactNode {
  return (
    <View
      className="web:motion-safe:transition-transform web:motion-safe:duration-300 web:motion-safe:ease-spring"
      style={{ width, transform: [{ translateX: offset }] }}
    >
      {children}
    </View>
  );
}
