import { LAB_LIMITS, type Row, type RunOutcome } from '@datacairn/core/check';
import type { DuckDBBindings } from '@duckdb/duckdb-wasm/blocking';
import { tableFromIPC, type Field } from '@uwdata/flechette';

import { cellReader, EXACT_VALUES } from './cells';

export interface Session {
  bindings: DuckDBBindings;
  connection: number;
  isCancelled: () => boolean;
}

/** Streams the result of `code`, whose one statement is `statement`, and stops at the caps. */
export async function runQuery(
  session: Session,
  code: string,
  statement: string,
): Promise<RunOutcome> {
  const { bindings, connection } = session;
  let schema = await begin(session, code);
  const fields = schema ? tableFromIPC(schema).schema.fields : [];
  if (!fields.every(({ type }) => cellReader(type))) {
    schema = await begin(session, withOddTypesAsText(statement, fields));
  }
  if (!schema) return { kind: 'stopped' };

  const rows: Row[] = [];
  let bytes = 0;
  for (;;) {
    const batch = await retry(session, () => bindings.fetchQueryResults(connection));
    if (!batch) return { kind: 'stopped' };
    if (batch.length === 0) break;
    bytes += batch.length;
    if (bytes > LAB_LIMITS.maxResultChars) return { kind: 'too_large' };
    rows.push(...readRows(schema, batch));
    if (rows.length > LAB_LIMITS.maxRows) return { kind: 'too_many_rows' };
  }
  return { kind: 'table', table: { columns: fields.map(({ name }) => name), rows } };
}

/** Works until the first rows are ready, and returns their Arrow schema. */
async function begin(session: Session, sql: string): Promise<Uint8Array | undefined> {
  const { bindings, connection } = session;
  return (
    bindings.startPendingQuery(connection, sql, true) ??
    retry(session, () => bindings.pollPendingQuery(connection))
  );
}

/** Repeats a slice of work until it yields bytes, or undefined once cancelled. */
async function retry(
  session: Session,
  work: () => Uint8Array | null,
): Promise<Uint8Array | undefined> {
  while (!session.isCancelled()) {
    const bytes = work();
    if (bytes) return bytes;
    await new Promise((resume) => setTimeout(resume));
  }
  session.bindings.cancelPendingQuery(session.connection);
  return undefined;
}

function withOddTypesAsText(statement: string, fields: readonly Field[]): string {
  const columns = fields.map(({ type }, index) =>
    cellReader(type) ? `#${index + 1}` : `CAST(#${index + 1} AS VARCHAR)`,
  );
  return `FROM (${statement}\n) SELECT ${columns.join(', ')}`;
}

function readRows(schema: Uint8Array, batch: Uint8Array): Row[] {
  const table = tableFromIPC([schema, batch], EXACT_VALUES);
  const columns = table.schema.fields.map(({ type }, index) => {
    const read = cellReader(type) ?? String;
    const values: Iterable<unknown> = table.getChildAt(index);
    return Array.from(values, (value) => (value === null ? null : read(value)));
  });
  return Array.from({ length: table.numRows }, (_, row) =>
    columns.map((cells) => cells[row] ?? null),
  );
}
