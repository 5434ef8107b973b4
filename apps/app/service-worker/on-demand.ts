import { registerRoute } from 'workbox-routing';
import { CacheFirst } from 'workbox-strategies';

declare const self: ServiceWorkerGlobalScope;

const CACHE_NAME = 'datacairn/on-demand';

function pathOf(request: Request): string {
  return new URL(request.url).pathname;
}

function withoutHash(path: string): string {
  return path.replace(/[0-9a-f]{32}/, '');
}

/** Caches languages and their fonts once they are used, and carries those over to a new release. */
export function cacheOnDemand(paths: readonly string[]): void {
  const strategy = new CacheFirst({
    cacheName: CACHE_NAME,
    matchOptions: { ignoreVary: true },
    plugins: [
      {
        // A Wi-Fi login page answers every address with a page of its own.
        cacheWillUpdate: ({ response }) => {
          const isPage = response.headers.get('Content-Type')?.includes('text/html');
          return Promise.resolve(response.ok && !isPage ? response : null);
        },
      },
    ],
  });

  async function fetchThoseInUse(event: ExtendableEvent): Promise<void> {
    const cache = await caches.open(CACHE_NAME);
    const inUse = (await cache.keys()).map((request) => withoutHash(pathOf(request)));
    const wanted = paths.filter((path) => inUse.includes(withoutHash(path)));
    await Promise.all(wanted.flatMap((request) => strategy.handleAll({ event, request })));
  }

  async function removeOld(): Promise<void> {
    const cache = await caches.open(CACHE_NAME);
    const old = (await cache.keys()).filter((request) => !paths.includes(pathOf(request)));
    await Promise.all(old.map((request) => cache.delete(request)));
  }

  registerRoute(({ url, sameOrigin }) => sameOrigin && paths.includes(url.pathname), strategy);
  self.addEventListener('install', (event) => event.waitUntil(fetchThoseInUse(event)));
  self.addEventListener('activate', (event) => event.waitUntil(removeOld()));
}
