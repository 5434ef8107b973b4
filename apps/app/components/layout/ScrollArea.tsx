import type { ReactNode, Ref } from 'react';
import { ScrollView } from 'react-native';

import { classes } from '@/src/lib/classes';

import { Column, type ColumnWidth } from './Column';
import { useBottomClearance } from './use-bottom-clearance';

interface ScrollAreaProps {
  width?: ColumnWidth;
  className?: string;
  children: ReactNode;
  ref?: Ref<ScrollView>;
}

/** A screen's scrolling body. */
export function ScrollArea({ width, className, children, ref }: ScrollAreaProps): ReactNode {
  const paddingBottom = useBottomClearance();
  return (
    <ScrollView
      ref={ref}
      tabIndex={0}
      className="flex-1 web:!-outline-offset-2"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom, flexGrow: 1 }}
    >
      <Column width={width} className={classes('gap-6 pb-8 pt-4', className)}>
        {children}
      </Column>
    </ScrollView>
  );
}
