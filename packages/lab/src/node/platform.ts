import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Worker } from 'node:worker_threads';

import { bundle } from '../build/bundle';
import { buildPart } from '../build/parts';
import { DIST_DIR } from '../build/paths';
import type { Platform, WorkerHandle } from '../engine/launcher';
import type { EngineFile, EnginePart } from '../engine/manifest';

const builtParts: Partial<Record<EnginePart, Promise<EngineFile[]>>> = {};
let workerScope: Promise<Buffer> | undefined;

async function spawn(script: Blob): Promise<WorkerHandle> {
  workerScope ??= bundle('node/worker-scope.ts', { format: 'esm' });
  const url = new URL(`data:text/javascript;base64,${(await workerScope).toString('base64')}`);
  // No `execArgv`: the thread needs none of the TypeScript loaders that started this process.
  const worker = new Worker(url, { workerData: await script.text(), execArgv: [] });
  return {
    post: (message, transfer) => worker.postMessage(message, transfer),
    listen: (receive) => void worker.on('message', receive),
    onError: (listener) => void worker.on('error', listener),
    terminate: () => void worker.terminate(),
  };
}

export const nodePlatform: Platform = {
  filesOf: (part) => (builtParts[part] ??= buildPart(part)),
  read: async (file) => new Blob([await readFile(join(DIST_DIR, file.path))]),
  spawn,
};
