import type { DataVariant, RunFailure, RunOutcome } from '@datacairn/core/check';

import type { CodeRun } from '../engine/types';
import type { ArrowTable, RunControl, Runtime } from '../worker/runtime';
import { Databases } from './databases';
import type { DuckDb } from './duckdb';
import { describeError, isReported } from './errors';
import { intentOf, mayChangeState } from './guard';
import { IdleWork } from './idle-work';
import { runQuery, type Session } from './query';
import { rehearsalQueries } from './rehearsal';
import { splitStatements } from './statements';

/** WebAssembly memory never shrinks, so only a new worker gives back what a greedy run took. */
const GREEDY_RUN_BYTES = 128 * 1024 * 1024;

const READ_ONLY: RunFailure = { kind: 'refused', reason: 'read_only' };

export function createSqlRuntime({ bindings, memoryBytes, wasDeniedMemory }: DuckDb): Runtime {
  const databases = new Databases(bindings);
  const idle = new IdleWork();
  const openAhead = (variant: DataVariant) => (): void =>
    bindings.disconnect(databases.connectTo({ variant }));
  let tableNames: string[] = [];

  function load(tables: readonly ArrowTable[]): void {
    idle.cancel();
    databases.setTables(tables);
    tableNames = tables.map(({ name }) => name);
  }

  function rehearse(query: string): void {
    const connection = databases.connectTo({ variant: 'data' });
    bindings.runQuery(connection, query);
    bindings.disconnect(connection);
  }

  function warmUp(): void {
    const rehearsals = rehearsalQueries(tableNames).map((query) => () => rehearse(query));
    idle.plan([openAhead('twin'), ...rehearsals]);
  }

  async function run({ code, ...rows }: CodeRun, control: RunControl): Promise<RunOutcome> {
    idle.cancel();
    const connection = databases.connectTo(rows);
    const memoryBefore = memoryBytes();
    control.startClock();
    let outcome: RunOutcome;
    try {
      outcome = await runGuarded({ bindings, connection, control }, code);
    } catch (error) {
      if (
        wasDeniedMemory() ||
        (isReported(error) && error.message.includes('Out of Memory Error'))
      ) {
        control.retire();
        return { kind: 'out_of_memory' };
      }
      if (!isReported(error)) throw error;
      outcome = describeError(error.message);
    }
    bindings.disconnect(connection);
    // An internal error invalidates the whole database.
    if (outcome.kind !== 'table' || mayChangeState(code)) databases.distrust();
    if (wasDeniedMemory() || memoryBytes() - memoryBefore > GREEDY_RUN_BYTES) control.retire();
    else idle.plan([openAhead('data')]);
    return outcome;
  }

  return { load, warmUp, run };
}

async function runGuarded(session: Session, code: string): Promise<RunOutcome> {
  const statements = splitStatements(session.bindings, code);
  const intents = statements.map(({ words }) => intentOf(words));
  if (intents.includes('write')) return READ_ONLY;
  const [statement, second] = statements;
  if (second) return { kind: 'refused', reason: 'one_statement' };
  if (!statement) return syntaxErrorIn(session, code) ?? { kind: 'no_result' };
  if (intents.includes('unknown')) return syntaxErrorIn(session, code) ?? READ_ONLY;
  return runQuery(session, code, statement.text);
}

/** Preparing parses the code without running it. */
function syntaxErrorIn({ bindings, connection }: Session, code: string): RunFailure | undefined {
  try {
    bindings.createPrepared(connection, code);
  } catch (error) {
    if (!isReported(error)) throw error;
    if (error.message.startsWith('Parser Error')) return describeError(error.message);
  }
  return undefined;
}
