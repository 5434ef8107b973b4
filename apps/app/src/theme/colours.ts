import { useColorScheme } from 'react-native';

import { usePreferences } from '@/src/stores/preferences.store';

import palette from './palette.json';

export type Scheme = 'light' | 'dark';
export type ColourToken = keyof typeof palette.light | keyof typeof palette.fixed;
export type Colours = Record<ColourToken, string>;

/** The colours that are the same in both themes. */
export const FIXED_COLOURS = palette.fixed;

const COLOURS: Record<Scheme, Colours> = {
  light: { ...palette.light, ...palette.fixed },
  dark: { ...palette.dark, ...palette.fixed },
};

export function useScheme(): Scheme {
  const chosen = usePreferences((preferences) => preferences.theme);
  const device = useColorScheme() === 'dark' ? 'dark' : 'light';
  return chosen === 'system' ? device : chosen;
}

/** For drawings and props that take no class name. */
export function useColours(): Colours {
  return COLOURS[useScheme()];
}
