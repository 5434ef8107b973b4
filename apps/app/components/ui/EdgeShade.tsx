import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColours } from '@/src/theme/colours';

/** Shows that columns lie beyond its parent's end, since touch screens hide their scroll bars. */
export function EdgeShade({ isMirrored = false }: { isMirrored?: boolean }): ReactNode {
  const { outline } = useColours();
  const edge = isMirrored ? 0 : 1;
  return (
    <View className="pointer-events-none absolute inset-y-0 end-0 w-[20px]">
      <LinearGradient
        colors={[`${outline}00`, `${outline}55`]}
        start={{ x: 1 - edge, y: 0 }}
        end={{ x: edge, y: 0 }}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
