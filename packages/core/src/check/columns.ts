import type { ResultTable } from './table';
import type { Mismatch } from './verdict';

interface PlacedColumn {
  column: string;
  columnIndex: number;
}

function foldName(name: string): string {
  return name.normalize('NFC').toLowerCase();
}

/** The columns that `others` lacks. A name that stands twice must stand twice there too. */
export function columnsNotIn(columns: string[], others: string[]): PlacedColumn[] {
  const unclaimed = others.map(foldName);
  return columns.flatMap((column, columnIndex) => {
    const found = unclaimed.indexOf(foldName(column));
    if (found < 0) return [{ column, columnIndex }];
    unclaimed.splice(found, 1);
    return [];
  });
}

/** Gives a scalar or unnamed Series the last of the `wanted` names that the table lacks. */
export function nameUnnamedColumn(table: ResultTable, wanted: string[]): ResultTable {
  if (!table.unnamed) return table;
  const named = table.columns.slice(0, -1);
  const name = columnsNotIn(wanted, named).at(-1)?.column;
  const { rows, labels } = table;
  return name === undefined ? table : { columns: [...named, name], rows, labels };
}

export function compareColumns(actual: string[], expected: string[]): Mismatch | undefined {
  const [missing] = columnsNotIn(expected, actual);
  const extras = columnsNotIn(actual, expected);
  if (missing) {
    const standIn =
      extras.find(({ columnIndex }) => columnIndex === missing.columnIndex) ??
      (actual.length === expected.length ? extras[0] : undefined);
    return { kind: 'missing_column', column: missing.column, standIn };
  }
  if (extras[0]) return { kind: 'extra_column', ...extras[0] };

  const order = expected.map(foldName);
  const columnIndex = actual.findIndex((name, index) => foldName(name) !== order[index]);
  return columnIndex < 0 ? undefined : { kind: 'column_order', expected, columnIndex };
}
