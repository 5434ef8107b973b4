import { Failure } from '@/src/services/failure';
import type { DownloadOptions } from '@/src/services/http';
import type { Bytes, Folder } from './types';

/** Parquet and engine files, each named by its SHA-256 and shared by all who use the device. */
export const LAB_FILES_FOLDER = 'files';

/** Leaves some of a browser's six connections free for the API. */
const PARALLEL_DOWNLOADS = 3;

export interface RemoteFile {
  url: string;
  sha256: string;
  bytes: number;
}

export interface DownloadProgress {
  loaded: number;
  total: number;
}

export interface EnsureOptions {
  signal?: AbortSignal;
  /** Counts the bytes that were missing, and is not called when none were. */
  onProgress?: (progress: DownloadProgress) => void;
}

interface Tools {
  folder: Folder;
  sha256: (bytes: Bytes) => Promise<string>;
  download: (url: string, options: DownloadOptions) => Promise<Bytes>;
}

interface Transfer {
  done: Promise<void>;
  controller: AbortController;
  waiting: Set<DownloadOptions>;
}

export function totalBytes(files: readonly { bytes: number }[]): number {
  return files.reduce((sum, file) => sum + file.bytes, 0);
}

export function distinctFiles(files: readonly RemoteFile[]): RemoteFile[] {
  return [...new Map(files.map((file) => [file.sha256, file])).values()];
}

/** Files named by their SHA-256. A download counts only once its hash is right. */
export class VerifiedFiles {
  /** Hashed since the app started, which is often enough to find damage. */
  private readonly verified = new Set<string>();
  private readonly transfers = new Map<string, Transfer>();

  constructor(private readonly tools: Tools) {}

  /** Downloads those of the files that are missing or damaged. */
  async ensure(files: readonly RemoteFile[], options: EnsureOptions = {}): Promise<void> {
    const needed = await this.unusable(distinctFiles(files));
    if (needed.length === 0) return;
    const parts = needed.map((file) => ({ file, bytes: 0 }));
    const report = (): void =>
      options.onProgress?.({ loaded: totalBytes(parts), total: totalBytes(needed) });
    const waiting = [...parts];

    const work = async (): Promise<void> => {
      const part = waiting.shift();
      if (!part) return;
      const onProgress = (loaded: number): void => {
        part.bytes = Math.min(loaded, part.file.bytes);
        report();
      };
      await this.join(part.file, { signal: options.signal, onProgress });
      onProgress(part.file.bytes);
      await work();
    };

    report();
    const workers = Array.from({ length: PARALLEL_DOWNLOADS }, work);
    // No progress is reported after a failure has been.
    await Promise.allSettled(workers);
    await Promise.all(workers);
  }

  /** A quick look that reads no file, and so finds no damage. */
  async missing(files: readonly RemoteFile[]): Promise<RemoteFile[]> {
    const stored = new Set((await this.tools.folder.list()).map((file) => file.name));
    return files.filter((file) => !stored.has(file.sha256));
  }

  private async unusable(files: readonly RemoteFile[]): Promise<RemoteFile[]> {
    const missing = new Set(await this.missing(files));
    const usable = await Promise.all(
      files.map(async (file) => !missing.has(file) && (await this.isIntact(file.sha256))),
    );
    return files.filter((_, index) => !usable[index]);
  }

  private async isIntact(sha256: string): Promise<boolean> {
    if (this.verified.has(sha256)) return true;
    const bytes = await this.tools.folder.readBytes(sha256);
    const intact = bytes !== undefined && (await this.tools.sha256(bytes)) === sha256;
    if (intact) this.verified.add(sha256);
    else await this.tools.folder.remove(sha256);
    return intact;
  }

  /** All who want a file share one transfer, which ends when the last of them cancels. */
  private join(file: RemoteFile, waiter: DownloadOptions): Promise<void> {
    if (waiter.signal?.aborted) return Promise.reject(new Failure('cancelled'));
    const running = this.transfers.get(file.sha256);
    const transfer = running && !running.controller.signal.aborted ? running : this.start(file);
    transfer.waiting.add(waiter);
    return new Promise((resolve, reject) => {
      waiter.signal?.addEventListener('abort', () => {
        transfer.waiting.delete(waiter);
        if (transfer.waiting.size === 0) transfer.controller.abort();
        reject(new Failure('cancelled'));
      });
      transfer.done.then(resolve, reject);
    });
  }

  private start(file: RemoteFile): Transfer {
    const controller = new AbortController();
    const waiting = new Set<DownloadOptions>();
    const done = this.fetchAndStore(file, {
      signal: controller.signal,
      onProgress: (loaded) => waiting.forEach((waiter) => waiter.onProgress?.(loaded)),
    }).finally(() => {
      waiting.clear();
      if (this.transfers.get(file.sha256) === transfer) this.transfers.delete(file.sha256);
    });
    const transfer = { done, controller, waiting };
    this.transfers.set(file.sha256, transfer);
    return transfer;
  }

  private async fetchAndStore(file: RemoteFile, options: DownloadOptions): Promise<void> {
    // Someone else may have fetched it while it waited its turn.
    if ((await this.missing([file])).length === 0) return;
    if (options.signal?.aborted) throw new Failure('cancelled');
    const bytes = await this.tools.download(file.url, options);
    if ((await this.tools.sha256(bytes)) !== file.sha256) throw new Failure('bad_reply');
    await this.tools.folder.write(file.sha256, bytes);
    this.verified.add(file.sha256);
  }
}
