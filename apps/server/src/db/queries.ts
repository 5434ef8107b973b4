import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { invariant, mapValues } from 'es-toolkit';
import type { Executor } from './database';

/** The `set` of an upsert that replaces the whole row. */
export function replaceRow(table: PgTable): Record<string, SQL> {
  return mapValues(getTableColumns(table), ({ name }) => sql`excluded.${sql.identifier(name)}`);
}

/** Builds a hot path's prepared statement once for each executor, instead of on every call. */
export function preparedOnce<Query>(prepare: (db: Executor) => Query): (db: Executor) => Query {
  const prepared = new WeakMap<Executor, Query>();
  return (db) => {
    const query = prepared.get(db) ?? prepare(db);
    prepared.set(db, query);
    return query;
  };
}

/** The row of a statement that always gives one. */
export function onlyRow<Row>([row]: Row[]): Row {
  invariant(row !== undefined, 'The statement gave no row');
  return row;
}
