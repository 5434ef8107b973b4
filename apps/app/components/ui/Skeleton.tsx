import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { css } from 'react-native-reanimated';

const pulse = {
  animationName: css.keyframes({ to: { opacity: 0.45 } }),
  animationDuration: 900,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

export function Skeleton({ height }: { height: number }): ReactNode {
  return (
    <Animated.View aria-hidden style={pulse}>
      <View className="rounded-cover bg-sunken" style={{ height }} />
    </Animated.View>
  );
}
