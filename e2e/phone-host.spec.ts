import { copyFile, mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import type { LabLanguage } from '@datacairn/core/check';
import { PHONE_PAGE, type Dataset } from '@datacairn/lab';
import { buildEngines, DIST_DIR } from '@datacairn/lab/build';
import { connectWebView, HostedEngine } from '@datacairn/lab/host';
import { expect, test, type Page } from '@playwright/test';

import { buildDatasets, parquetPath } from '../content/data';
import { chromiumLaunchOptions } from './support/chromium';

// Chromium plays the web view: this flag is what Android's `allowFileAccessFromFileURLs` sets.
const { args = [], ...chromium } = chromiumLaunchOptions();
test.use({ launchOptions: { ...chromium, args: [...args, '--allow-file-access-from-files'] } });
test.describe.configure({ mode: 'serial', timeout: 120_000 });

const SECRET = 'not for learner code';

let folder: string;
let dataset: Dataset;
let orderCount: number;
let engine: HostedEngine;
let webView: Page;
let endProcess: () => void;

const urlOf = (...path: string[]) => pathToFileURL(join(folder, ...path)).href;
const run = (language: LabLanguage, code: string) =>
  engine.run({ language, dataset, code, variant: 'data' });

test.beforeAll(async ({ browser }) => {
  const [{ manifest, phoneFolder }, datasets] = await Promise.all([
    buildEngines(),
    buildDatasets(),
  ]);
  const shop = datasets.find(({ name }) => name === 'shop')!;
  dataset = shop;
  orderCount = shop.tables.find(({ name }) => name === 'orders')!.row_count;

  folder = await mkdtemp(join(tmpdir(), 'datacairn phone '));
  await Promise.all(['engine', 'files'].map((name) => mkdir(join(folder, name))));
  await writeFile(join(folder, 'engine', 'secret.txt'), SECRET);
  await writeFile(join(folder, 'engine', 'secret.js'), `export default '${SECRET}';`);
  for (const [name, { path }] of Object.entries(phoneFolder)) {
    await copyFile(join(DIST_DIR, path), join(folder, 'engine', name));
  }
  for (const { sha256 } of shop.tables.flatMap(({ data, twin }) => [data, twin])) {
    await copyFile(parquetPath(sha256), join(folder, 'files', sha256));
  }

  let opened = 0;
  engine = new HostedEngine(async (events) => {
    const page = (webView = await browser.newPage());
    endProcess = events.lost;
    // The first web view delivers messages as Android does, and later ones as iOS does.
    const android = opened++ === 0;
    const post = (data: string) =>
      void page
        .evaluate(
          ({ data, android }) =>
            (android ? document : window).dispatchEvent(new MessageEvent('message', { data })),
          { data, android },
        )
        .catch(events.lost);
    const settings = { manifest, dataFolder: urlOf('files') };
    const connection = connectWebView(post, settings, events);
    await page.exposeFunction('postToApp', connection.receive);
    await page.addInitScript('window.ReactNativeWebView = { postMessage: (t) => postToApp(t) }');
    await page.goto(urlOf('engine', PHONE_PAGE));
    const close = () => {
      connection.close();
      void page.close();
    };
    return { page: connection.page, close };
  });
});

test.afterAll(async () => {
  await webView?.close();
  await rm(folder, { recursive: true });
});

test('runs both languages from files, one at a time', async () => {
  const counted = { table: { rows: [[orderCount]] } };
  expect(await run('sql', 'SELECT count(*) FROM orders')).toMatchObject(counted);
  expect(await run('python', 'len(orders)')).toMatchObject(counted);
  expect(engine.status('sql')).toBe('off');
});

test('a file beside the page is out of the reach of learner code', async () => {
  const url = urlOf('engine', 'secret.txt');
  const readIt = (url: string) => {
    const request = new XMLHttpRequest();
    request.open('GET', url, false);
    request.send();
    return request.responseText;
  };
  expect(await webView.evaluate(readIt, url)).toBe(SECRET);

  // Even JavaScript, were Python to reach it, finds no way from the worker or from its frame.
  await expect.poll(() => webView.workers().length).toBe(1);
  const worker = webView.workers()[0]!;
  await expect(webView.frames()[1]!.evaluate(readIt, url)).rejects.toThrow('Failed to load');
  expect(
    await worker.evaluate(() =>
      ['fetch', 'XMLHttpRequest', 'importScripts', 'Worker'].filter((name) => name in self),
    ),
  ).toEqual([]);
  await expect(worker.evaluate(`import('${urlOf('engine', 'secret.js')}')`)).rejects.toThrow(
    'Failed to fetch',
  );

  const attempts: [LabLanguage, string][] = [
    ['python', `open('${join(folder, 'engine', 'secret.txt')}').read()`],
    ['python', `from pyodide.http import open_url\nopen_url('${url}').read()`],
    [
      'python',
      `import js\nr = js.XMLHttpRequest.new()\nr.open('GET', '${url}', False)\nr.send()\nr.response`,
    ],
    ['sql', `FROM read_text('${url}')`],
  ];
  for (const [language, code] of attempts) {
    expect(await run(language, code)).toMatchObject({
      kind: 'error',
      text: expect.not.stringContaining(SECRET),
    });
  }
});

test('comes back after the system ends the web view in the middle of a run', async () => {
  const outcome = run('sql', 'SELECT count(*) FROM range(1000000000000) AS r(i) WHERE i % 7 = 3');
  await expect.poll(() => engine.status('sql')).toBe('running');
  endProcess();
  expect(await outcome).toEqual({ kind: 'crashed' });
  await expect.poll(() => engine.status('sql'), { timeout: 60_000 }).toBe('ready');
  expect(await run('sql', 'SELECT 1')).toMatchObject({ table: { rows: [[1]] } });
});

test('replaces the web view when code cannot be cancelled, and still answers the next run', async () => {
  const first = webView;
  const outcome = run('sql', `SELECT levenshtein(repeat('a', 500000), repeat('b', 500000))`);
  await expect.poll(() => engine.status('sql')).toBe('running');
  engine.stop();
  const next = run('sql', 'SELECT 2');
  expect(await outcome).toEqual({ kind: 'stopped' });
  expect(await next).toMatchObject({ table: { rows: [[2]] } });
  await expect.poll(() => first.isClosed()).toBe(true);
});
