import AsyncStorage from '@react-native-async-storage/async-storage';
import { trackWrite } from '@/src/stores/space.store';
import { parseJson } from './json';
import type { JsonStore } from './types';

/** A corner of AsyncStorage, which holds about 5 MB in all. */
export function smallStore(place: string): JsonStore {
  const prefix = `datacairn/${place}/`;
  return {
    read: async (name, schema) =>
      parseJson(await AsyncStorage.getItem(prefix + name).catch(() => null), schema),
    write: (name, value) =>
      trackWrite('small', () => AsyncStorage.setItem(prefix + name, JSON.stringify(value))),
    remove: (name) => AsyncStorage.removeItem(prefix + name),
    async names() {
      const keys = await AsyncStorage.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },
  };
}
