import type { LockfileInfo, PyodideAPI } from 'pyodide';

export const PYTHON_FILES = {
  /** Not named `.wasm`, which would arrive compiled: Pyodide's loader takes only bytes. */
  interpreter: 'interpreter.bin',
  library: 'library.bin',
  index: 'library.json',
} as const;

export type FileSystem = PyodideAPI['FS'];

export interface LibraryIndex {
  info: LockfileInfo;
  /** The library is these files, end to end. */
  sizes: [path: string, bytes: number][];
}

/** Each file is a view of the library's bytes, so nothing is inflated or copied. */
export function installLibrary(fs: FileSystem, library: Uint8Array, index: LibraryIndex): void {
  const folders = new Set(index.sizes.map(([path]) => path.slice(0, path.lastIndexOf('/'))));
  for (const folder of folders) fs.mkdirTree(folder);
  let offset = 0;
  for (const [path, bytes] of index.sizes) {
    fs.writeFile(path, library.subarray(offset, offset + bytes), { canOwn: true });
    offset += bytes;
  }
  // Without system time zones `zoneinfo` fails, and dateutil unpacks all of its own at every start.
  fs.mkdirTree('/usr/share');
  fs.symlink('/lib/python3.13/site-packages/pytz/zoneinfo', '/usr/share/zoneinfo');
}
