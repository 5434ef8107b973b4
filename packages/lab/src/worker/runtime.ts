import type { RunOutcome } from '@datacairn/core/check';
import type { CodeRun } from '../engine/types';

/** A table's two variants, each an Arrow IPC stream. */
export interface ArrowTable {
  name: string;
  data: Uint8Array;
  twin: Uint8Array;
}

/** A language's built files by name. Those named `*.wasm` come compiled, to make restarts quick. */
export interface RuntimeFiles {
  bytes: (name: string) => Uint8Array<ArrayBuffer>;
  module: (name: string) => WebAssembly.Module;
}

export interface RunControl {
  /** Starts the time limit. Call it just before the learner's code. */
  startClock: () => void;
  /** Asks for a new worker once this run is answered, when this one cannot start clean again. */
  retire: () => void;
  /** True once the time is up. A runtime that does not then return soon loses its worker. */
  isOverdue: () => boolean;
  /** The same after a Stop, which only a runtime that yields to the event loop can hear of. */
  isStopped: () => boolean;
}

/** One language inside a worker. Calls never overlap. */
export interface Runtime {
  /** Replaces all tables. */
  load: (tables: readonly ArrowTable[]) => void | Promise<void>;
  /** Does ahead of time what would slow the first run. Called once after a load, if time allows. */
  warmUp?: () => void;
  /** Faults in the code are outcomes. A throw means that the runtime broke, and replaces it. */
  run: (run: CodeRun, control: RunControl) => RunOutcome | Promise<RunOutcome>;
}

export type StartRuntime = (files: RuntimeFiles) => Promise<Runtime>;
