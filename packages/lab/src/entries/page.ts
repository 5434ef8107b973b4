/** The engine page. It runs in a sandboxed frame with no network and no storage. */
import { LAB_LIMITS } from '@datacairn/core/check';

import { decodeTables } from '../engine/decode-tables';
import { createEngine } from '../engine/engine';
import { createLauncher, type WorkerHandle } from '../engine/launcher';
import { windowChannel } from '../page/channels';
import { servePage, type FrameHostApi } from '../page/protocol';

function spawn(script: Blob): WorkerHandle {
  const url = URL.createObjectURL(new Blob([script], { type: 'text/javascript' }));
  const worker = new Worker(url);
  return {
    post: (message, transfer) => worker.postMessage(message, transfer),
    listen: (receive) => worker.addEventListener('message', (event) => receive(event.data)),
    onError: (listener) =>
      worker.addEventListener('error', (event) => {
        event.preventDefault();
        listener(new Error(event.message));
      }),
    terminate: () => {
      worker.terminate();
      URL.revokeObjectURL(url);
    },
  };
}

servePage<FrameHostApi>(windowChannel(parent), async (host) => {
  const { manifest, oneAtATime } = await host.settings();
  const launch = createLauncher({
    filesOf: (part) => manifest[part],
    read: (file) => host.readFile(file.sha256),
    spawn,
  });
  const engine = createEngine({
    launch,
    readTables: (dataset) => decodeTables(dataset, host.readFile, launch),
    timeoutMs: LAB_LIMITS.timeoutMs,
    oneAtATime,
    onStatus: (language, status) => void host.statusChanged.asEvent(language, status),
  });
  return { ...engine, ping: () => undefined };
});
