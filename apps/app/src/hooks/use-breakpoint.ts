import { useWindowDimensions } from 'react-native';

export type Breakpoint = 'phone' | 'tablet' | 'wide';

export function useBreakpoint(): Breakpoint {
  const { width } = useWindowDimensions();
  if (width >= 1024) return 'wide';
  return width >= 768 ? 'tablet' : 'phone';
}

export function useIsWide(): boolean {
  return useBreakpoint() === 'wide';
}
