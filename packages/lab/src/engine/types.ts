import type { DataVariant, LabLanguage, RunOutcome } from '@datacairn/core/check';

/** A table's two Parquet files, each named by its SHA-256. */
export interface DatasetTable {
  name: string;
  data: { sha256: string };
  twin: { sha256: string };
}

export interface Dataset {
  tables: readonly DatasetTable[];
}

export type RowOrder = { kind: 'reversed' } | { kind: 'shuffled'; seed: number };

export interface CodeRun {
  code: string;
  variant: DataVariant;
  /** Reorders every table's rows for this run, to find solutions that lean on stored order. */
  rowOrder?: RowOrder;
}

export interface RunRequest extends CodeRun {
  language: LabLanguage;
  dataset: Dataset;
}

/** `aborted` passes quickly: the worker had to be ended while its code still ran. */
export type EngineStatus = 'off' | 'starting' | 'ready' | 'running' | 'aborted';

export type StatusListener = (language: LabLanguage, status: EngineStatus) => void;

/** Calls for one language are served in order, each starting the engine if need be. */
export interface LabEngine {
  /** Starts the language and loads the dataset ahead of the first run. */
  prepare: (language: LabLanguage, dataset: Dataset) => Promise<void>;
  /** Whatever the code does is an outcome. Rejects only when the engine or data cannot load. */
  run: (request: RunRequest) => Promise<RunOutcome>;
  /** Ends the running code and all that waits behind it, each with the outcome `stopped`. */
  stop: () => void;
  status: (language: LabLanguage) => EngineStatus;
}
