import { DuckDBDecimalValue, type DuckDBConnection, type DuckDBValue } from '@duckdb/node-api';
import { expect } from 'vitest';
import { createTable, openDatabase } from '../database';
import { DATASETS } from '../datasets';
import { simulate } from '../simulation/simulate';
import type { Variant, World } from '../simulation/world';

export const VARIANTS: readonly Variant[] = ['full', 'twin'];

type Plain = string | number | boolean | null;

interface Source {
  world: World;
  database: Promise<DuckDBConnection>;
  created: Map<string, Promise<void>>;
}

const TABLES = new Set(DATASETS.flatMap((dataset) => dataset.tables));
const sources = new Map<Variant, Source>();

function sourceOf(variant: Variant) {
  const source = sources.get(variant) ?? {
    world: simulate(variant),
    database: openDatabase(),
    created: new Map<string, Promise<void>>(),
  };
  sources.set(variant, source);
  return source;
}

function plain(value: DuckDBValue): Plain {
  if (typeof value === 'bigint') return Number(value);
  if (value instanceof DuckDBDecimalValue) return value.toDouble();
  return typeof value === 'object' && value !== null ? value.toString() : value;
}

/**
 * Runs SQL over the tables of every dataset, generating those it names on first use.
 * Every kind of number comes back as a number, and dates and times as the grid shows them.
 */
export async function query<Row = Record<string, Plain>>(sql: string, variant: Variant = 'full') {
  const { world, created, ...source } = sourceOf(variant);
  const database = await source.database;
  const words = new Set(sql.match(/\w+/g));
  for (const table of TABLES) {
    if (!words.has(table.name)) continue;
    if (!created.has(table.name)) created.set(table.name, createTable(database, table, world));
    await created.get(table.name);
  }
  const reader = await database.runAndReadAll(sql);
  return reader
    .getRowObjects()
    .map((row) => Object.entries(row).map(([name, value]) => [name, plain(value)]))
    .map((entries) => Object.fromEntries(entries) as Row);
}

/** The only row of a query that computes a few named numbers. */
export async function figures<Name extends string = string>(sql: string, variant?: Variant) {
  const [row, ...others] = await query<Record<Name, number>>(sql, variant);
  if (!row || others.length > 0) throw new Error(`Expected exactly one row from: ${sql}`);
  return row;
}

/** The rows that only one of two queries returns, repeats included. Neither may be empty. */
export async function differences(left: string, right: string, variant?: Variant) {
  const { size } = await figures(`SELECT count(*) AS size FROM (${left})`, variant);
  if (size === 0) throw new Error(`Expected rows from: ${left}`);
  const only = (one: string, other: string) => `(FROM (${one}) EXCEPT ALL FROM (${other}))`;
  return query(`${only(left, right)} UNION ALL ${only(right, left)} LIMIT 10`, variant);
}

/** A lab is only fair if its question has an answer on the data, and another one on the twin. */
export async function expectOwnAnswerOnTwin(sql: string) {
  const sorted = `SELECT * FROM (${sql}) ORDER BY ALL`;
  const full = await query(sorted, 'full');
  const twin = await query(sorted, 'twin');
  expect(full).not.toEqual([]);
  expect(twin).not.toEqual([]);
  expect(twin).not.toEqual(full);
}
