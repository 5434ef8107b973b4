import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { LeftToRight } from '@/components/ui/LeftToRight';
import { Text } from '@/components/ui/Text';
import { classes } from '@/src/lib/classes';

/** Text laid out in columns or drawn in boxes. */
const IS_LAID_OUT = /\S {3,}\S|[─│]/;

interface PlainTextProps {
  text: string;
  maxHeight: number;
  className?: string;
}

/** An engine's own text in a box that scrolls. It wraps unless that would break its layout. */
export function PlainText({ text, maxHeight, className }: PlainTextProps): ReactNode {
  const lines = (
    <Text selectable variant="code" className="p-3 text-xs leading-5">
      {text.trimEnd()}
    </Text>
  );
  return (
    <LeftToRight
      className={classes('overflow-hidden rounded-option border border-line bg-card', className)}
    >
      <ScrollView
        nestedScrollEnabled
        tabIndex={0}
        className="web:-outline-offset-2"
        style={{ maxHeight }}
      >
        {IS_LAID_OUT.test(text) ? (
          <ScrollView horizontal tabIndex={0} className="web:-outline-offset-2">
            {lines}
          </ScrollView>
        ) : (
          lines
        )}
      </ScrollView>
    </LeftToRight>
  );
}
