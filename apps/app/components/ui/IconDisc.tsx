import type { ReactNode } from 'react';
import { View } from 'react-native';

import { classes } from '@/src/lib/classes';
import { TONES, type Tone } from '@/src/theme/tones';

import { Icon, type IconName } from './Icon';

interface IconDiscProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  className?: string;
}

export function IconDisc({ icon, tone = 'brand', size = 48, className }: IconDiscProps): ReactNode {
  return (
    <View
      className={classes('items-center justify-center rounded-full', TONES[tone].tint, className)}
      style={{ width: size, height: size }}
    >
      <Icon name={icon} size={Math.round(size * 0.46)} colour={TONES[tone].colour} />
    </View>
  );
}
