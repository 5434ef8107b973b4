import type { RunOutcome } from '@datacairn/core/check';

import type { CodeRun } from '../engine/types';
import type { ArrowTable } from './runtime';

export interface WorkerApi {
  start: (files: ReadonlyMap<string, Blob | WebAssembly.Module>) => Promise<void>;
}

export interface RunReply {
  outcome: RunOutcome;
  /** The worker is not fit for another run. */
  retired: boolean;
}

export interface RuntimeApi {
  load: (tables: readonly ArrowTable[]) => Promise<void>;
  warmUp: () => void;
  run: (run: CodeRun, timeoutMs: number) => Promise<RunReply>;
  stop: () => void;
}

/** What a runtime's worker may call back. */
export interface RuntimeEvents {
  clockStarted: () => void;
}

export interface DecoderApi {
  toArrow: (parquet: Blob) => Promise<Uint8Array>;
}
