import { Dimensions } from 'react-native';

import { useBreakpoint, type Breakpoint } from '@/src/hooks/use-breakpoint';

const SMALLEST_TABLET = 600;

/** A phone on its side is as wide as a tablet. The screen's size tells them apart, keyboard or not. */
export function useLabShape(): Breakpoint | 'sideways' {
  const breakpoint = useBreakpoint();
  const screen = Dimensions.get('screen');
  const isPhone = Math.min(screen.width, screen.height) < SMALLEST_TABLET;
  const isSideways = isPhone && Dimensions.get('window').width >= SMALLEST_TABLET;
  return isSideways && breakpoint !== 'wide' ? 'sideways' : breakpoint;
}
