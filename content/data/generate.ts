import type { BuiltDataset, DatasetTable } from '@datacairn/core/content';
import type { DuckDBConnection } from '@duckdb/node-api';
import { createTable, openDatabase, sqlType } from './database';
import { DATASETS } from './datasets';
import { writeParquet } from './parquet';
import { required } from './simulation/required';
import { simulate } from './simulation/simulate';
import type { Variant } from './simulation/world';
import type { Table } from './table';

const PREVIEW_ROWS = 5;

async function openFilled(tables: Iterable<Table>, variant: Variant): Promise<DuckDBConnection> {
  const world = simulate(variant);
  const database = await openDatabase();
  for (const table of tables) await createTable(database, table, world);
  return database;
}

async function publishTable(
  table: Table,
  full: DuckDBConnection,
  twin: DuckDBConnection,
): Promise<DatasetTable> {
  const count = await full.runAndReadAll(`SELECT count(*) FROM "${table.name}"`);
  const head = await full.runAndReadAll(`FROM "${table.name}" LIMIT ${PREVIEW_ROWS}`);
  return {
    name: table.name,
    description: table.description,
    row_count: Number(count.value(0, 0)),
    columns: table.columns.map((column) => ({
      name: column.name,
      type: sqlType(column),
      description: column.description,
    })),
    preview: head.getRows().map((row) => row.map((cell) => (cell === null ? null : String(cell)))),
    data: await writeParquet(full, table.name),
    twin: await writeParquet(twin, table.name),
  };
}

/** Simulates the business and writes each table once, however many datasets share it. */
export async function generateDatasets(): Promise<BuiltDataset[]> {
  const tables = new Set(DATASETS.flatMap((dataset) => dataset.tables));
  const full = await openFilled(tables, 'full');
  const twin = await openFilled(tables, 'twin');

  const published = new Map<Table, DatasetTable>();
  for (const table of tables) published.set(table, await publishTable(table, full, twin));
  full.closeSync();
  twin.closeSync();

  return DATASETS.map((dataset) => ({
    ...dataset,
    tables: dataset.tables.map((table) => required(published.get(table), `table ${table.name}`)),
  }));
}
