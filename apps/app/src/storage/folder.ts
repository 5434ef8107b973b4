import type { Folder } from './types';

/** On the web a folder is a cache of the Cache API. */
export function openFolder(folderName: string): Folder {
  const cacheName = `datacairn/${folderName}`;
  const pathOf = (name: string): string => `/${name}`;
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
