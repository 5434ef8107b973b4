import {
  createDuckDB,
  VoidLogger,
  type DuckDBBindings,
  type DuckDBConfig,
  type DuckDBRuntime,
} from '@duckdb/duckdb-wasm/blocking';

const PAGE_BYTES = 65_536;
const MAX_MEMORY_BYTES = 512 * 1024 * 1024;

/** This build would fetch extensions from the internet. It asks for ICU unless all three are set. */
const NO_EXTENSIONS = `
  SET autoinstall_known_extensions = false;
  SET autoload_known_extensions = false;
  SET custom_extension_repository = '/no-extensions';`;

export interface DuckDb {
  bindings: DuckDBBindings;
  memoryBytes: () => number;
  wasDeniedMemory: () => boolean;
}

export async function startDuckDb(
  module: WebAssembly.Module,
  runtime: DuckDBRuntime,
): Promise<DuckDb> {
  const unused = { mainModule: '', mainWorker: '' };
  const bindings = await createDuckDB({ mvp: unused, eh: unused }, new VoidLogger(), runtime);
  const memory = await instantiate(bindings, module, runtime);

  // DuckDB's `memory_limit` does not cover all that a query allocates.
  let denied = false;
  const grow = memory.grow.bind(memory);
  memory.grow = (pages) => {
    if (memory.buffer.byteLength + pages * PAGE_BYTES <= MAX_MEMORY_BYTES) return grow(pages);
    denied = true;
    throw new RangeError('The engine is at its memory limit.');
  };
  return { bindings, memoryBytes: () => memory.buffer.byteLength, wasDeniedMemory: () => denied };
}

/** The bindings only load from a URL, so ours replaces their Emscripten `instantiateWasm` hook. */
function instantiate(
  bindings: DuckDBBindings,
  module: WebAssembly.Module,
  runtime: DuckDBRuntime,
): Promise<WebAssembly.Memory> {
  return new Promise((resolve, reject) => {
    let memory: WebAssembly.Memory;
    function instantiateWasm(
      imports: { env: { memory: WebAssembly.Memory } },
      done: (instance: WebAssembly.Instance, module: WebAssembly.Module) => void,
    ): WebAssembly.Exports {
      memory = imports.env.memory;
      Object.assign(globalThis, { DUCKDB_RUNTIME: runtime });
      WebAssembly.instantiate(module, imports)
        .then((instance) => done(instance, module))
        .catch(reject);
      return {};
    }
    Object.assign(bindings, { instantiateWasm })
      .instantiate(() => undefined)
      .then(() => resolve(memory), reject);
  });
}

export function connect(bindings: DuckDBBindings): number {
  return bindings.connect().useUnsafe((_, id) => id);
}

/** Opens a database in place of the last one, and returns a connection for the caller to end. */
export function openDatabase(bindings: DuckDBBindings, config: DuckDBConfig): number {
  bindings.open(config);
  const connection = connect(bindings);
  bindings.runQuery(connection, NO_EXTENSIONS);
  return connection;
}

export function quoteName(name: string): string {
  return `"${name.replaceAll('"', '""')}"`;
}
