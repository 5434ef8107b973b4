import type { DataVariant, RunFailure, RunOutcome } from './outcome';
import type { Cell } from './table';

/** The only thing in which two unequal values differ. */
export type NearMiss = 'type' | 'rounding' | 'case' | 'spaces';

/** `columnIndex` and `rowIndex` point into the learner's own result, counted from 0. */
export type Mismatch =
  | { kind: 'missing_column'; column: string; standIn?: { column: string; columnIndex: number } }
  | { kind: 'extra_column'; column: string; columnIndex: number }
  | { kind: 'column_order'; expected: string[]; columnIndex: number }
  | { kind: 'row_count'; actual: number; expected: number }
  | { kind: 'row_order' }
  | {
      kind: 'value';
      column: string;
      columnIndex: number;
      rowIndex: number;
      actual: Cell;
      expected: Cell;
      nearMiss?: NearMiss;
    };

export type Verdict =
  | RunFailure
  | Mismatch
  | { kind: 'not_general'; onTwin: Mismatch | RunFailure }
  | { kind: 'correct' };

/** Runs the code under check. */
export type RunAnswer = (variant: DataVariant) => Promise<RunOutcome>;

export interface CheckReport {
  /** The run on the lab's own data, as the grid shows it. */
  outcome: RunOutcome;
  verdict: Verdict;
  /** Which of `expected.mistakes` the result equals. */
  mistakeIndex?: number;
}
