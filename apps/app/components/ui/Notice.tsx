import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { useAnnouncement } from '@/src/hooks/use-announcement';
import { classes } from '@/src/lib/classes';
import { TONES, type Tone } from '@/src/theme/tones';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const ICONS: Record<Tone, IconName> = {
  neutral: 'info',
  brand: 'check-circle',
  danger: 'x-circle',
  warning: 'alert-triangle',
  streak: 'zap',
};

interface NoticeProps extends ViewProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
}

/** A tinted panel that screen readers announce when it appears. */
export function Notice({
  tone = 'neutral',
  icon = ICONS[tone],
  title,
  message,
  className,
  children,
  ...rest
}: NoticeProps): ReactNode {
  useAnnouncement([title, message].join(' ').trim());
  return (
    <View
      role="alert"
      aria-live="polite"
      className={classes('flex-row gap-3 rounded-panel p-4', TONES[tone].tint, className)}
      {...rest}
    >
      <View className={title === undefined ? 'h-5 justify-center' : 'h-6 justify-center'}>
        <Icon name={icon} size={20} colour={TONES[tone].colour} />
      </View>
      <View className="flex-1 gap-1">
        {title !== undefined && (
          <Text typeface="heavy" className={TONES[tone].text}>
            {title}
          </Text>
        )}
        {message !== undefined && <Text variant="small">{message}</Text>}
        {children}
      </View>
    </View>
  );
}
