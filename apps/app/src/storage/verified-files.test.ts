import { hash } from 'node:crypto';
import { beforeEach, expect, it, vi } from 'vitest';
import type { DownloadOptions } from '@/src/services/http';
import { MemoryFolder } from './test/memory-folder';
import type { Bytes } from './types';
import { VerifiedFiles } from './verified-files';

const bytesOf = (text: string) => new TextEncoder().encode(text);
const remote = (url: string) => ({ url, sha256: hash('sha256', url), bytes: url.length });
const orders = remote('orders');
const customers = remote('customers');

const download = vi.fn<(url: string, options: DownloadOptions) => Promise<Bytes>>();
let folder: MemoryFolder;
let files: VerifiedFiles;

const startApp = () =>
  new VerifiedFiles({ folder, download, sha256: async (bytes) => hash('sha256', bytes) });

/** Starts a download that waits for `finish`. */
async function slowDownload(signal: AbortSignal) {
  let finish!: () => void;
  download.mockImplementationOnce(
    (url) => new Promise((done) => (finish = () => done(bytesOf(url)))),
  );
  const result = files.ensure([orders], { signal });
  await vi.waitFor(() => expect(download).toHaveBeenCalled());
  return { result, finish, transfer: download.mock.calls[0]![1].signal! };
}

beforeEach(() => {
  download.mockReset().mockImplementation(async (url) => bytesOf(url));
  folder = new MemoryFolder();
  files = startApp();
});

it('downloads a shared table once, and counts only what was missing', async () => {
  const onProgress = vi.fn();
  await Promise.all([files.ensure([orders, orders]), files.ensure([orders])]);
  await startApp().ensure([orders, customers], { onProgress });
  expect(download.mock.calls.map(([url]) => url)).toEqual(['orders', 'customers']);
  expect(onProgress).toHaveBeenLastCalledWith({ loaded: 9, total: 9 });
});

it('stores nothing whose hash is wrong, and a retry fetches only that', async () => {
  download.mockResolvedValueOnce(bytesOf('ord'));
  await expect(files.ensure([orders, customers])).rejects.toMatchObject({ code: 'bad_reply' });
  expect(await files.missing([orders, customers])).toEqual([orders]);
  await files.ensure([orders, customers]);
  expect(download).toHaveBeenCalledTimes(3);
});

it('quietly fetches again a file that was damaged or evicted', async () => {
  await files.ensure([orders, customers]);
  folder.files.set(orders.sha256, bytesOf('0rders')).delete(customers.sha256);
  await startApp().ensure([orders, customers]);
  expect(await folder.readBytes(orders.sha256)).toEqual(bytesOf('orders'));
  expect(await folder.readBytes(customers.sha256)).toEqual(bytesOf('customers'));
});

it('says so when storage is full', async () => {
  folder.full = true;
  await expect(files.ensure([orders])).rejects.toMatchObject({ code: 'storage_full' });
});

it('ends the transfer on cancelling, and can start it again at once', async () => {
  const controller = new AbortController();
  const { result, transfer } = await slowDownload(controller.signal);
  controller.abort();
  await expect(result).rejects.toMatchObject({ code: 'cancelled' });
  expect(transfer.aborted).toBe(true);
  await files.ensure([orders]);
  expect(await files.missing([orders])).toEqual([]);
});

it('carries on for a lab that waits for the same file', async () => {
  const controller = new AbortController();
  const { result, transfer, finish } = await slowDownload(controller.signal);
  const onProgress = vi.fn();
  const lab = files.ensure([orders], { onProgress });
  await vi.waitFor(() => expect(onProgress).toHaveBeenCalled());
  controller.abort();
  await expect(result).rejects.toMatchObject({ code: 'cancelled' });
  expect(transfer.aborted).toBe(false);
  finish();
  await lab;
  expect(download).toHaveBeenCalledOnce();
});
