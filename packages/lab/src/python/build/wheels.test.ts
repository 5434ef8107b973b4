import type { Lockfile } from 'pyodide';
import lockFile from 'pyodide/pyodide-lock.json' with { type: 'json' };
import { expect, it } from 'vitest';

import { readWheels } from './wheels';

it('refuses a wheel whose hash is not the one that Pyodide locked', async () => {
  const lock = structuredClone(lockFile);
  expect(await readWheels(lock as Lockfile)).toHaveLength(5);
  lock.packages.six.sha256 = '0'.repeat(64);
  await expect(readWheels(lock as Lockfile)).rejects.toThrow(/six.*SHA-256/);
});
