import {
  checkAnswer,
  DEFAULT_FLOAT_TOL,
  formatCell,
  LAB_LIMITS,
  verdictError,
  verdictName,
  verdictText,
  type DataVariant,
  type Expected,
  type LabLanguage,
  type ResultTable,
  type RunOutcome,
  type Verdict,
} from '@datacairn/core/check';
import { explainError } from '@datacairn/core/error-help';
import type { Dataset } from '@datacairn/lab';
import type { NodeEngine } from '@datacairn/lab/node';

import { english } from '../english';
import { findUnfairness } from '../fairness';
import { caseId, parseLabCase, type LabCase } from './lab-case';

/** The verdict on a line that is no case, or whose data or solution does not run. */
export const INVALID_CASE = 'invalid_case';

interface Grid {
  columns: string[];
  cells: (string | null)[][];
}

export interface CaseReport extends Grid {
  id: LabCase['id'] | null;
  verdict: Verdict['kind'] | 'unfair_lab' | typeof INVALID_CASE;
  message: string;
}

const NO_GRID: Grid = { columns: [], cells: [] };

/** One report for each line that is not blank, in order. A faulty line stops no other. */
export async function* tryCases(engine: NodeEngine, jsonLines: string): AsyncGenerator<CaseReport> {
  const loadDataset = datasetLoader(engine);
  for (const [index, line] of jsonLines.split(/\r\n?|\n/).entries()) {
    if (!line.trim()) continue;
    let json: unknown;
    try {
      json = JSON.parse(line.trim());
      const labCase = parseLabCase(json);
      yield await tryCase(engine, labCase, await loadDataset(labCase));
    } catch (error) {
      const cause = error instanceof Error ? error.message : String(error);
      const message = `Line ${String(index + 1)}: ${cause}`;
      yield { id: caseId(json), verdict: INVALID_CASE, message, ...NO_GRID };
    }
  }
}

/** Neighbouring cases with the same scripts share one dataset. */
function datasetLoader(engine: NodeEngine): (labCase: LabCase) => Promise<Dataset> {
  let last: (Pick<LabCase, 'data' | 'twin'> & { dataset: Promise<Dataset> }) | undefined;
  return ({ data, twin }) => {
    if (last?.data !== data || last.twin !== twin) {
      last = { data, twin, dataset: engine.datasetFromSql(data, twin) };
    }
    return last.dataset;
  };
}

async function tryCase(
  engine: NodeEngine,
  labCase: LabCase,
  dataset: Dataset,
): Promise<CaseReport> {
  const { id, language, twin, solution, answer } = labCase;
  const run = (code: string, variant: DataVariant): Promise<RunOutcome> =>
    engine.run({ language, dataset, code, variant });

  async function solve(variant: DataVariant): Promise<ResultTable> {
    const outcome = await run(solution, variant);
    if (outcome.kind === 'table') return outcome.table;
    throw new Error(
      `The solution fails on the ${variant}. ${message(outcome, language, solution)}`,
    );
  }

  const expected: Expected = {
    ...(await solve('data')),
    twin: twin ? await solve('twin') : undefined,
    orderMatters: labCase.orderMatters,
    floatTol: labCase.floatTol ?? DEFAULT_FLOAT_TOL,
  };
  const unfairness = await findUnfairness(engine, { language, dataset, code: solution }, expected);
  if (unfairness) return { id, verdict: 'unfair_lab', message: unfairness, ...NO_GRID };

  const { verdict, outcome } = await checkAnswer(expected, (variant) => run(answer, variant));
  return {
    id,
    verdict: verdictName(verdict),
    message: message(verdict, language, answer),
    ...(outcome.kind === 'table' ? grid(outcome.table) : NO_GRID),
  };
}

function message(verdict: Verdict, language: LabLanguage, code: string): string {
  const error = verdictError(verdict);
  const help = error && explainError(language, error, code);
  const text = verdictText(verdict, language, english);
  return help ? `${english(help.key, help.params)}\n${text}` : text;
}

function grid({ columns, rows }: ResultTable): Grid {
  return { columns, cells: rows.slice(0, LAB_LIMITS.gridRows).map((row) => row.map(formatCell)) };
}
