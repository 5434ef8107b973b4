import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { classes } from '@/src/lib/classes';

import { Column, type ColumnWidth } from './Column';
import { useBottomClearance } from './use-bottom-clearance';

const DOUBLE_TAP_MS = 450;

export interface PinnedBarProps {
  /** The buttons have just replaced the one that was tapped, so a double tap must not reach them. */
  followsTap?: boolean;
  width?: ColumnWidth;
  className?: string;
  children: ReactNode;
}

/** The row of main actions at a screen's foot. */
export function PinnedBar({
  followsTap = false,
  width,
  className,
  children,
}: PinnedBarProps): ReactNode {
  const paddingBottom = useBottomClearance();
  const [isSettled, setIsSettled] = useState(false);

  useEffect(() => {
    if (!followsTap) return undefined;
    const timer = setTimeout(() => setIsSettled(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [followsTap]);

  return (
    <View
      className={classes(
        'border-t border-line bg-page',
        followsTap && !isSettled && 'pointer-events-none',
      )}
      style={{ paddingBottom }}
    >
      <Column
        width={width}
        className={classes('flex-row items-center flex-wrap gap-[12px] py-[12px]', className)}
      >
        {children}
      </Column>
    </View>
  );
}
