import { createRef, type ReactNode } from 'react';

export const frameContainer = createRef<HTMLDivElement>();

/** Holds the engine's frame. Mounted once at the root, so that the engine outlives screens. */
export function EngineHost(): ReactNode {
  return <div ref={frameContainer} />;
}
