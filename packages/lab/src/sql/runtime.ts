import type { RunFailure, RunOutcome } from '@datacairn/core/check';

import type { CodeRun } from '../engine/types';
import type { RunControl, Runtime } from '../worker/runtime';
import { Databases } from './databases';
import type { DuckDb } from './duckdb';
import { describeError, isReported } from './errors';
import { intentOf } from './guard';
import { runQuery, type Session } from './query';
import { splitStatements } from './statements';

/** WebAssembly memory never shrinks, so only a new worker gives back what a greedy run took. */
const GREEDY_RUN_BYTES = 128 * 1024 * 1024;

/** Browsers compile each function on its first call. This calls those that most labs need. */
const WARM_UP = `
  WITH t AS (
    SELECT i::INTEGER AS id, (i % 7)::VARCHAR AS label, (i / 3)::DECIMAL(12, 2) AS amount,
      TIMESTAMP '2025-01-01' + to_days(i::INTEGER) AS moment
    FROM range(50) AS r(i))
  SELECT a.label, date_trunc('month', b.moment), count(DISTINCT b.id), round(avg(b.amount), 2),
    rank() OVER (ORDER BY sum(a.amount))
  FROM t AS a JOIN t AS b USING (id) WHERE a.label <> '0' GROUP BY ALL ORDER BY 3 DESC LIMIT 5`;

const READ_ONLY: RunFailure = { kind: 'refused', reason: 'read_only' };

export function createSqlRuntime({ bindings, memoryBytes, wasDeniedMemory }: DuckDb): Runtime {
  const databases = new Databases(bindings);

  function warmUp(): void {
    for (const variant of ['data', 'twin'] as const) {
      const connection = databases.openReadOnly({ variant });
      bindings.runQuery(connection, WARM_UP);
      bindings.disconnect(connection);
    }
  }

  async function run({ code, ...rows }: CodeRun, control: RunControl): Promise<RunOutcome> {
    const connection = databases.openReadOnly(rows);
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
    if (wasDeniedMemory() || memoryBytes() - memoryBefore > GREEDY_RUN_BYTES) control.retire();
    return outcome;
  }

  return { load: (tables) => databases.setTables(tables), warmUp, run };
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
