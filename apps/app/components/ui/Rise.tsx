import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

const timing = { animationDuration: 250, animationTimingFunction: 'ease-out' } as const;
const entrances = css.create({
  fade: { ...timing, animationName: css.keyframes({ from: { opacity: 0 } }) },
  rise: {
    ...timing,
    animationName: css.keyframes({ from: { opacity: 0, transform: [{ translateY: 20 }] } }),
  },
});

/** Fades and lifts its content into place. */
export function Rise(props: ViewProps): ReactNode {
  return (
    <Animated.View style={useReducedMotion() ? entrances.fade : entrances.rise}>
      <View {...props} />
    </Animated.View>
  );
}
