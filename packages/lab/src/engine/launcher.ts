import type { WorkerApi } from '../worker/protocol';
import { fileNamed, SCRIPT_FILE, type EngineFile, type EnginePart } from './manifest';
import { connect, type Channel, type Remote } from './rpc';

export interface WorkerHandle extends Channel {
  onError: (listener: (error: Error) => void) => void;
  terminate: () => void;
}

/** All that differs between the engine page and Node. */
export interface Platform {
  filesOf: (part: EnginePart) => EngineFile[] | Promise<EngineFile[]>;
  /** A blob passes between frames and workers without its bytes being copied. */
  read: (file: EngineFile) => Promise<Blob>;
  spawn: (script: Blob) => WorkerHandle | Promise<WorkerHandle>;
}

export interface StartedWorker<Api extends object> {
  api: Remote<Api>;
  /** Ends the worker and rejects the calls that wait for it. */
  end: () => void;
}

export type LaunchWorker = <Api extends object>(
  part: EnginePart,
  events: object,
) => Promise<StartedWorker<Api>>;

function compile(wasm: Blob): Promise<WebAssembly.Module> {
  const headers = { 'content-type': 'application/wasm' };
  return WebAssembly.compileStreaming(new Response(wasm, { headers }));
}

export function createLauncher(platform: Platform): LaunchWorker {
  const compiled = new Map<string, WebAssembly.Module>();

  async function contentOf(file: EngineFile): Promise<Blob | WebAssembly.Module> {
    if (!file.name.endsWith('.wasm')) return platform.read(file);
    const module = compiled.get(file.sha256) ?? (await compile(await platform.read(file)));
    compiled.set(file.sha256, module);
    return module;
  }

  return async <Api extends object>(part: EnginePart, events: object) => {
    const files = await platform.filesOf(part);
    const script = fileNamed(SCRIPT_FILE, files);
    const contents = Promise.all(
      files
        .filter((file) => file !== script)
        .map(async (file) => [file.name, await contentOf(file)] as const),
    );
    // They load while the worker spawns, and a failure is handled where they are awaited.
    contents.catch(() => undefined);
    const worker = await platform.spawn(await platform.read(script));
    const api = connect<WorkerApi>(worker, events);
    const end = (cause?: Error): void => {
      worker.terminate();
      api.$close(cause);
    };
    worker.onError(end);
    try {
      await api.start(new Map(await contents));
    } catch (error) {
      end();
      throw error;
    }
    return { api: api as unknown as Remote<Api>, end };
  };
}
