import type { PackedFile } from './library';

/** What Emscripten exports of its dynamic linker. */
export interface Linker {
  /** Symbols and their addresses. */
  GOT: Record<string, { value: number }>;
  /** Modules linked ahead by path, which `dlopen` takes instead of reading the file. */
  preloadedWasm: Record<string, unknown>;
  loadWebAssemblyModule: (module: WebAssembly.Module, flags: object, path: string) => unknown;
}

interface NativeModule {
  path: string;
  module: WebAssembly.Module;
}

/** The browser compiles on other threads, while the interpreter starts on this one. */
export function compileNativeModules(files: PackedFile[]): Promise<NativeModule[]> {
  return Promise.all(
    files.map(async ({ path, bytes }) => ({ path, module: await WebAssembly.compile(bytes) })),
  );
}

/**
 * Links them all, since a restored heap would lose the data of one linked later. Left to itself,
 * `dlopen` would also keep a copy of each file in the heap.
 */
export function linkNativeModules(linker: Linker, modules: NativeModule[]): void {
  skipResolvedSymbols(linker.GOT);
  for (const { path, module } of modules) {
    linker.preloadedWasm[path] = linker.loadWebAssemblyModule(module, { nodelete: true }, path);
  }
}

/**
 * After each of some fifty modules, the linker searches its whole table for unresolved symbols: a
 * sixth of the start. Moved to the table's prototype, symbols are found but not searched.
 */
function skipResolvedSymbols(symbols: Linker['GOT']): void {
  const resolved = Object.entries(symbols).filter(([, address]) => address.value !== 0);
  for (const [name] of resolved) Reflect.deleteProperty(symbols, name);
  Object.setPrototypeOf(symbols, Object.fromEntries(resolved));
}
