import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FIXED_COLOURS } from '@/src/theme/colours';

const STOPS = [FIXED_COLOURS.action, FIXED_COLOURS['action-deep']] as const;

/** Paints its parent with the emerald gradient. */
export function ActionFill({ radius = 999 }: { radius?: number }): ReactNode {
  return (
    <LinearGradient
      colors={STOPS}
      start={[0, 0]}
      end={[1, 1]}
      style={[StyleSheet.absoluteFill, { borderRadius: radius }]}
    />
  );
}
