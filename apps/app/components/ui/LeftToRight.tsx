import type { ReactNode } from 'react';
import { Platform, View, type ViewProps, type ViewStyle } from 'react-native';

const NATIVE_DIRECTION = Platform.select<ViewStyle>({ native: { direction: 'ltr' } });

/** For code, grids, axes and codes, which never mirror. */
export function LeftToRight({ style, ...rest }: ViewProps): ReactNode {
  return <View dir="ltr" style={[NATIVE_DIRECTION, style]} {...rest} />;
}
