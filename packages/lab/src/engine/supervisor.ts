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

/** How long a cancelled run may take to return before it loses its worker. Python never does. */
const CANCEL_GRACE_MS: Record<LabLanguage, number> = { sql: 200, python: 0 };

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
      // The caller hears of an interruption at once, while the job stays to clean up after it.
      const interruption = new AbortController();
      const interrupt = (kind: 'timeout' | 'stopped'): void => {
        resolve({ kind });
        interruption.abort();
      };
      const stop = (): void => interrupt('stopped');
      const isInterrupted = (): boolean => interruption.signal.aborted;
      this.stoppers.add(stop);
      this.enqueue(async () => {
        if (isInterrupted()) return;
        const worker = await this.workerWith(dataset);
        if (isInterrupted()) return;
        resolve(await this.execute(worker, run, interruption.signal, () => interrupt('timeout')));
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

  private async execute(
    worker: RuntimeWorker,
    run: CodeRun,
    interruption: AbortSignal,
    onTimeout: () => void,
  ): Promise<RunOutcome> {
    const timers: ReturnType<typeof setTimeout>[] = [];
    this.onClockStarted = () => timers.push(setTimeout(onTimeout, this.options.timeoutMs));
    interruption.onabort = () => {
      void worker.api.cancel.asEvent();
      timers.push(setTimeout(() => worker.end(), CANCEL_GRACE_MS[this.language]));
    };
    this.setStatus('running');
    const { outcome, retired } = await worker.api
      .run(run)
      .catch(() => ({ outcome: { kind: 'crashed' } as const, retired: true }));
    interruption.onabort = null;
    this.onClockStarted = undefined;
    for (const timer of timers) clearTimeout(timer);

    if (retired) this.replaceWorker();
    else this.setStatus('ready');
    return outcome;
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
