/** Builds the engines and hands them to the app. `--compress` adds Brotli copies for production. */
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { buildEngines } from './src/build';
import { installForApp, installForWeb } from './src/build/install';

const root = join(import.meta.dirname, '../..');
const { values } = parseArgs({ options: { compress: { type: 'boolean' } } });

const build = await buildEngines();
await Promise.all([
  installForApp(build, join(root, 'apps/app/generated')),
  installForWeb(build, join(root, 'apps/app/public/engine'), values),
  installForWeb(build, join(root, 'dev/public/engine')),
]);
