import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { loadPyodide, type Lockfile } from 'pyodide';

import { packageFolder, readWheels } from './wheels';
import { PYTHON_FILES, type LibraryIndex, type PackIndex } from '../library';

/** The interpreter, and every module that it may import, compiled ahead. */
export async function buildPythonFiles(): Promise<Record<string, Uint8Array>> {
  const folder = packageFolder('pyodide');
  const lock = JSON.parse(await readFile(join(folder, 'pyodide-lock.json'), 'utf8')) as Lockfile;
  // Bytecode belongs to one version of Python, so the interpreter that ships compiles it.
  const pyodide = await loadPyodide({ indexURL: folder });
  const { FS } = pyodide;

  FS.mkdirTree('/build/wheels');
  for (const { name, bytes } of await readWheels(lock))
    FS.writeFile(`/build/wheels/${name}`, bytes);
  FS.mkdirTree('/build/harness');
  const harness = join(import.meta.dirname, '../harness');
  for (const name of (await readdir(harness)).filter((file) => file.endsWith('.py'))) {
    FS.writeFile(`/build/harness/${name}`, await readFile(join(harness, name)));
  }
  pyodide.runPython(await readFile(join(import.meta.dirname, 'pack.py'), 'utf8'));

  const indexOf = (pack: string): PackIndex =>
    JSON.parse(FS.readFile(`/build/${pack}.json`, { encoding: 'utf8' })) as PackIndex;
  const index: LibraryIndex = {
    info: lock.info,
    library: indexOf('library'),
    native: indexOf('native'),
  };
  return {
    [PYTHON_FILES.interpreter]: gzipSync(await readFile(join(folder, 'pyodide.asm.wasm'))),
    [PYTHON_FILES.library]: gzipSync(FS.readFile('/build/library.bin')),
    [PYTHON_FILES.native]: gzipSync(FS.readFile('/build/native.bin')),
    [PYTHON_FILES.index]: new TextEncoder().encode(JSON.stringify(index)),
  };
}
