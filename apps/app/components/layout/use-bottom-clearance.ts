import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsWide } from '@/src/hooks/use-breakpoint';
import { useIsKeyboardOpen } from '@/src/hooks/use-is-keyboard-open';

const TAB_BAR_CLEARANCE = 100;

/** The space that the home bar and, inside a tab, the floating tab bar take. */
export function useBottomClearance(): number {
  const { bottom } = useSafeAreaInsets();
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  const isWide = useIsWide();
  if (useIsKeyboardOpen()) return 0;
  return bottom + (isInTab && !isWide ? TAB_BAR_CLEARANCE : 0);
}
