import { cellType, type ResultTable } from '@datacairn/core/check';
import type { ChartSpec } from '@datacairn/core/content';
import type { Place, Report } from '../report';
import type { ChartWish } from '../source/types';

function isNumeric({ columns, rows }: ResultTable, column: string): boolean {
  const index = columns.indexOf(column);
  return rows.every((row) => ['number', 'missing'].includes(cellType(row[index] ?? null)));
}

/** What an author leaves unsaid follows from the order of the result's columns. */
function completeChart(wish: ChartWish, kind: ChartSpec['kind'], table: ResultTable): ChartSpec {
  const unnamed = table.columns.filter(
    (column) => ![wish.x, wish.series, ...(wish.y ?? [])].includes(column),
  );
  const series =
    wish.series ?? (kind === 'heatmap' && table.columns.length === 3 ? unnamed.shift() : undefined);
  const x = wish.x ?? unnamed.shift() ?? '';
  return { kind, x, y: wish.y ?? unnamed.filter((column) => isNumeric(table, column)), series };
}

function findProblem({ kind, x, y, series }: ChartSpec, table: ResultTable): string | undefined {
  const keys = series ? [x, series] : [x];
  const unknown = [...keys, ...y].find((column) => !table.columns.includes(column));
  if (unknown !== undefined) return `the result has no column "${unknown}"`;
  const measures = kind === 'scatter' ? [x, ...y] : y;
  if (y.length === 0 || !measures.every((column) => isNumeric(table, column))) {
    return 'it needs columns of numbers';
  }
  const marks = table.rows.map((row) =>
    JSON.stringify(keys.map((key) => row[table.columns.indexOf(key)])),
  );
  if (kind !== 'scatter' && new Set(marks).size < marks.length) {
    return `rows share their ${keys.join(' and ')}; name x= and series=`;
  }
  return undefined;
}

export function chartOf(
  wish: ChartWish,
  table: ResultTable,
  at: Place,
  report: Report,
): ChartSpec | undefined {
  if (!wish.chart) return undefined;
  const chart = completeChart(wish, wish.chart, table);
  const problem = findProblem(chart, table);
  return problem ? report.fault(at, `The chart cannot be drawn: ${problem}.`) : chart;
}
