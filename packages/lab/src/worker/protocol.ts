import type { RunOutcome } from '@datacairn/core/check';

import type { Bytes, CodeRun } from '../engine/types';
import type { ArrowTable } from './runtime';

/** Every worker is handed its files and then started. */
export interface WorkerApi {
  addFile: (name: string, content: Bytes | WebAssembly.Module) => void;
  start: () => Promise<void>;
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
  toArrow: (parquet: Bytes) => Uint8Array;
}
