import type { ReactNode, Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

interface ScrollPaneProps extends ScrollViewProps {
  label: string;
  ref?: Ref<ScrollView>;
}

/** A named part of the screen that scrolls by itself, by keyboard too. */
export function ScrollPane({ label, ...rest }: ScrollPaneProps): ReactNode {
  return (
    <ScrollView
      role="region"
      aria-label={label}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      className="flex-1"
      {...rest}
    />
  );
}
