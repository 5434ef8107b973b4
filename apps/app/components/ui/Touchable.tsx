import type { KeyboardEvent, ReactNode } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useReducedMotion } from '@/components/motion';
import { classes } from '@/src/lib/classes';
import { haptic, type HapticKind } from '@/src/lib/haptics';

export interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  onPress: () => void;
  feedback?: HapticKind;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const TOGGLED_BY_SPACE = new Set(['radio', 'checkbox', 'tab']);

/** The base of all that can be pressed: a role, a haptic tick and a visible press. */
export function Touchable({
  onPress,
  feedback = 'press',
  role = 'button',
  className,
  ...rest
}: TouchableProps): ReactNode {
  const isStill = useReducedMotion();

  function press(): void {
    haptic(feedback);
    onPress();
  }

  // react-native-web lets the space bar press buttons only.
  function onKeyDown(event: KeyboardEvent): void {
    if (event.key !== ' ' || rest.disabled) return;
    event.preventDefault();
    press();
  }
  const keys: object = Platform.OS === 'web' && TOGGLED_BY_SPACE.has(role) ? { onKeyDown } : {};

  return (
    <Pressable
      role={role}
      // Phones have no `aria-current`.
      aria-selected={Platform.OS !== 'web' && rest['aria-current'] ? true : undefined}
      onPress={press}
      className={classes(
        'active:opacity-80 web:transition web:duration-150',
        !isStill && 'scale-100 active:scale-[0.96]',
        className,
      )}
      {...keys}
      {...rest}
    />
  );
}
