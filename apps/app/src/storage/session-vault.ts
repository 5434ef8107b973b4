import AsyncStorage from '@react-native-async-storage/async-storage';
import type { SessionVault } from './types';

const KEY = 'datacairn/session';

/** A browser has no keychain: the page's content security policy is what guards the token. */
export const sessionVault: SessionVault = {
  read: () => AsyncStorage.getItem(KEY),
  write: (text) => AsyncStorage.setItem(KEY, text),
  clear: () => AsyncStorage.removeItem(KEY),
  watch(onChange) {
    const listener = (event: StorageEvent): void => {
      if (event.key === KEY) onChange();
    };
    window.addEventListener('storage', listener);
    return () => window.removeEventListener('storage', listener);
  },
};
