import type { Folder } from './types';

const cacheOf = (folderName: string): string => `datacairn/${folderName}`;
const pathOf = (name: string): string => `/${name}`;

/** A blob can go to the engine's frame without its bytes passing through the app's thread. */
export async function readBlob(folderName: string, name: string): Promise<Blob | undefined> {
  return (await caches.match(pathOf(name), { cacheName: cacheOf(folderName) }))?.blob();
}

/** On the web a folder is a cache of the Cache API. */
export function openFolder(folderName: string): Folder {
  const cacheName = cacheOf(folderName);
  const find = (name: string): Promise<Response | undefined> =>
    caches.match(pathOf(name), { cacheName });

  return {
    readText: async (name) => (await find(name))?.text(),
    async readBytes(name) {
      const response = await find(name);
      return response && new Uint8Array(await response.arrayBuffer());
    },
    async write(name, content) {
      const body = typeof content === 'string' ? new TextEncoder().encode(content) : content;
      const headers = { 'Content-Length': String(body.length) };
      const cache = await caches.open(cacheName);
      await cache.put(pathOf(name), new Response(body, { headers }));
    },
    async remove(name) {
      const cache = await caches.open(cacheName);
      await cache.delete(pathOf(name));
    },
    async list() {
      const cache = await caches.open(cacheName);
      const files = (await cache.keys()).map(async (request) => ({
        name: new URL(request.url).pathname.slice(1),
        bytes: Number((await cache.match(request))?.headers.get('Content-Length') ?? 0),
      }));
      return Promise.all(files);
    },
    async clear() {
      await caches.delete(cacheName);
    },
    protect: () => void navigator.storage.persist(),
  };
}
