import { canonicalText, type Cell, type ResultTable, type Row } from '@datacairn/core/check';
import type { Locale } from '@datacairn/core/locale';
import type { FigureQuery } from '../source/types';
import { tableOf, type Assembly } from './context';
import { FigureError, formatFigure } from './format-figure';

const REFERENCE =
  /^\{\{\s*(?:(?<table>\w+)(?:\[(?<row>[^\]]+)\])?\.)?(?<column>\w+)(?::(?<format>\S+?))?\s*\}\}$/;
const LABEL_COLUMN = /(^|_)(year|id)$/;

/** All that a text's `{{figures}}` can refer to. A table whose code failed is undefined. */
export interface Figures {
  values: Map<string, Cell>;
  tables: Map<string, ResultTable | undefined>;
  /** A query failed, so that an unknown name may well be one of its columns. */
  incomplete: boolean;
}

export const NO_FIGURES: Figures = { values: new Map(), tables: new Map(), incomplete: false };

/** Extends `known` by these queries. A name that is known already must keep its value. */
export function collectFigures(
  queries: FigureQuery[],
  known: Figures,
  assembly: Assembly,
): Figures {
  const figures = { ...known, values: new Map(known.values), tables: new Map(known.tables) };
  for (const { code, name } of queries) {
    const table = tableOf(code, 'This figure query', assembly);
    if (name) {
      figures.tables.set(name, table);
      continue;
    }
    if (table?.rows.length !== 1) {
      figures.incomplete = true;
      if (table)
        assembly.report.fault(
          code.at,
          `Return one row, not ${table.rows.length}, or add name=NAME.`,
        );
      continue;
    }
    for (const [index, column] of table.columns.entries()) {
      const value = table.rows[0]?.[index] ?? null;
      const earlier = canonicalText(figures.values.get(column) ?? value);
      if (earlier === canonicalText(value)) figures.values.set(column, value);
      else
        assembly.report.fault(
          code.at,
          `${column} is ${canonicalText(value)} here, but ${earlier} elsewhere.`,
        );
    }
  }
  return figures;
}

function selectRows({ rows }: ResultTable, selector: string | undefined): Row[] {
  if (selector === undefined) return rows;
  const position = Number(/^#(-?[1-9]\d*)$/.exec(selector)?.[1]);
  if (position)
    return rows.filter(
      (_, index) => index === (position > 0 ? position - 1 : rows.length + position),
    );
  const keys = selector.split(',').map((key) => key.trim());
  return rows.filter((row) =>
    keys.every((key, index) => canonicalText(row[index] ?? null) === key),
  );
}

function cellIn(table: ResultTable, selector: string | undefined, column: string): Cell {
  const [row, ...others] = selectRows(table, selector);
  if (!row) throw new FigureError('No row matches.');
  if (others.length > 0)
    throw new FigureError('Several rows match; choose one with [value] or [#1].');
  const cell = row[table.columns.indexOf(column)];
  if (cell === undefined) throw new FigureError(`The columns are ${table.columns.join(', ')}.`);
  return cell;
}

/** Fills in one `{{reference}}`. One whose query failed, a fault of its own, stays as it is. */
export function fillFigure(reference: string, figures: Figures, locale: Locale): string {
  const { table: name, row, column, format } = REFERENCE.exec(reference)?.groups ?? {};
  if (!column)
    throw new FigureError(
      'Write {{name}}, {{table.column}} or {{table[row].column}}, then :format.',
    );
  if (name && !figures.tables.has(name)) throw new FigureError(`No lab or query is named ${name}.`);
  if (!name && !figures.values.has(column) && !figures.incomplete) {
    throw new FigureError('No figure query returns this column.');
  }

  const table = name === undefined ? undefined : figures.tables.get(name);
  const cell = name ? table && cellIn(table, row, column) : figures.values.get(column);
  if (cell === undefined) return reference;
  const isLabel = Number.isInteger(cell) && LABEL_COLUMN.test(column);
  return formatFigure(cell, format ?? (isLabel ? 'plain' : ''), locale);
}
