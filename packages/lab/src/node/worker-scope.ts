/** Dresses a worker thread as a web worker, so that Node runs the very scripts that ship. */
import { runInThisContext } from 'node:vm';
import { parentPort, workerData } from 'node:worker_threads';

const WorkerGlobalScope = Object.defineProperty(() => undefined, Symbol.hasInstance, {
  value: (scope: unknown) => scope === globalThis,
});

const scope = {
  self: globalThis,
  WorkerGlobalScope,
  location: new URL('blob:null/worker'),
  navigator: { userAgent: '', languages: ['en'] },
  postMessage: (message: unknown, options: { transfer: ArrayBuffer[] }) =>
    parentPort?.postMessage(message, options.transfer),
  addEventListener: (type: string, listener: (event: { data: unknown }) => void) =>
    parentPort?.on(type, (data: unknown) => listener({ data })),
};

Object.defineProperties(globalThis, Object.getOwnPropertyDescriptors(scope));
Reflect.deleteProperty(globalThis, 'process');
runInThisContext(workerData as string);
