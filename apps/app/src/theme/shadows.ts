import type { ViewStyle } from 'react-native';

import { useScheme, type Scheme } from './colours';

export const ACTION_SHADOW: ViewStyle = { boxShadow: '0 8px 12px -4px rgba(16, 185, 129, 0.35)' };

const FLOATING: Record<Scheme, ViewStyle> = {
  light: { boxShadow: '0 10px 20px rgba(0, 0, 0, 0.1)' },
  dark: { boxShadow: '0 10px 20px rgba(0, 0, 0, 0.5)' },
};

export function useFloatingShadow(): ViewStyle {
  return FLOATING[useScheme()];
}
