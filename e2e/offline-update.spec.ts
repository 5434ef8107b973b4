import { mkdir, rm, symlink, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import staticFiles from '@fastify/static';
import { expect, test, type Page } from '@playwright/test';
import { execa } from 'execa';
import fastify from 'fastify';

import { restart, workerInControl } from './support/offline';

const ENGINE_FILES = join(import.meta.dirname, '../dev/dist/engine');

/** In a process of its own, since the app's scripts are written for tsx. */
function writeServiceWorker(folder: string) {
  const script = new URL('../apps/app/scripts/service-worker.ts', import.meta.url);
  const call = `import('${script}').then((script) => script.writeServiceWorker(process.argv[1]))`;
  return execa(process.execPath, ['--import', 'tsx', '--eval', call, folder]);
}

/** The real service worker around a tiny export, whose page, script and language name their release. */
async function deploy(folder: string, release: string) {
  const scripts = ['entry', 'de', 'fr'].map((name) => ({
    name,
    path: `/_expo/${name}-${release.repeat(32)}.js`,
  }));
  const tags = scripts.slice(0, 2).map(({ path }) => `<script src="${path}"></script>`);
  await rm(folder, { recursive: true, force: true });
  await mkdir(join(folder, '_expo'), { recursive: true });
  await writeFile(join(folder, 'index.html'), `<head></head><body>page ${release}${tags.join('')}`);
  for (const { name, path } of scripts) {
    await writeFile(join(folder, path), `document.body.append(', ${name} ${release}')`);
  }
  await writeServiceWorker(folder);
  await symlink(ENGINE_FILES, join(folder, 'engine'));
}

function cached(page: Page, name: string) {
  return page.evaluate(async (cacheName) => {
    const files = await (await caches.open(cacheName)).keys();
    return files.map(({ url }) => new URL(url).pathname);
  }, `datacairn/${name}`);
}

test.use({ serviceWorkers: 'allow' });

test('a new release waits for open tabs, then starts whole with no network', async ({
  page,
  context,
}, info) => {
  const folder = info.outputPath('site');
  await deploy(folder, '1');
  await using server = fastify({ forceCloseConnections: true });
  await server.register(staticFiles, { root: folder });
  const url = await server.listen({ host: '127.0.0.1', port: 0 });

  await page.goto(url);
  await workerInControl(page);
  await expect.poll(() => cached(page, 'on-demand')).toEqual([expect.stringContaining('de-1')]);
  await page.evaluate(async () => {
    await (await caches.open('datacairn/release')).put('/sql', new Response('old-engine'));
    await (await caches.open('datacairn/files')).put('/old-engine', new Response(''));
  });

  await deploy(folder, '2');
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await expect
    .poll(() => page.evaluate(async () => !!(await navigator.serviceWorker.ready).waiting))
    .toBe(true);
  await context.setOffline(true);

  const secondTab = await context.newPage();
  await secondTab.goto(url);
  await secondTab.reload();
  await expect(secondTab.locator('body')).toHaveText('page 1, entry 1, de 1');
  await secondTab.close();

  await expect(async () => {
    await page.reload();
    await expect(page.locator('body')).toHaveText('page 2, entry 2, de 2', { timeout: 5000 });
  }).toPass({ timeout: 30_000 });
  const engineFiles = await cached(page, 'files');
  expect(engineFiles).not.toContain('/old-engine');
  expect(engineFiles).not.toEqual([]);
  expect(await cached(page, 'on-demand')).toEqual([expect.stringContaining('de-2')]);

  page = await restart(page, `${url}/courses/any`);
  await expect(page.locator('body')).toHaveText('page 2, entry 2, de 2');
});
