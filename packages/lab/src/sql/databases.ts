import { DuckDBAccessMode, type DuckDBBindings } from '@duckdb/duckdb-wasm/blocking';

import type { CodeRun, RowOrder } from '../engine/types';
import type { ArrowTable } from '../worker/runtime';
import { connect, openDatabase, quoteName } from './duckdb';

type Rows = Pick<CodeRun, 'variant' | 'rowOrder'>;

/** Data and twin, each in three row orders. */
const MAX_FILES = 6;
/** How long DuckDB works on a query before it lets a cancellation through. */
const POLLING_INTERVAL_MS = 50;

const NOW = 'CAST(system.main.transaction_timestamp() AS TIMESTAMP)';

/** Without the ICU extension, the clock's functions are missing or useless in arithmetic. */
const CLOCK_MACROS = Object.entries({
  now: NOW,
  get_current_timestamp: NOW,
  current_localtimestamp: NOW,
  current_date: `CAST(${NOW} AS DATE)`,
  today: `CAST(${NOW} AS DATE)`,
  get_current_time: `CAST(${NOW} AS TIME)`,
  current_localtime: `CAST(${NOW} AS TIME)`,
})
  .map(([name, body]) => `CREATE MACRO ${quoteName(name)}() AS ${body};`)
  .join('');

/** Only the compression that is cheap to choose, and no detour through the log. */
const QUICK_WRITES = `
  SET disabled_compression_methods = 'fsst,rle,alp,alprd';
  SET checkpoint_threshold = '0B';`;

const LOCK = `
  SET temp_directory = '';
  SET enable_external_access = false;
  SET lock_configuration = true;`;

/** A dataset's in-memory database files: one for each set of rows, written when first needed. */
export class Databases {
  private tables: readonly ArrowTable[] = [];
  private readonly files = new Set<string>();
  /** The file that is open for reading. Opening takes longer than most queries. */
  private openPath?: string;

  constructor(private readonly bindings: DuckDBBindings) {}

  setTables(tables: readonly ArrowTable[]): void {
    this.distrust();
    this.dropFiles();
    this.tables = tables;
  }

  /** A new connection to these rows, read-only and locked, for the caller to end. */
  connectTo(rows: Rows): number {
    if (this.openPath === pathOf(rows)) return connect(this.bindings);
    this.distrust();
    const path = this.fileOf(rows);
    const connection = openDatabase(this.bindings, {
      path,
      accessMode: DuckDBAccessMode.READ_ONLY,
      query: { queryPollingInterval: POLLING_INTERVAL_MS },
    });
    this.bindings.runQuery(connection, LOCK);
    this.openPath = path;
    return connection;
  }

  /** Makes the next connection open its database afresh. */
  distrust(): void {
    this.openPath = undefined;
  }

  private fileOf(rows: Rows): string {
    const path = pathOf(rows);
    if (!this.files.has(path)) {
      if (this.files.size === MAX_FILES) this.dropFiles();
      this.write(path, rows);
      this.files.add(path);
    }
    return path;
  }

  private write(path: string, { variant, rowOrder }: Rows): void {
    const { bindings } = this;
    for (const file of withLog(path)) bindings.registerFileBuffer(file, new Uint8Array());
    // Only with direct I/O does DuckDB take an empty file for a new database.
    const config = { path, accessMode: DuckDBAccessMode.READ_WRITE, useDirectIO: true };
    const connection = openDatabase(bindings, config);
    const execute = (sql: string): unknown => bindings.runQuery(connection, sql);
    const insertTables = (): void => {
      for (const { name, [variant]: arrow } of this.tables) {
        bindings.insertArrowFromIPCStream(connection, arrow, { name, create: true });
      }
    };

    if (rowOrder) {
      execute("ATTACH ':memory:' AS stored; USE stored");
      insertTables();
    }
    execute(`USE lab; ${QUICK_WRITES} BEGIN; ${CLOCK_MACROS}`);
    if (rowOrder) this.tables.forEach(({ name }, i) => execute(reorderedCopy(name, rowOrder, i)));
    else insertTables();
    execute('COMMIT; CHECKPOINT');
    bindings.disconnect(connection);
  }

  private dropFiles(): void {
    if (this.files.size === 0) return;
    // Opening an empty database is the only way to close the last file.
    this.bindings.open({});
    this.bindings.dropFiles([...this.files].flatMap(withLog));
    this.files.clear();
  }
}

/** One file name in many folders, so that the database is called the same in all of them. */
function pathOf({ variant, rowOrder }: Rows): string {
  return `${[variant, ...Object.values<string | number>(rowOrder ?? {})].join('-')}/lab.db`;
}

function withLog(path: string): string[] {
  return [path, `${path}.wal`];
}

function reorderedCopy(table: string, order: RowOrder, salt: number): string {
  const key = order.kind === 'reversed' ? 'rowid DESC' : `hash(rowid || '/${order.seed}/${salt}')`;
  const name = quoteName(table);
  return `CREATE TABLE lab.main.${name} AS FROM stored.main.${name} ORDER BY ${key}`;
}
