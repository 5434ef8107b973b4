import { LOGO_GRID, LOGO_STONES, PRODUCT_NAME } from '@datacairn/core/brand';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Text } from '@/components/ui/Text';

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${LOGO_GRID} ${LOGO_GRID}`}>
      {LOGO_STONES.map((stone) => (
        <Rect key={stone.y} {...stone} />
      ))}
    </Svg>
  );
}

export function Wordmark(): ReactNode {
  return (
    <View className="flex-row items-center gap-2">
      <Logo size={44} />
      <Text variant="title" language="en">
        {PRODUCT_NAME}
      </Text>
    </View>
  );
}
