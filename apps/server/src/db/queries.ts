import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { invariant, mapValues } from 'es-toolkit';

/** The `set` of an upsert that replaces the whole row. */
export function replaceRow(table: PgTable): Record<string, SQL> {
  return mapValues(getTableColumns(table), ({ name }) => sql`excluded.${sql.identifier(name)}`);
}

/** The row of a statement that always gives one. */
export function onlyRow<Row>([row]: Row[]): Row {
  invariant(row !== undefined, 'The statement gave no row');
  return row;
}
