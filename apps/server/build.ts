/** Gathers the server, the web export and the built content in the root's dist/. */
import { cp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { bundleServer } from './packaging/bundle-server';
import { precompress } from './packaging/precompress';

const ROOT = join(import.meta.dirname, '../..');
const DIST = join(ROOT, 'dist');

await rm(DIST, { recursive: true, force: true });
await bundleServer(DIST);
// `npm install` drops the entries that dist/ does not need and keeps the tested versions of the rest.
await cp(join(ROOT, 'package-lock.json'), join(DIST, 'package-lock.json'));
await cp(join(ROOT, 'content/dist'), join(DIST, 'content'), { recursive: true });
await cp(join(ROOT, 'apps/app/dist'), join(DIST, 'web'), { recursive: true });
await precompress(join(DIST, 'web'));
console.log('Built dist/. See docs/deploying.md for how to run it.');
