import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsWide } from '@/src/hooks/use-breakpoint';

interface SplitViewProps {
  aside: ReactNode;
  asideWidth: number;
  asideFirst?: boolean;
  children: ReactNode;
}

/** Content with a side column when wide, and the two stacked otherwise. */
export function SplitView({
  aside,
  asideWidth,
  asideFirst = false,
  children,
}: SplitViewProps): ReactNode {
  const isWide = useIsWide();
  const side = (
    <View
      className="gap-6 web:lg:sticky web:lg:top-4"
      style={isWide ? { width: asideWidth } : undefined}
    >
      {aside}
    </View>
  );
  return (
    <View className={isWide ? 'flex-row items-start gap-8' : 'gap-6'}>
      {asideFirst && side}
      <View className={isWide ? 'flex-1 gap-6' : 'gap-6'}>{children}</View>
      {!asideFirst && side}
    </View>
  );
}
