import { z } from 'zod';

import type { ResultTable } from './table';

export const labLanguageSchema = z.enum(['sql', 'python']);
export type LabLanguage = z.infer<typeof labLanguageSchema>;

export type NoData = 'none' | 'uncalled' | 'grouped';

/** Every way in which a run ends without a table. */
export type RunFailure =
  | { kind: 'refused'; reason: 'read_only' | 'one_statement' }
  /** `text` is the engine's own message; `line` counts the learner's lines from 1. */
  | { kind: 'error'; text: string; line?: number }
  | { kind: 'timeout' }
  | { kind: 'stopped' }
  | { kind: 'out_of_memory' }
  /** `head` is enough to fill the grid, so that a first `SELECT *` still shows data. */
  | { kind: 'too_many_rows'; head: ResultTable }
  | { kind: 'too_large' }
  /** `holds` is what a Python result is instead of data. */
  | { kind: 'no_result'; holds?: NoData }
  /** The engine died or did not start, for no cause that the learner's code shows. */
  | { kind: 'crashed' };

export interface PrintedOutput {
  text: string;
  truncated: boolean;
}

export type RunOutcome = ({ kind: 'table'; table: ResultTable } | RunFailure) & {
  printed?: PrintedOutput;
};

/** A dataset, or its small twin: other rows of the same shape. */
export type DataVariant = 'data' | 'twin';
