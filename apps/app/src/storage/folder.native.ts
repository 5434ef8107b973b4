import { Directory, File, Paths } from 'expo-file-system';
import type { Folder } from './types';

/** Under the documents, since the system empties the cache directory when it likes. */
export function directoryOf(folderName: string): Directory {
  return new Directory(Paths.document, 'datacairn', folderName);
}

/** Turns the file system's synchronous calls, and what they throw, into a promise. */
function promised<T>(call: () => T): Promise<T> {
  return new Promise((resolve) => resolve(call()));
}

export function openFolder(folderName: string): Folder {
  const directory = (): Directory => directoryOf(folderName);

  function find(name: string): File | undefined {
    const file = new File(directory(), name);
    return file.exists ? file : undefined;
  }

  return {
    readText: async (name) => await find(name)?.text(),
    readBytes: async (name) => await find(name)?.bytes(),
    write: (name, content) =>
      promised(() => {
        directory().create({ intermediates: true, idempotent: true });
        const draft = new File(directory(), `${name}.part`);
        draft.create({ overwrite: true });
        draft.write(content);
        draft.moveSync(new File(directory(), name), { overwrite: true });
      }),
    remove: (name) => promised(() => find(name)?.delete()),
    list: () =>
      promised(() => {
        const entries = directory().exists ? directory().list() : [];
        return entries.map((entry) => ({ name: entry.name, bytes: entry.size ?? 0 }));
      }),
    clear: () =>
      promised(() => {
        if (directory().exists) directory().delete();
      }),
  };
}
