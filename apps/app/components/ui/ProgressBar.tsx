import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFormat } from '@/src/i18n/use-format';
import { classes } from '@/src/lib/classes';

import { Text } from './Text';

interface ProgressBarProps {
  /** From 0 to 100. */
  percent: number;
  /** What a screen reader calls the bar. */
  label: string;
  /** Stands beside the bar in place of the percentage. */
  figure?: string;
  hero?: boolean;
  className?: string;
}

export function ProgressBar({
  percent,
  label,
  figure,
  hero = false,
  className,
}: ProgressBarProps): ReactNode {
  const format = useFormat();
  return (
    <View className={classes('flex-row items-center gap-3', className)}>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(percent)}
        className={classes(
          'min-w-8 flex-1 flex-row overflow-hidden rounded-full bg-line',
          hero ? 'h-3' : 'h-1.5',
        )}
      >
        <View className="rounded-full bg-accent" style={{ width: `${percent}%` }} />
      </View>
      <Text variant={hero ? 'small' : 'caption'} typeface="bold" className="shrink text-ink-muted">
        {figure ?? format.percent(percent)}
      </Text>
    </View>
  );
}
