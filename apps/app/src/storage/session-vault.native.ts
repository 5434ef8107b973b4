import * as SecureStore from 'expo-secure-store';
import type { SessionVault } from './types';

const KEY = 'datacairn.session';

export const sessionVault: SessionVault = {
  read: () => SecureStore.getItemAsync(KEY),
  write: (text) => SecureStore.setItemAsync(KEY, text),
  clear: () => SecureStore.deleteItemAsync(KEY),
};
