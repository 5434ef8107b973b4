import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { classes } from '@/src/lib/classes';

export function Card({ className, ...rest }: ViewProps): ReactNode {
  return (
    <View
      className={classes('gap-3 rounded-card border border-line bg-card p-5', className)}
      {...rest}
    />
  );
}
