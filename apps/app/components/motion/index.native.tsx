import type { ReactNode } from 'react';
import Animated, {
  css,
  FadeIn,
  FadeInDown,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  withSpring,
} from 'react-native-reanimated';

import type { MotionProps, SlideProps } from './types';

export { useReducedMotion };

const FADE = FadeIn.duration(250).reduceMotion(ReduceMotion.Never);
const RISE = FadeInDown.duration(250);
const SPRING = { damping: 20, stiffness: 150, mass: 1 };
const PULSE = {
  animationName: css.keyframes({ to: { opacity: 0.5 } }),
  animationDuration: 1000,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

export function Entrance({ children }: MotionProps): ReactNode {
  return <Animated.View entering={useReducedMotion() ? FADE : RISE}>{children}</Animated.View>;
}

export function Pulse({ children }: MotionProps): ReactNode {
  return <Animated.View style={PULSE}>{children}</Animated.View>;
}

export function Slide({ width, offset, children }: SlideProps): ReactNode {
  const position = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(offset, SPRING) }],
  }));
  return <Animated.View style={[{ width }, position]}>{children}</Animated.View>;
}
