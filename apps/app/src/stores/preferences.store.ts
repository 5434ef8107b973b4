import type { Locale } from '@datacairn/core/locale';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

interface Preferences {
  theme: ThemeChoice;
  /** The language while nobody is signed in; null follows the device. */
  locale: Locale | null;
  /** The language was just picked, and has yet to go into a profile. */
  isLocalePending: boolean;
}

/** Choices that belong to the device rather than to a learner. */
export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ theme: 'system', locale: null, isLocalePending: false }), {
    name: 'datacairn/preferences',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
