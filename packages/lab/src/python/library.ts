import type { LockfileInfo, PyodideAPI } from 'pyodide';

/** All but the index are gzipped: inflating them is quicker than moving 50 MB between processes. */
export const PYTHON_FILES = {
  interpreter: 'interpreter.bin',
  /** Bytecode and data files. */
  library: 'library.bin',
  /** The WebAssembly modules of numpy and pandas. */
  native: 'native.bin',
  index: 'library.json',
} as const;

export type FileSystem = PyodideAPI['FS'];

/** A pack is these files, end to end. */
export type PackIndex = [path: string, bytes: number][];

export interface LibraryIndex {
  info: LockfileInfo;
  library: PackIndex;
  native: PackIndex;
}

export interface PackedFile {
  path: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export function inflate(gzipped: Uint8Array<ArrayBuffer>, init?: ResponseInit): Response {
  return new Response(
    new Response(gzipped).body?.pipeThrough(new DecompressionStream('gzip')),
    init,
  );
}

/** Each file is a view of the pack's bytes, not a copy. */
export async function unpack(
  pack: Uint8Array<ArrayBuffer>,
  index: PackIndex,
): Promise<PackedFile[]> {
  const buffer = await inflate(pack).arrayBuffer();
  let end = 0;
  return index.map(([path, length]) => {
    end += length;
    return { path, bytes: new Uint8Array(buffer, end - length, length) };
  });
}

export function installLibrary(fs: FileSystem, files: PackedFile[]): void {
  const folders = new Set(files.map(({ path }) => path.slice(0, path.lastIndexOf('/'))));
  for (const folder of folders) fs.mkdirTree(folder);
  for (const { path, bytes } of files) fs.writeFile(path, bytes, { canOwn: true });
  // Without system time zones `zoneinfo` fails, and dateutil unpacks all of its own at every start.
  fs.mkdirTree('/usr/share');
  fs.symlink('/lib/python3.13/site-packages/pytz/zoneinfo', '/usr/share/zoneinfo');
}
