import {
  cellNumber,
  clipText,
  formatCell,
  type Cell,
  type ResultTable,
} from '@datacairn/core/check';
import { groups } from 'd3-array';

import type { ChartPlan } from './plan';

export interface Point {
  x: Cell;
  y: number;
  /** `x` and `y` as the grid shows them. */
  label: string;
  value: string;
}

export interface Series {
  name: string;
  points: Point[];
}

export interface ChartData {
  xName: string;
  yName: string;
  /** The column whose values name the series, if there is one. */
  seriesName?: string;
  /** The x labels, each once, in the order of the result's rows. */
  categories: string[];
  series: Series[];
}

const MAX_LABEL_CHARS = 80;

function cellLabel(cell: Cell = null): string {
  return clipText(formatCell(cell) ?? 'NULL', MAX_LABEL_CHARS).replace(/ 00:00:00$/, '');
}

/** An axis can find no ticks for numbers at the very ends of what a double holds. */
export function plottable(cell: Cell): number | undefined {
  const value = cellNumber(cell);
  if (value === undefined || Math.abs(value) > 1e100) return undefined;
  return Math.abs(value) < 1e-100 ? 0 : value;
}

export function chartData({ columns, rows }: ResultTable, plan: ChartPlan): ChartData {
  const named = plan.y.flatMap((column) =>
    rows.flatMap((row) => {
      const y = plottable(row[column] ?? null);
      if (y === undefined) return [];
      const x = row[plan.x] ?? null;
      const name = [
        ...(plan.series === undefined ? [] : [cellLabel(row[plan.series])]),
        ...(plan.series === undefined || plan.y.length > 1 ? [columns[column]] : []),
      ].join(' · ');
      return [{ name, x, y, label: cellLabel(x), value: cellLabel(row[column]) }];
    }),
  );
  return {
    xName: columns[plan.x] ?? '',
    yName: plan.y.map((column) => columns[column]).join(', '),
    seriesName: plan.series === undefined ? undefined : columns[plan.series],
    categories: [...new Set(rows.map((row) => cellLabel(row[plan.x])))],
    series: groups(named, ({ name }) => name).map(([name, points]) => ({ name, points })),
  };
}

export function allPoints({ series }: ChartData): Point[] {
  return series.flatMap(({ points }) => points);
}
