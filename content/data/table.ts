import type { World } from './simulation/world';

/** What a column of each kind reads from a row, in the simulation's own units. */
interface Values {
  integer: number;
  bigint: number;
  double: number;
  /** Whole centimes, stored as francs in DECIMAL(12,2). */
  money: number;
  /** A percentage with one decimal, such as 8.1, stored as DECIMAL(3,1). */
  percent: number;
  text: string;
  boolean: boolean;
  /** The simulation's day number. */
  date: number;
  /** The simulation's instant, in naive Swiss time. */
  timestamp: number;
}

export type ColumnKind = keyof Values;
export type Cell = Values[ColumnKind] | null;

type ColumnDefinition<Row> = {
  [Kind in ColumnKind]: readonly [
    kind: Kind,
    description: string,
    read: (row: Row, index: number) => Values[Kind] | null,
  ];
}[ColumnKind];

interface TableDefinition<Row, Name extends string> {
  name: string;
  /** One line for the schema panel, which says what a row stands for. */
  description: string;
  rows: (world: World) => readonly Row[];
  columns: Record<Name, ColumnDefinition<Row>>;
  /** The file is sorted by these columns; ties keep the order of `rows`. */
  sortKey: readonly NoInfer<Name>[];
}

export interface Column {
  name: string;
  kind: ColumnKind;
  description: string;
}

export interface Table {
  name: string;
  description: string;
  columns: readonly Column[];
  sortKey: readonly string[];
  /** One array a row, in the order of `columns`. */
  cells: (world: World) => Cell[][];
}

export interface Dataset {
  name: string;
  /** Raise it whenever the data changes, so that devices fetch the new files. */
  version: number;
  description: string;
  /** Datasets share a table by listing the same object. */
  tables: readonly Table[];
}

export function defineTable<Row, Name extends string>(
  definition: TableDefinition<Row, Name>,
): Table {
  const columns = Object.entries<ColumnDefinition<Row>>(definition.columns);
  const readers = columns.map(([, [, , read]]) => read);
  return {
    name: definition.name,
    description: definition.description,
    sortKey: definition.sortKey,
    columns: columns.map(([name, [kind, description]]) => ({ name, kind, description })),
    cells: (world) => definition.rows(world).map((row, i) => readers.map((read) => read(row, i))),
  };
}
