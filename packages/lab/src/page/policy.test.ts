import { hash } from 'node:crypto';

import { expect, it } from 'vitest';

import { ENGINE_SOURCES, FRAME_LOADER } from './policy';

it("allows the frame's loader by its true hash", () => {
  expect(ENGINE_SOURCES.scriptSrc).toContain(`'sha256-${hash('sha256', FRAME_LOADER, 'base64')}'`);
});
