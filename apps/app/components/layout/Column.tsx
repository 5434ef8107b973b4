import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { classes } from '@/src/lib/classes';

const WIDTHS = { text: 'max-w-[784px]', page: 'max-w-[1280px]' };

export type ColumnWidth = keyof typeof WIDTHS;

/** Centres content between the page's gutters. */
export function Column({
  width = 'page',
  className,
  ...rest
}: ViewProps & { width?: ColumnWidth }): ReactNode {
  return (
    <View
      className={classes('w-full self-center px-[20px] lg:px-[32px]', WIDTHS[width], className)}
      {...rest}
    />
  );
}
