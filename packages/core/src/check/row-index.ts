import { cellKey, cellNumber, cellType } from './cells';
import type { Row } from './table';

export function positionsByKey(rows: Row[], keyOf: (row: Row) => string): Map<string, number[]> {
  const groups = new Map<string, number[]>();
  rows.forEach((row, position) => {
    const key = keyOf(row);
    const group = groups.get(key);
    if (group) group.push(position);
    else groups.set(key, [position]);
  });
  return groups;
}

function mostVariedNumberColumn(rows: Row[]): number {
  const variety = (rows[0] ?? []).map(
    (_, column) => new Set(rows.map((row) => cellNumber(row[column] ?? null))).size,
  );
  return variety.indexOf(Math.max(...variety));
}

/**
 * Returns a look-up for the few rows that could match a given one within tolerance, so that 10,000
 * rows need not each be held against 10,000 others. They agree in all but their numbers, and lie in
 * the same or a neighbouring band of one number column.
 */
export function indexNearbyRows(rows: Row[], floatTol: number): (row: Row) => number[][] {
  const column = mostVariedNumberColumn(rows);
  const bandWidth = Math.max(floatTol * 4, Number.EPSILON);

  function keyOf(row: Row, bandOffset: number): string {
    const band = Math.floor((cellNumber(row[column] ?? null) ?? 0) / bandWidth) + bandOffset;
    const labels = row.map((cell) => (cellType(cell) === 'number' ? '' : cellKey(cell)));
    return JSON.stringify([band, labels]);
  }

  const bands = positionsByKey(rows, (row) => keyOf(row, 0));
  return (row) => [0, -1, 1].map((offset) => bands.get(keyOf(row, offset)) ?? []);
}
