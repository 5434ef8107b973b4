import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { classes } from '@/src/lib/classes';
import { TONES, type Tone } from '@/src/theme/tones';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const LOOKS = {
  ...TONES,
  onArtwork: { tint: 'bg-black/60', text: 'text-white', colour: 'white' },
} as const;

interface BadgeProps extends ViewProps {
  label: string;
  tone?: Tone | 'onArtwork';
  icon?: IconName;
}

export function Badge({ label, tone = 'brand', icon, className, ...rest }: BadgeProps): ReactNode {
  const look = LOOKS[tone];
  return (
    <View
      className={classes(
        'max-w-full flex-row items-center gap-1.5 self-start rounded-full px-3 py-1',
        look.tint,
        className,
      )}
      {...rest}
    >
      {icon && <Icon name={icon} size={12} colour={look.colour} />}
      <Text variant="caption" className={classes('shrink', look.text)}>
        {label}
      </Text>
    </View>
  );
}
