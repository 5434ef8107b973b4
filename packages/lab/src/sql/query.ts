import { LAB_LIMITS, type Row, type RunFailure, type RunOutcome } from '@datacairn/core/check';
import type { DuckDBBindings } from '@duckdb/duckdb-wasm/blocking';
import { tableFromIPC, type Field } from '@uwdata/flechette';

import type { RunControl } from '../worker/runtime';
import { cellReader, EXACT_VALUES } from './cells';

export interface Session {
  bindings: DuckDBBindings;
  connection: number;
  control: RunControl;
}

/** Streams the result of `code`, whose one statement is `statement`, and stops at the caps. */
export async function runQuery(
  session: Session,
  code: string,
  statement: string,
): Promise<RunOutcome> {
  const header = await begin(session, code);
  if ('kind' in header) return header;
  const { fields } = tableFromIPC(header).schema;
  const schema = fields.every(({ type }) => cellReader(type))
    ? header
    : await begin(session, withOddTypesAsText(statement, fields));
  if ('kind' in schema) return schema;

  const columns = fields.map(({ name }) => name);
  const rows: Row[] = [];
  let bytes = 0;
  for (;;) {
    const batch = await inSlices(session, () =>
      session.bindings.fetchQueryResults(session.connection),
    );
    if ('kind' in batch) return batch;
    if (batch.length === 0) break;
    bytes += batch.length;
    if (bytes > LAB_LIMITS.maxResultChars) return { kind: 'too_large' };
    rows.push(...readRows(schema, batch));
    if (rows.length > LAB_LIMITS.maxRows) {
      return { kind: 'too_many_rows', head: { columns, rows: rows.slice(0, LAB_LIMITS.gridRows) } };
    }
  }
  return { kind: 'table', table: { columns, rows } };
}

/** Works until the first rows are ready, and returns their Arrow schema. */
async function begin(session: Session, sql: string): Promise<Uint8Array | RunFailure> {
  const { bindings, connection } = session;
  return (
    bindings.startPendingQuery(connection, sql, true) ??
    inSlices(session, () => bindings.pollPendingQuery(connection))
  );
}

/** Repeats a slice of work until it yields bytes, pausing between slices to hear of a Stop. */
async function inSlices(
  { bindings, connection, control }: Session,
  work: () => Uint8Array | null,
): Promise<Uint8Array | RunFailure> {
  while (!control.isStopped() && !control.isOverdue()) {
    const bytes = work();
    if (bytes) return bytes;
    await new Promise((resume) => setTimeout(resume));
  }
  bindings.cancelPendingQuery(connection);
  return { kind: control.isStopped() ? 'stopped' : 'timeout' };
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
