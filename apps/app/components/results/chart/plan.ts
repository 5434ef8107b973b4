import { canonicalText, cellType, type Cell, type ResultTable } from '@datacairn/core/check';
import type { ChartKind, ChartSpec } from '@datacairn/core/content';

/** A chart spec whose columns are positions, since two columns may share a name. */
export interface ChartPlan {
  kind: ChartKind;
  x: number;
  y: number[];
  series?: number;
  /** The columns that the learner may draw in place of `y`, with that one first. */
  choices?: number[];
}

interface Profile {
  index: number;
  isMeasure: boolean;
  isNumber: boolean;
  isSequence: boolean;
  distinct: number;
}

const MAX_CATEGORIES = 60;
const MAX_SERIES = 8;
const MAX_BARS = 240;
const PERIOD_TEXT = /^\d{4}(-?[QWH]\d{1,2}|-\d\d(-\d\d.*)?)?$/;
const ID_NAME = /(^|_)id$/i;

export function columnCells(table: ResultTable, column: number): Cell[] {
  return table.rows.map((row) => row[column] ?? null);
}

function allPresent(cells: Cell[], test: (cell: Cell) => boolean): boolean {
  const present = cells.filter((cell) => cell !== null);
  return present.length > 0 && present.every(test);
}

/** Numbers, dates and periods have an order of their own; names do not. */
export function isSequence(cells: Cell[]): boolean {
  return allPresent(cells, (cell) =>
    typeof cell === 'string' ? PERIOD_TEXT.test(cell) : typeof cell !== 'boolean',
  );
}

function countDistinct(table: ResultTable, ...columns: number[]): number {
  const keys = table.rows.map((row) => columns.map((at) => canonicalText(row[at] ?? null)));
  return new Set(keys.map((key) => key.join('\0'))).size;
}

function profileColumns(table: ResultTable): Profile[] {
  return table.columns.map((name, index) => {
    const cells = columnCells(table, index);
    const isNumber = allPresent(cells, (cell) => cellType(cell) === 'number');
    const isId = ID_NAME.test(name);
    return {
      index,
      isNumber,
      isMeasure: isNumber && !isId,
      isSequence: isSequence(cells) && !isId,
      // Only the first two columns can be a key, and counting is the costly part.
      distinct: index < 2 ? countDistinct(table, index) : 0,
    };
  });
}

/** The one or two columns that tell the rows apart: the x axis, then maybe the series. */
function findKey(table: ResultTable, columns: Profile[]): [] | [Profile] | [Profile, Profile] {
  const rowCount = table.rows.length;
  const [first, second] = columns;
  const label = columns.find(({ isNumber, distinct }) => !isNumber && distinct === rowCount);
  if (label) return [label];
  if (!first || !second) return [];
  if (first.distinct === rowCount) return [first];
  if (countDistinct(table, 0, 1) < rowCount) return [];
  const firstLeads =
    first.isSequence === second.isSequence ? first.distinct >= second.distinct : first.isSequence;
  return firstLeads ? [first, second] : [second, first];
}

function drawLast(columns: number[]): Pick<ChartPlan, 'y' | 'choices'> {
  const y = columns.slice(-1);
  return { y, choices: [...y, ...columns.slice(0, -1)] };
}

function keyedPlans(table: ResultTable, columns: Profile[]): ChartPlan[] {
  const [x, series] = findKey(table, columns);
  const choices = columns
    .filter((column) => column.isMeasure && column !== x && column !== series)
    .map(({ index }) => index);
  if (!x || choices.length === 0) return [];

  const plan = { x: x.index, series: series?.index, ...drawLast(choices) };
  const seriesCount = series?.distinct ?? 1;
  const plans: ChartPlan[] = [];
  if (seriesCount <= MAX_SERIES) {
    if (x.distinct * seriesCount <= MAX_CATEGORIES) plans.push({ ...plan, kind: 'bar' });
    if (x.isSequence && x.distinct > 1) plans.push({ ...plan, kind: 'line' });
  }
  if (Math.max(x.distinct, seriesCount) <= MAX_CATEGORIES) {
    if (series) plans.push({ ...plan, kind: 'heatmap', series: 0, x: 1 });
    else if (choices.length > 2) plans.push({ kind: 'heatmap', x: x.index, y: choices });
  }
  return plans;
}

/** The charts that suit a result: at most one of each kind, and maybe none. */
export function suggestCharts(table: ResultTable): ChartPlan[] {
  if (table.rows.length < 2 || table.columns.length > MAX_CATEGORIES) return [];
  const columns = profileColumns(table);
  const plans = keyedPlans(table, columns);
  const [x, ...choices] = columns.filter(({ isMeasure }) => isMeasure).map(({ index }) => index);
  const isLong = plans.some(({ series }) => series !== undefined);
  if (x !== undefined && choices.length > 0 && table.rows.length > 2 && !isLong) {
    plans.push({ kind: 'scatter', x, ...drawLast(choices) });
  }
  return plans;
}

/** An author's chart, unless the result lacks a column that it names or has nothing to draw. */
export function planFromSpec(table: ResultTable, spec: ChartSpec): ChartPlan | undefined {
  const names = table.columns.map((name) => name.toLowerCase());
  const find = (name: string): number => names.indexOf(name.toLowerCase());
  const x = find(spec.x);
  const y = spec.y.map(find);
  const series = spec.series === undefined ? undefined : find(spec.series);
  if (x < 0 || series === -1) return undefined;

  const hasNumbers = y.every((column) =>
    allPresent(columnCells(table, column), (cell) => cellType(cell) === 'number'),
  );
  // A learner's wrong result may have the author's columns and thousands of rows.
  const maxRows = {
    bar: MAX_BARS,
    heatmap: MAX_CATEGORIES ** 2,
    line: Infinity,
    scatter: Infinity,
  };
  const fits =
    table.rows.length <= maxRows[spec.kind] &&
    (series === undefined || countDistinct(table, series) <= MAX_CATEGORIES);
  return hasNumbers && fits ? { kind: spec.kind, x, y, series } : undefined;
}

/** To a chart, row labels are a column like any other. */
export function withLabelColumn(table: ResultTable): ResultTable {
  const { columns, rows, labels } = table;
  if (!labels) return table;
  return {
    columns: ['index', ...columns],
    rows: rows.map((row, position) => [labels[position] ?? '', ...row]),
  };
}
