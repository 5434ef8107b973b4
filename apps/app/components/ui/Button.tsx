import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { classes } from '@/src/lib/classes';
import { useColours, type ColourToken } from '@/src/theme/colours';
import { ACTION_SHADOW } from '@/src/theme/shadows';

import { ActionFill } from './ActionFill';
import { Icon, type IconName } from './Icon';
import { Text, type TextVariant } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type Look = 'primary' | 'secondary' | 'ghost' | 'danger' | 'disabled';
type Size = 'small' | 'medium' | 'large';

const LOOKS: Record<Look, { frame: string; text: string; icon: ColourToken }> = {
  primary: { frame: 'bg-action', text: 'text-white', icon: 'white' },
  secondary: {
    frame: 'border-[1.5px] border-outline bg-card web:hover:bg-sunken',
    text: 'text-ink',
    icon: 'ink',
  },
  ghost: { frame: 'web:hover:bg-brand-tint', text: 'text-brand', icon: 'brand' },
  danger: { frame: 'bg-danger-tint', text: 'text-danger', icon: 'danger' },
  disabled: { frame: 'bg-sunken', text: 'text-ink-muted', icon: 'ink-muted' },
};

const SIZES: Record<Size, { frame: string; text: TextVariant; icon: number }> = {
  small: { frame: 'min-h-[44px] px-[16px]', text: 'small', icon: 16 },
  medium: { frame: 'min-h-[56px] px-[20px]', text: 'lead', icon: 20 },
  large: { frame: 'min-h-[64px] px-[24px]', text: 'card', icon: 22 },
};

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: Exclude<Look, 'disabled'>;
  size?: Size;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Shows a spinner and ignores presses, but keeps the keyboard's focus. */
  busy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'medium',
  icon,
  trailingIcon,
  busy = false,
  disabled,
  onPress,
  className,
  ...rest
}: ButtonProps): ReactNode {
  const colours = useColours();
  const look = LOOKS[disabled ? 'disabled' : variant];
  const measures = SIZES[size];
  const isFilled = look === LOOKS.primary;

  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => {
        if (!busy) onPress();
      }}
      className={classes(
        'max-w-full flex-row items-center justify-center gap-2 rounded-full py-1.5',
        measures.frame,
        look.frame,
        className,
      )}
      style={isFilled ? ACTION_SHADOW : undefined}
      {...rest}
    >
      {isFilled && <ActionFill />}
      {busy && <ActivityIndicator aria-hidden color={colours[look.icon]} />}
      {icon && !busy && <Icon name={icon} size={measures.icon} colour={look.icon} />}
      <Text
        variant={measures.text}
        typeface="heavy"
        className={classes('shrink text-center', look.text)}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={measures.icon} colour={look.icon} />}
    </Touchable>
  );
}
