import { createHash } from 'node:crypto';
import { copyFile, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { PRODUCT_NAME } from '@datacairn/core/brand';
import { LOCALES } from '@datacairn/core/locale';
import { build } from 'esbuild';
import { getManifest, type ManifestEntry } from 'workbox-build';
import palette from '../src/theme/palette.json';
import { BRAND_IMAGES } from './assets';
import { APP_WORKSPACE } from './expo';

const ICON_SIZES = [192, 512];
const HEAD_TAGS =
  '<link rel="manifest" href="/manifest.webmanifest">' +
  '<link rel="apple-touch-icon" href="/icon-192.png">' +
  '<script src="/register-service-worker.js" async></script>';

/** A language's strings and dates, and the fonts that only Greek, Serbian and Arabic need. */
const LANGUAGE_FILES = [`_expo/**/{${LOCALES.join()}}-${'?'.repeat(32)}.js`, '**/NotoSans*.ttf'];

async function writeWebManifest(folder: string): Promise<void> {
  const icons = ICON_SIZES.map((size) => ({
    src: `/icon-${size}.png`,
    sizes: `${size}x${size}`,
    type: 'image/png',
    purpose: 'any maskable',
  }));
  for (const { src } of icons) await copyFile(path.join(BRAND_IMAGES, src), path.join(folder, src));
  const manifest = {
    name: PRODUCT_NAME,
    start_url: '/',
    display: 'standalone',
    theme_color: palette.fixed.action,
    background_color: palette.light.page,
    icons,
  };
  await writeFile(path.join(folder, 'manifest.webmanifest'), JSON.stringify(manifest));
}

async function linkFromPage(folder: string): Promise<void> {
  const page = path.join(folder, 'index.html');
  await writeFile(page, (await readFile(page, 'utf8')).replace('</head>', `${HEAD_TAGS}</head>`));
}

/** With each file's hash, an install that meets a file of another release fails as a whole. */
async function listFiles(
  folder: string,
  include: string[],
  exclude: string[],
): Promise<ManifestEntry[]> {
  const { manifestEntries = [] } = await getManifest({
    globDirectory: folder,
    globPatterns: include,
    globIgnores: exclude,
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
  });
  return Promise.all(
    manifestEntries.map(async ({ url, revision }) => {
      const hash = createHash('sha256').update(await readFile(path.join(folder, url)));
      return { url: `/${url}`, revision, integrity: `sha256-${hash.digest('base64')}` };
    }),
  );
}

async function bundle(source: string, outfile: string, constants: object): Promise<void> {
  await build({
    entryPoints: [path.join(APP_WORKSPACE, 'service-worker', source)],
    outfile,
    bundle: true,
    minify: true,
    target: 'es2020',
    define: Object.fromEntries(
      Object.entries(constants).map(([name, value]) => [name, JSON.stringify(value)]),
    ),
  });
}

/** Makes a fresh web export installable and able to start with no network. */
export async function writeServiceWorker(folder: string): Promise<void> {
  const ON_DEMAND = (await listFiles(folder, LANGUAGE_FILES, [])).map((file) => file.url);
  await writeWebManifest(folder);
  await linkFromPage(folder);
  await bundle('register.ts', path.join(folder, 'register-service-worker.js'), { ON_DEMAND });
  const PRECACHED = await listFiles(
    folder,
    ['**/*.{html,js,css,ttf,png,ico,webmanifest}'],
    ['engine/**', ...LANGUAGE_FILES],
  );
  await bundle('worker.ts', path.join(folder, 'service-worker.js'), { PRECACHED, ON_DEMAND });
}
