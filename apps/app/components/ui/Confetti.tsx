import { useState, type ReactNode } from 'react';
import { View, useWindowDimensions } from 'react-native';
import ConfettiCannon from 'react-native-confetti-cannon';

import { useReducedMotion } from '@/components/motion';
import { useColours } from '@/src/theme/colours';

/** One burst over its parent. */
export function Confetti(): ReactNode {
  const { width } = useWindowDimensions();
  const colours = useColours();
  const isStill = useReducedMotion();
  const [hasFallen, setHasFallen] = useState(false);

  if (isStill || hasFallen) return null;
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 overflow-hidden">
      <ConfettiCannon
        fadeOut
        count={70}
        origin={{ x: width / 2, y: -20 }}
        colors={[
          colours.accent,
          colours.action,
          colours['syntax-number'],
          colours['syntax-function'],
        ]}
        onAnimationEnd={() => setHasFallen(true)}
      />
    </View>
  );
}
