import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorScheme } from 'nativewind';
import { useLayoutEffect } from 'react';
import { Platform } from 'react-native';

import { usePreferences } from '@/src/stores/preferences.store';

import { useColours, useScheme } from './colours';

/** Hands the chosen theme to the class names and to the window behind the app. */
export function useApplyTheme(): void {
  const chosen = usePreferences((preferences) => preferences.theme);
  const resolved = useScheme();
  const { page } = useColours();
  // On the web, NativeWind's "system" stays light.
  const scheme = Platform.OS === 'web' ? resolved : chosen;

  useLayoutEffect(() => colorScheme.set(scheme), [scheme]);
  useLayoutEffect(() => void setBackgroundColorAsync(page), [page]);
}
