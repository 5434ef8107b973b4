/// <reference lib="webworker" />
import { clientsClaim } from 'workbox-core';
import { createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { fetchNewEngines, removeOldEngines } from './engines';
import { cacheOnDemand } from './on-demand';

declare const self: ServiceWorkerGlobalScope;
/** Both are filled in by scripts/service-worker.ts. */
declare const PRECACHED: PrecacheEntry[];
declare const ON_DEMAND: string[];

const NOT_THE_APP = [/^\/(api|verify|engine)\b/, /^[^?]*\./];
const TAKE_OVER = 'take-over';

precacheAndRoute(PRECACHED, { directoryIndex: '' });
cacheOnDemand(ON_DEMAND);
clientsClaim();

const appPage = createHandlerBoundToURL('/index.html');

/** A reload revalidates, which tells it from a second tab that is not a client yet. */
async function reloadsOnlyTab(request: Request): Promise<boolean> {
  return request.cache === 'no-cache' && (await self.clients.matchAll()).length <= 1;
}

/**
 * A new release waits until no page of the old one is open, so it never mixes with that one or
 * interrupts an exam. Reloading the only tab counts too, which browsers do not allow for.
 */
registerRoute(
  new NavigationRoute(
    async (options) => {
      const { waiting } = self.registration;
      if (!waiting || !(await reloadsOnlyTab(options.request))) return appPage(options);
      waiting.postMessage(TAKE_OVER);
      return new Response('', { headers: { Refresh: '0' } });
    },
    { denylist: NOT_THE_APP },
  ),
);

self.addEventListener('message', (event) => {
  if (event.data === TAKE_OVER) event.waitUntil(self.skipWaiting());
});
self.addEventListener('install', (event) => event.waitUntil(fetchNewEngines()));
self.addEventListener('activate', (event) => event.waitUntil(removeOldEngines()));
