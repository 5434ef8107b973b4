import type { ReactNode } from 'react';
import { View } from 'react-native';

import { classes } from '@/src/lib/classes';

import { Column, type ColumnWidth } from './Column';
import { useBottomClearance } from './use-bottom-clearance';

interface PinnedBarProps {
  width?: ColumnWidth;
  className?: string;
  children: ReactNode;
}

/** The row of main actions at a screen's foot. */
export function PinnedBar({ width, className, children }: PinnedBarProps): ReactNode {
  const paddingBottom = useBottomClearance();
  return (
    <View className="border-t border-line bg-page" style={{ paddingBottom }}>
      <Column
        width={width}
        className={classes('flex-row items-center flex-wrap gap-[12px] py-[12px]', className)}
      >
        {children}
      </Column>
    </View>
  );
}
