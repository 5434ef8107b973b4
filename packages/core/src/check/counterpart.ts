import { cellKey } from './cells';
import { cellsMatch } from './equality';
import { findNearMiss } from './near-miss';
import type { Row } from './table';

function columnContents(rows: Row[], column: number): string {
  return JSON.stringify(rows.map((row) => cellKey(row[column] ?? null)).sort());
}

/**
 * The expected row that the first of the learner's wrong rows was meant to be. Columns that are
 * right as a whole, such as a report's labels, identify it first; then the others, left to right.
 */
export function findCounterpart(wrong: Row[], wanted: Row[], floatTol: number): Row {
  const [row = []] = wrong;
  const isRight = row.map(
    (_, column) => columnContents(wrong, column) === columnContents(wanted, column),
  );
  const byTrust = [...row.entries()].sort(([a], [b]) => Number(isRight[b]) - Number(isRight[a]));

  let candidates = wanted;
  for (const [column, cell] of byTrust) {
    const equal = candidates.filter((other) => cellsMatch(cell, other[column] ?? null, floatTol));
    const alike = equal.length
      ? equal
      : candidates.filter((other) => findNearMiss(cell, other[column] ?? null));
    if (alike.length) candidates = alike;
  }
  return candidates[0] ?? [];
}
