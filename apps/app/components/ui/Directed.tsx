import type { Direction } from '@datacairn/core/locale';
import { createContext, type ReactNode } from 'react';
import { Platform, View, type ViewProps, type ViewStyle } from 'react-native';

export const LayoutDirection = createContext<Direction>('ltr');

/** Sets the side from which its content is laid out. Unlike I18nManager, it needs no restart. */
export function Directed({
  direction,
  style,
  ...rest
}: ViewProps & { direction: Direction }): ReactNode {
  return (
    <LayoutDirection value={direction}>
      <View
        dir={direction}
        style={[Platform.select<ViewStyle>({ native: { direction } }), style]}
        {...rest}
      />
    </LayoutDirection>
  );
}
