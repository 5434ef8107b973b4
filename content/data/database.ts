import { DuckDBInstance, type DuckDBAppender, type DuckDBConnection } from '@duckdb/node-api';
import type { World } from './simulation/world';
import type { Cell, Column, ColumnKind, Table } from './table';

interface Storage {
  /** The column's type in the published table. */
  type: string;
  /** The type in which the simulation's values are handed to DuckDB. */
  staged: 'DOUBLE' | 'VARCHAR' | 'BOOLEAN';
  /** Casts round silently, so a fraction or NaN from a faulty generator is refused first. */
  accepts?: (value: unknown) => boolean;
  convert?: (column: string) => string;
}

const WHOLE = { staged: 'DOUBLE', accepts: Number.isSafeInteger } as const;
const FRACTION = { staged: 'DOUBLE', accepts: Number.isFinite } as const;

const STORAGE: Record<ColumnKind, Storage> = {
  integer: { ...WHOLE, type: 'INTEGER' },
  bigint: { ...WHOLE, type: 'BIGINT' },
  double: { ...FRACTION, type: 'DOUBLE' },
  money: { ...WHOLE, type: 'DECIMAL(12,2)', convert: (centimes) => `${centimes} / 100` },
  percent: { ...FRACTION, type: 'DECIMAL(3,1)' },
  text: { staged: 'VARCHAR', type: 'VARCHAR' },
  boolean: { staged: 'BOOLEAN', type: 'BOOLEAN' },
  date: { ...WHOLE, type: 'DATE', convert: (days) => `DATE '1970-01-01' + ${days}::INTEGER` },
  timestamp: {
    ...WHOLE,
    type: 'TIMESTAMP',
    convert: (seconds) => `make_timestamp(${seconds}::BIGINT * 1000000)`,
  },
};

const quoted = (name: string): string => `"${name}"`;

export function sqlType(column: Column): string {
  return STORAGE[column.kind].type;
}

/** An in-memory DuckDB that fetches no extension. One thread keeps its output byte for byte equal. */
export async function openDatabase(): Promise<DuckDBConnection> {
  const instance = await DuckDBInstance.create(':memory:', {
    autoinstall_known_extensions: 'false',
    autoload_known_extensions: 'false',
    threads: '1',
  });
  return instance.connect();
}

function appendCell(appender: DuckDBAppender, cell: Cell): void {
  if (cell === null) appender.appendNull();
  else if (typeof cell === 'number') appender.appendDouble(cell);
  else if (typeof cell === 'boolean') appender.appendBoolean(cell);
  else appender.appendVarchar(cell);
}

function checkCells(table: Table, rows: Cell[][]): void {
  table.columns.forEach(({ name, kind }, position) => {
    const { accepts } = STORAGE[kind];
    const faulty = accepts && rows.find((row) => row[position] !== null && !accepts(row[position]));
    if (faulty) throw new Error(`${table.name}.${name} is ${kind} but holds ${faulty[position]}.`);
  });
}

function publishedValue(column: Column): string {
  const name = quoted(column.name);
  const { type, convert } = STORAGE[column.kind];
  return `CAST(${convert?.(name) ?? name} AS ${type}) AS ${name}`;
}

/** Creates the table as learners get it: with its final types, sorted by its key. */
export async function createTable(
  database: DuckDBConnection,
  table: Table,
  world: World,
): Promise<void> {
  const rows = table.cells(world);
  checkCells(table, rows);

  const staging = `${table.name}_staging`;
  const staged = table.columns.map(({ name, kind }) => `${quoted(name)} ${STORAGE[kind].staged}`);
  await database.run(`CREATE TABLE ${staging} (${staged.join(', ')})`);
  const appender = await database.createAppender(staging);
  for (const row of rows) {
    for (const cell of row) appendCell(appender, cell);
    appender.endRow();
  }
  appender.closeSync();

  await database.run(`
    CREATE TABLE ${quoted(table.name)} AS
    SELECT ${table.columns.map(publishedValue).join(', ')}
    FROM ${staging} ORDER BY ${[...table.sortKey.map(quoted), 'rowid'].join(', ')};
    DROP TABLE ${staging}`);
}
