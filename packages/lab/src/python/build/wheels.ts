import { hash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

import type { Lockfile } from 'pyodide';

const SHIPPED_PACKAGES = ['numpy', 'pandas', 'python-dateutil', 'pytz', 'six'];

export interface Wheel {
  name: string;
  bytes: Uint8Array;
}

export function packageFolder(name: string): string {
  return dirname(createRequire(import.meta.url).resolve(`${name}/package.json`));
}

/** Pyodide's package has no wheels. Another carries them, trusted only as far as the hashes go. */
export function readWheels(lock: Lockfile): Promise<Wheel[]> {
  const folder = join(packageFolder('@galaxyproject/vintent'), 'static/pyodide');
  return Promise.all(
    SHIPPED_PACKAGES.map(async (name) => {
      const locked = lock.packages[name];
      if (!locked) throw new Error(`Pyodide's lock file does not list ${name}`);
      const bytes = await readFile(join(folder, locked.file_name));
      if (hash('sha256', bytes) !== locked.sha256) {
        throw new Error(`${locked.file_name} does not have the SHA-256 in Pyodide's lock file`);
      }
      return { name: locked.file_name, bytes };
    }),
  );
}
