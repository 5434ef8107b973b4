import { compareColumns, nameUnnamedColumn } from './columns';
import { findCounterpart } from './counterpart';
import { firstDifference } from './equality';
import type { CompareRules } from './expected';
import { findNearMiss, oneIsRounded } from './near-miss';
import { findUnpairedRows } from './row-pairing';
import type { Cell, ResultTable, Row } from './table';
import type { Mismatch } from './verdict';

function compareRow(
  table: ResultTable,
  rowIndex: number,
  wanted: Row,
  floatTol: number,
): Mismatch | undefined {
  const row = table.rows[rowIndex] ?? [];
  const columnIndex = firstDifference(row, wanted, floatTol);
  const column = table.columns[columnIndex];
  if (column === undefined) return undefined;
  const actual = row[columnIndex] ?? null;
  const expected = wanted[columnIndex] ?? null;
  const nearMiss = findNearMiss(actual, expected);
  return { kind: 'value', column, columnIndex, rowIndex, actual, expected, nearMiss };
}

function compareInOrder(table: ResultTable, wanted: Row[], floatTol: number): Mismatch | undefined {
  for (const [rowIndex, row] of wanted.entries()) {
    const mismatch = compareRow(table, rowIndex, row, floatTol);
    if (mismatch) return mismatch;
  }
  return undefined;
}

function rowsAt(rows: Row[], positions: number[]): Row[] {
  return positions.map((position) => rows[position] ?? []);
}

function compareRows(
  table: ResultTable,
  wanted: Row[],
  { orderMatters, floatTol }: CompareRules,
): Mismatch | undefined {
  if (table.rows.length !== wanted.length) {
    return { kind: 'row_count', actual: table.rows.length, expected: wanted.length };
  }
  const inOrder = compareInOrder(table, wanted, floatTol);
  if (!inOrder) return undefined;

  const unpaired = findUnpairedRows(table.rows, wanted, floatTol);
  const [rowIndex] = unpaired.actual;
  if (rowIndex === undefined) return orderMatters ? { kind: 'row_order' } : undefined;
  if (orderMatters) return inOrder;

  const counterpart = findCounterpart(
    rowsAt(table.rows, unpaired.actual),
    rowsAt(wanted, unpaired.expected),
    floatTol,
  );
  return compareRow(table, rowIndex, counterpart, floatTol);
}

/** 97.8 against 98 looks like rounding by chance; it is only if the whole column agrees. */
function confirmRounding(mismatch: Mismatch, actual: Row[], wanted: Row[]): Mismatch {
  if (mismatch.kind !== 'value' || mismatch.nearMiss !== 'rounding') return mismatch;
  const cellOf = (row: Row): Cell => row[mismatch.columnIndex] ?? null;
  const isConfirmed = oneIsRounded(actual.map(cellOf), wanted.map(cellOf));
  return isConfirmed ? mismatch : { ...mismatch, nearMiss: undefined };
}

/** The first thing in which a result differs from the expected one, if any. */
export function compareTables(
  actual: ResultTable,
  expected: ResultTable,
  rules: CompareRules,
): Mismatch | undefined {
  const table = nameUnnamedColumn(actual, expected.columns);
  // A solution that leaves its value unnamed asks for no name.
  const wanted = nameUnnamedColumn(expected, table.columns);
  const mismatch =
    compareColumns(table.columns, wanted.columns) ?? compareRows(table, wanted.rows, rules);
  return mismatch && confirmRounding(mismatch, table.rows, wanted.rows);
}
