import { createBirpc, type BirpcReturn } from 'birpc';

/** One end of any two-way message pipe: a worker, a frame or a web view. */
export interface Channel {
  post: (message: unknown, transfer: ArrayBuffer[]) => void;
  listen: (receive: (message: unknown) => void) => void;
}

export type Remote<Api extends object> = BirpcReturn<Api, object>;

/**
 * Offers `local` to the other end and returns that end's functions. Bytes passed directly as an
 * argument or a result are moved, not copied.
 */
export function connect<Api extends object>(channel: Channel, local: object): Remote<Api> {
  return createBirpc<Api, object>(local, {
    post: (message: object) => void channel.post(message, buffersIn(message)),
    on: channel.listen,
    timeout: -1,
  });
}

function buffersIn(message: object): ArrayBuffer[] {
  return Object.values(message)
    .flat()
    .filter((value): value is Uint8Array<ArrayBuffer> => value instanceof Uint8Array)
    .map((bytes) => bytes.buffer);
}
