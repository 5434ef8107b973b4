import type { Channel } from '../engine/rpc';

/** Between a sandboxed frame and its parent. The frame has no origin, so none can be named. */
export function windowChannel(other: Window, signal?: AbortSignal): Channel {
  return {
    post: (message, transfer) => other.postMessage(message, '*', transfer),
    listen: (receive) => {
      const onMessage = (event: MessageEvent): void => {
        if (event.source === other) receive(event.data);
      };
      addEventListener('message', onMessage, { signal });
    },
  };
}

/** Between a phone's app and its web view, where only text passes. */
export function textChannel(
  post: (text: string) => void,
  listen: (receive: (text: string) => void) => void,
): Channel {
  const keepErrors = (_: string, value: unknown): unknown =>
    value instanceof Error ? { message: value.message } : value;
  return {
    post: (message) => post(JSON.stringify(message, keepErrors)),
    listen: (receive) => listen((text) => receive(JSON.parse(text))),
  };
}
