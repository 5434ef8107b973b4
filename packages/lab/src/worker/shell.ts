import { connect, type Remote } from '../engine/rpc';
import type { Bytes } from '../engine/types';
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
  const received = new Map<string, Bytes | WebAssembly.Module>();
  const files: RuntimeFiles = {
    bytes: (name) => {
      const file = received.get(name);
      if (file instanceof Uint8Array) return file as Bytes;
      throw new Error(`The engine lacks the file ${name}.`);
    },
    module: (name) => {
      const file = received.get(name);
      if (file instanceof WebAssembly.Module) return file;
      throw new Error(`The engine lacks the module ${name}.`);
    },
  };
  const lifecycle: WorkerApi = {
    addFile: (name, content) => void received.set(name, content),
    start: async () => {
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
