/** Usage: export-web.ts WORKSPACE [FOLDER]. Exports that workspace's entry point for the web. */
import path from 'node:path';

import { buildAppAssets } from './assets';
import { APP_WORKSPACE, runExpo } from './expo';
import { writeServiceWorker } from './service-worker';

const [workspace = APP_WORKSPACE, folder = path.join(workspace, 'dist')] = process.argv
  .slice(2)
  .map((given) => path.resolve(given));

await buildAppAssets(workspace);
await runExpo(workspace, ['export', '--platform', 'web', '--output-dir', folder], {
  stdout: 'pipe',
});
await writeServiceWorker(folder);
console.log(`Exported the web app to ${path.relative('', folder)}.`);
