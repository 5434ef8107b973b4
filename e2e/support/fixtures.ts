import { realpathSync } from 'node:fs';

import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';

import { Learner, startSite, type Site } from './site';

export { expect };

/** What Chromium itself prints for a request that fails or is refused. */
export const FAILED_REQUEST = /^Failed to load resource/;

interface Guard {
  watch(context: BrowserContext): void;
  /** Lets console errors through that the journey causes on purpose. */
  allow(pattern: RegExp): void;
}

interface Fixtures {
  guard: Guard;
  learner: Learner;
  newDevice: (options?: BrowserContextOptions) => Promise<Page>;
}

export const test = base.extend<Fixtures, { site: Site }>({
  site: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const site = await startSite(realpathSync(new URL('../../dev/dist', import.meta.url)));
      await use(site);
      await site.close();
    },
    { scope: 'worker' },
  ],

  baseURL: async ({ site }, use) => {
    site.clock.aheadMs = 0;
    await use(site.url);
  },

  // A request to any other host, or a console error, fails the journey.
  guard: [
    async ({ context, site }, use) => {
      const faults: string[] = [];
      const allowed: RegExp[] = [];
      const guard: Guard = {
        allow: (pattern) => void allowed.push(pattern),
        watch(watched) {
          watched.on('weberror', (event) =>
            faults.push(String(event.error().stack ?? event.error())),
          );
          watched.on(
            'console',
            (line) =>
              line.type() === 'error' && faults.push(`${line.text()} (${line.location().url})`),
          );
          watched.on('request', (request) => {
            const { protocol, origin } = new URL(request.url());
            if (protocol.startsWith('http') && origin !== site.url)
              faults.push(`Request to ${origin}`);
          });
        },
      };
      guard.watch(context);
      await use(guard);
      expect(faults.filter((fault) => !allowed.some((pattern) => pattern.test(fault)))).toEqual([]);
    },
    { auto: true },
  ],

  learner: async ({ site }, use) => use(await Learner.create(site)),

  newDevice: async ({ browser, guard }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      guard.watch(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
