import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { loadPyodide, type Lockfile } from 'pyodide';

import { packageFolder, readWheels } from './wheels';
import { PYTHON_FILES, type LibraryIndex } from '../library';

/** The interpreter, and one pack of every module that it may import, compiled ahead. */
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

  const sizes = FS.readFile('/build/sizes.json', { encoding: 'utf8' });
  const index: LibraryIndex = {
    info: lock.info,
    sizes: JSON.parse(sizes) as LibraryIndex['sizes'],
  };
  return {
    [PYTHON_FILES.interpreter]: await readFile(join(folder, 'pyodide.asm.wasm')),
    [PYTHON_FILES.library]: FS.readFile('/build/library.bin'),
    [PYTHON_FILES.index]: new TextEncoder().encode(JSON.stringify(index)),
  };
}
