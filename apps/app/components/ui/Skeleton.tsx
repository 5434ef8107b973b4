import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Pulse } from '@/components/motion';

export function Skeleton({ height }: { height: number }): ReactNode {
  return (
    <Pulse>
      <View className="rounded-cover bg-sunken" style={{ height }} />
    </Pulse>
  );
}
