import { NODE_RUNTIME } from '@duckdb/duckdb-wasm/blocking';
import { tableFromIPC } from '@uwdata/flechette';

import { fileNamed, MODULE_FILE } from '../engine/manifest';
import { openDatabase, quoteName, startDuckDb, type DuckDb } from '../sql/duckdb';
import type { ArrowTable } from '../worker/runtime';
import { nodePlatform } from './platform';

let duckDb: Promise<DuckDb> | undefined;

async function start(): Promise<DuckDb> {
  const wasm = await nodePlatform.read(fileNamed(MODULE_FILE, await nodePlatform.filesOf('sql')));
  return startDuckDb(await WebAssembly.compile(await wasm.arrayBuffer()), NODE_RUNTIME);
}

export async function tablesFromScripts(data: string, twin: string): Promise<ArrowTable[]> {
  const started = await (duckDb ??= start());
  const tables = runScript(started, data);
  const twins = twin === data ? tables : runScript(started, twin);
  return [...tables].map(([name, arrow]) => {
    const twinArrow = twins.get(name);
    if (!twinArrow) throw new Error(`The twin lacks the table ${name}.`);
    return { name, data: arrow, twin: twinArrow };
  });
}

function runScript({ bindings }: DuckDb, script: string): Map<string, Uint8Array> {
  const connection = openDatabase(bindings, {});
  const query = (sql: string): Uint8Array => bindings.runQuery(connection, sql);
  try {
    query('SET enable_external_access = false');
    query(`${script}\n; SELECT 1`);
    const names = Array.from(tableFromIPC(query('SHOW TABLES')).getChildAt(0), String);
    return new Map(names.map((name) => [name, streamIn(query(`FROM ${quoteName(name)}`))]));
  } finally {
    bindings.disconnect(connection);
  }
}

/** An Arrow file is 8 magic bytes, a stream, a footer, its 4-byte length and 6 magic bytes. */
function streamIn(file: Uint8Array): Uint8Array {
  const footerEnd = file.length - 10;
  const footerBytes = new DataView(file.buffer, file.byteOffset).getInt32(footerEnd, true);
  return file.slice(8, footerEnd - footerBytes);
}
