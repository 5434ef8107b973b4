import { trackWrite } from '@/src/stores/space.store';
import { openFolder } from './folder';
import { parseJson } from './json';
import type { Folder, JsonStore } from './types';

/** All that a folder holds can be fetched again, so an unreadable file counts as a missing one. */
export function cacheFolder(place: string): Folder {
  const folder = openFolder(place);
  return {
    ...folder,
    readText: (name) => folder.readText(name).catch(() => undefined),
    readBytes: (name) => folder.readBytes(name).catch(() => undefined),
    list: () => folder.list().catch(() => []),
    write: (name, content) => trackWrite(place, () => folder.write(name, content)),
  };
}

export function jsonFiles(folder: Folder): JsonStore {
  return {
    read: async (name, schema) => parseJson(await folder.readText(name), schema),
    write: (name, value) => folder.write(name, JSON.stringify(value)),
    remove: folder.remove,
    names: async () => (await folder.list()).map((file) => file.name),
  };
}
