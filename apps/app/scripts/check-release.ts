/** Proves that the production app exports for every platform, and that nothing from dev/ is in it. */
import assert from 'node:assert/strict';
import { cp, readdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';

import { buildAppAssets } from './assets';
import { APP_WORKSPACE, runExpo } from './expo';

const SCRATCH = path.join(APP_WORKSPACE, '.cache/release');
const PLATFORMS = ['web', 'ios', 'android'];
const PREBUILD_INPUTS = [
  'package.json',
  'app.config.js',
  'src/theme/palette.json',
  'generated/brand',
];

async function checkExports(folder: string): Promise<void> {
  await runExpo(
    APP_WORKSPACE,
    ['export', '--source-maps', '--no-bytecode', '--no-minify', '--output-dir', folder],
    {
      // Expo would copy the web's engine files into the phones' export too.
      env: { EXPO_PUBLIC_FOLDER: 'none' },
      stdout: 'pipe',
    },
  );
  const files = await readdir(folder, { recursive: true });
  for (const platform of PLATFORMS) {
    const maps = files.filter(
      (file) => path.basename(path.dirname(file)) === platform && file.endsWith('.map'),
    );
    const texts = await Promise.all(maps.map((file) => readFile(path.join(folder, file), 'utf8')));
    const sources = texts.flatMap((text) => (JSON.parse(text) as { sources: string[] }).sources);
    assert(
      sources.some((source) => source.endsWith('app/Root.tsx')),
      `The ${platform} export lacks the app.`,
    );
    assert.deepEqual(
      sources.filter((source) => /^\/?dev\//.test(source)),
      [],
    );
    console.log(`${platform}: ${sources.length} modules, none from dev/.`);
  }
}

/** Prebuild edits package.json and writes native projects, so it runs on a copy. */
async function checkPrebuild(folder: string): Promise<void> {
  for (const input of PREBUILD_INPUTS) {
    await cp(path.join(APP_WORKSPACE, input), path.join(folder, input), { recursive: true });
  }
  await runExpo(folder, ['prebuild', '--no-install'], { stdout: 'pipe' });
  const manifest = await readFile(
    path.join(folder, 'android/app/src/main/AndroidManifest.xml'),
    'utf8',
  );
  const plist = await readFile(path.join(folder, 'ios/Datacairn/Info.plist'), 'utf8');
  assert.match(manifest, /android:scheme="datacairn"/);
  assert.match(plist, /<string>datacairn<\/string>/);
  console.log('Both native projects can be generated.');
}

await buildAppAssets(APP_WORKSPACE);
try {
  await checkExports(path.join(SCRATCH, 'export'));
  await checkPrebuild(path.join(SCRATCH, 'prebuild'));
} finally {
  await rm(SCRATCH, { recursive: true, force: true });
}
