import { LAB_LIMITS, type RunOutcome } from '@datacairn/core/check';

import type { CodeRun } from '../engine/types';
import type { ArrowTable, RunControl, Runtime, RuntimeFiles } from '../worker/runtime';
import { readColumns, type SourceColumn } from './columns';
import { saveFiles } from './file-system';
import { HeapCopy } from './heap';
import { startInterpreter } from './interpreter';
import { interruptOnce } from './interrupt';
import { setTimeZoneToUtc } from './time-zone';

/** harness/__init__.py */
interface Harness {
  add_table: (name: string, data: SourceColumn[], twin: SourceColumn[]) => void;
  drop_tables: () => void;
  warm_up: () => void;
  run: (requestJson: string) => string;
}

/** WebAssembly memory never shrinks, so only a new worker gives this much back to the device. */
const SWOLLEN_HEAP_BYTES = 352 * 1024 * 1024;

/** These can reach a table without spelling out its name. */
const NAMESPACE_LOOKUP = /(?<![.\w])(?:(?:globals|locals|vars|dir)\(\s*\)|eval\(|exec\()/;

export async function startPython(files: RuntimeFiles): Promise<Runtime> {
  setTimeZoneToUtc();
  const interpreter = await startInterpreter(files);
  // Reading a Python attribute makes a proxy, so all are read before the heap is saved.
  const {
    add_table: addTable,
    drop_tables: dropTables,
    warm_up: exercisePandas,
    run: runInHarness,
  } = interpreter.pyodide.pyimport('_harness') as Harness;
  const restoreFiles = saveFiles(interpreter.pyodide.FS);
  const heap = new HeapCopy(interpreter);
  let dataset: readonly ArrowTable[] = [];
  const loaded = new Set<string>();

  function load(tables: readonly ArrowTable[]): void {
    heap.keep(dropTables);
    loaded.clear();
    dataset = tables;
  }

  function warmUp(): void {
    heap.keep(exercisePandas);
    heap.reset();
  }

  function loadTable({ name, data, twin }: ArrowTable): void {
    if (!loaded.has(name)) heap.keep(() => addTable(name, readColumns(data), readColumns(twin)));
    loaded.add(name);
  }

  function run({ code, variant, rowOrder }: CodeRun, control: RunControl): RunOutcome {
    const tables = tablesNamedIn(code, dataset);
    tables.forEach(loadTable);
    heap.reset();
    control.startClock();
    const interrupted = interruptOnce(interpreter.pyodide, control.isOverdue);
    const outcome = execute(
      JSON.stringify({
        code,
        variant,
        rowOrder,
        used: tables.map(({ name }) => name),
        limits: LAB_LIMITS,
      }),
      control,
    );
    return interrupted() ? { kind: 'timeout', printed: outcome.printed } : outcome;
  }

  function execute(request: string, control: RunControl): RunOutcome {
    try {
      const answer = runInHarness(request);
      const swollen = interpreter.memory.buffer.byteLength > SWOLLEN_HEAP_BYTES;
      if (swollen || !restoreFiles()) control.retire();
      return JSON.parse(answer) as RunOutcome;
    } catch (error) {
      control.retire();
      return outcomeOfFatal(error);
    }
  }

  return { load, warmUp, run };
}

function tablesNamedIn(code: string, tables: readonly ArrowTable[]): readonly ArrowTable[] {
  if (NAMESPACE_LOOKUP.test(code)) return tables;
  const words = new Set(code.normalize('NFKC').match(/\p{ID_Continue}+/gu));
  return tables.filter(({ name }) => words.has(name));
}

/** What the harness cannot catch. Anything else is a fault of ours, and is thrown on. */
function outcomeOfFatal(error: unknown): RunOutcome {
  if (!(error instanceof Error)) throw error;
  if (error.message.includes('KeyboardInterrupt')) return { kind: 'timeout' };
  if (/call stack|too much recursion/i.test(error.message)) {
    return { kind: 'error', text: 'RecursionError: maximum recursion depth exceeded' };
  }
  if (error.name === 'Exit') return { kind: 'error', text: 'SystemExit' };
  throw error;
}
