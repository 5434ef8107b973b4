import { loadPyodide, type PyodideAPI } from 'pyodide';
import 'pyodide/pyodide.asm.js';

import type { RuntimeFiles } from '../worker/runtime';
import { inflate, installLibrary, PYTHON_FILES, unpack, type LibraryIndex } from './library';
import { compileNativeModules, linkNativeModules, type Linker } from './native-modules';

interface EmscriptenModule extends Linker {
  _sbrk: (increment: number) => number;
}

declare global {
  /** Defined by pyodide.asm.js, and called by Pyodide's loader. */
  var _createPyodideModule: (settings: object) => Promise<EmscriptenModule>;
}

export interface Interpreter {
  pyodide: PyodideAPI;
  memory: WebAssembly.Memory;
  /** The address above which the allocator has handed out nothing. */
  heapEnd: () => number;
}

const PAGES_PER_MB = 16;
/** Enough for pandas, since each growth makes the browser collect garbage. */
const INITIAL_HEAP_MB = 96;
const MAX_HEAP_MB = 512;

/** Never contacted: `answerFetch` stands behind it. */
const INDEX_URL = 'https://python.invalid/';

/** Starts Pyodide from bytes alone, with capped memory and no view of the worker's globals. */
export async function startInterpreter(files: RuntimeFiles): Promise<Interpreter> {
  const indexText = new TextDecoder().decode(files.bytes(PYTHON_FILES.index));
  const index = JSON.parse(indexText) as LibraryIndex;
  const memory = new WebAssembly.Memory({
    initial: INITIAL_HEAP_MB * PAGES_PER_MB,
    maximum: MAX_HEAP_MB * PAGES_PER_MB,
  });
  const created = supplyMemory(memory);
  answerFetch(files.bytes(PYTHON_FILES.interpreter));

  const library = unpack(files.bytes(PYTHON_FILES.library), index.library);
  const compiling = unpack(files.bytes(PYTHON_FILES.native), index.native).then(
    compileNativeModules,
  );
  const loading = loadPyodide({
    indexURL: INDEX_URL,
    lockFileContents: { info: index.info, packages: {} },
    jsglobals: {},
    // A fixed seed keeps the order of a set the same on every device.
    env: { HOME: '/home/learner', PYTHONHASHSEED: '0' },
    stdin: () => null,
    stdout: () => undefined,
    stderr: () => undefined,
    fsInit: async (fs) => installLibrary(fs, await library),
  });
  const [pyodide, nativeModules] = await Promise.all([loading, compiling]);
  const module = await created;
  linkNativeModules(module, nativeModules);
  return { pyodide, memory, heapEnd: () => module._sbrk(0) };
}

/** Emscripten takes a memory of ours, but Pyodide's loader has no option that passes one on. */
function supplyMemory(wasmMemory: WebAssembly.Memory): Promise<EmscriptenModule> {
  const createModule = globalThis._createPyodideModule;
  return new Promise((resolve) => {
    globalThis._createPyodideModule = async (settings) => {
      const module = await createModule(Object.assign(settings, { wasmMemory }));
      resolve(module);
      return module;
    };
  });
}

/** The loader fetches the interpreter, and a zipped standard library that ours makes needless. */
function answerFetch(interpreter: Uint8Array<ArrayBuffer>): void {
  const wasm = inflate(interpreter, { headers: { 'content-type': 'application/wasm' } });
  globalThis.fetch = (url) =>
    Promise.resolve(url instanceof URL && url.pathname.endsWith('.wasm') ? wasm : new Response());
}
