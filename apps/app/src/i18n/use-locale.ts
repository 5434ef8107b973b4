import { directionOf, type Direction, type Locale } from '@datacairn/core/locale';
import { create } from 'zustand';

export const useShownLocale = create<{ locale: Locale }>(() => ({ locale: 'en' }));

/** The language on screen now. */
export function useLocale(): Locale {
  return useShownLocale((state) => state.locale);
}

export function useDirection(): Direction {
  return directionOf(useLocale());
}
