import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { classes } from '@/src/lib/classes';
import { useColours } from '@/src/theme/colours';

import { Skeleton } from './Skeleton';

interface LoadingStateProps {
  /** The heights of the blocks that are about to appear. */
  blocks?: number[];
  className?: string;
}

export function LoadingState({ blocks = [56, 220, 120], className }: LoadingStateProps): ReactNode {
  const { t } = useTranslation();
  const colours = useColours();
  return (
    <View className={classes('gap-3', className)}>
      {blocks.map((height, index) => (
        <Skeleton key={index} height={height} />
      ))}
      <View className="absolute inset-0 items-center justify-center">
        <ActivityIndicator aria-label={t('common.loading')} color={colours.brand} />
      </View>
    </View>
  );
}
