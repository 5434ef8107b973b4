import { connect, type Remote } from '../engine/rpc';
import type { WorkerApi } from './protocol';
import type { RuntimeFiles } from './runtime';

/** The frame's policy already forbids what these do. Removing them is a second lock. */
const WAYS_OUT = [
  'fetch',
  'XMLHttpRequest',
  'importScripts',
  'EventSource',
  'WebSocket',
  'WebSocketStream',
  'WebTransport',
  'FontFace',
  'Worker',
  'SharedWorker',
  'BroadcastChannel',
  'indexedDB',
  'caches',
];

function removeWaysOut(scope: object | null): void {
  if (!scope) return;
  for (const name of WAYS_OUT) Reflect.deleteProperty(scope, name);
  removeWaysOut(Reflect.getPrototypeOf(scope));
}

/** Makes this worker take its files, start, shut itself in and then answer calls to `api`. */
export function serveWorker<Events extends object>(
  start: (files: RuntimeFiles) => Promise<unknown>,
  api: object,
): Remote<Events> {
  const received = new Map<string, ArrayBuffer | WebAssembly.Module>();
  const files: RuntimeFiles = {
    bytes: (name) => {
      const file = received.get(name);
      if (file instanceof ArrayBuffer) return new Uint8Array(file);
      throw new Error(`The engine lacks the file ${name}.`);
    },
    module: (name) => {
      const file = received.get(name);
      if (file instanceof WebAssembly.Module) return file;
      throw new Error(`The engine lacks the module ${name}.`);
    },
  };
  const lifecycle: WorkerApi = {
    start: async (contents) => {
      for (const [name, content] of contents) {
        received.set(name, content instanceof Blob ? await content.arrayBuffer() : content);
      }
      await start(files);
      received.clear();
      removeWaysOut(globalThis);
    },
  };
  return connect<Events>(
    {
      post: (message, transfer) => postMessage(message, { transfer }),
      listen: (receive) => addEventListener('message', (event) => receive(event.data)),
    },
    { ...lifecycle, ...api },
  );
}
