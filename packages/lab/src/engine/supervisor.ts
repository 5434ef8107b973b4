import type { LabLanguage, RunOutcome } from '@datacairn/core/check';
import pLimit from 'p-limit';

import type { RuntimeApi, RuntimeEvents } from '../worker/protocol';
import type { ArrowTable } from '../worker/runtime';
import type { LaunchWorker, StartedWorker } from './launcher';
import type { CodeRun, Dataset, EngineStatus, StatusListener } from './types';

export interface SupervisorOptions {
  launch: LaunchWorker;
  readTables: (dataset: Dataset) => Promise<readonly ArrowTable[]>;
  timeoutMs: number;
  onStatus?: StatusListener;
}

type RuntimeWorker = StartedWorker<RuntimeApi>;

/** How long a run may take to return after a timeout or Stop, before it loses its worker. */
const GRACE_MS = 200;

function keyOf({ tables }: Dataset): string {
  return JSON.stringify(tables.map(({ name, data, twin }) => [name, data.sha256, twin.sha256]));
}

/** Keeps one language's worker alive, gives it one job at a time, and holds the time limit. */
export class Supervisor {
  status: EngineStatus = 'off';
  private readonly enqueue = pLimit(1);
  private readonly stoppers = new Set<() => void>();
  private worker?: RuntimeWorker;
  private loadedKey?: string;
  /** Kept so that a new worker need not wait for decoding. */
  private decoded?: { key: string; tables: readonly ArrowTable[] };
  /** The dataset last asked for, until a shutdown. */
  private wanted?: Dataset;
  private onClockStarted?: () => void;

  constructor(
    private readonly language: LabLanguage,
    private readonly options: SupervisorOptions,
  ) {}

  prepare(dataset: Dataset): Promise<void> {
    this.wanted = dataset;
    return this.enqueue(async () => {
      const worker = await this.workerWith(dataset);
      if (this.enqueue.pendingCount === 0) await worker.api.warmUp().catch(() => this.endWorker());
    });
  }

  run(dataset: Dataset, run: CodeRun): Promise<RunOutcome> {
    this.wanted = dataset;
    return new Promise((resolve, reject) => {
      // The caller hears of a Stop at once, while the job stays to clean up after it.
      const stopping = new AbortController();
      const stop = (): void => {
        resolve({ kind: 'stopped' });
        stopping.abort();
      };
      const isStopped = (): boolean => stopping.signal.aborted;
      this.stoppers.add(stop);
      this.enqueue(async () => {
        if (isStopped()) return;
        const worker = await this.workerWith(dataset);
        if (!isStopped()) await this.execute(worker, run, stopping.signal, resolve);
      })
        .finally(() => this.stoppers.delete(stop))
        .catch(reject);
    });
  }

  stop(): void {
    for (const stop of this.stoppers) stop();
  }

  /** Frees the worker and its data. A later call starts the language again. */
  shutDown(): Promise<void> {
    this.wanted = undefined;
    this.stop();
    return this.enqueue(() => {
      this.endWorker();
      this.decoded = undefined;
    });
  }

  /** The first call of `answer` counts. */
  private async execute(
    worker: RuntimeWorker,
    run: CodeRun,
    stopping: AbortSignal,
    answer: (outcome: RunOutcome) => void,
  ): Promise<void> {
    const { timeoutMs } = this.options;
    const timers: ReturnType<typeof setTimeout>[] = [];
    const after = (ms: number, act: () => void): void => void timers.push(setTimeout(act, ms));
    const abort = (): void => {
      this.setStatus('aborted');
      worker.end();
    };
    this.onClockStarted = () =>
      after(timeoutMs + GRACE_MS, () => {
        answer({ kind: 'timeout' });
        // A task later, so that the answer has left before a host hears this and reloads the page.
        after(0, abort);
      });
    stopping.onabort = () => {
      void worker.api.stop.asEvent();
      after(GRACE_MS, abort);
    };

    this.setStatus('running');
    const { outcome, retired } = await worker.api
      .run(run, timeoutMs)
      .catch(() => ({ outcome: { kind: 'crashed' } as const, retired: true }));
    stopping.onabort = null;
    this.onClockStarted = undefined;
    for (const timer of timers) clearTimeout(timer);

    if (retired) this.replaceWorker();
    else this.setStatus('ready');
    answer(outcome);
  }

  private async workerWith(dataset: Dataset): Promise<RuntimeWorker> {
    const key = keyOf(dataset);
    if (this.worker?.api.$closed) this.endWorker();
    if (this.worker && this.loadedKey === key) return this.worker;

    this.setStatus('starting');
    const starting = this.startWorker();
    try {
      const [worker, tables] = await Promise.all([
        starting,
        this.decoded?.key === key ? this.decoded.tables : this.options.readTables(dataset),
      ]);
      this.decoded = { key, tables };
      await worker.api.load(tables);
      this.loadedKey = key;
      this.setStatus('ready');
      return worker;
    } catch (error) {
      await Promise.allSettled([starting]);
      this.endWorker();
      throw error;
    }
  }

  private async startWorker(): Promise<RuntimeWorker> {
    const events: RuntimeEvents = { clockStarted: () => this.onClockStarted?.() };
    this.worker ??= await this.options.launch<RuntimeApi>(this.language, events);
    return this.worker;
  }

  private replaceWorker(): void {
    this.endWorker();
    // Should this start fail, the next run tries again and reports it.
    if (this.wanted) this.prepare(this.wanted).catch(() => undefined);
  }

  private endWorker(): void {
    this.worker?.end();
    this.worker = undefined;
    this.loadedKey = undefined;
    this.setStatus('off');
  }

  private setStatus(status: EngineStatus): void {
    if (status !== this.status) this.options.onStatus?.(this.language, status);
    this.status = status;
  }
}
