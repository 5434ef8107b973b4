import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { Entrance } from '@/components/motion';

/** A view that fades and lifts into place. */
export function Rise(props: ViewProps): ReactNode {
  return (
    <Entrance>
      <View {...props} />
    </Entrance>
  );
}
