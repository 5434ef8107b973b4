import { DEFAULT_FLOAT_TOL } from '@datacairn/core/check';
import { z } from 'zod';
import type { Report } from '../report';
import {
  chartOptions,
  deriveCode,
  flag,
  isDerived,
  readCode,
  readOptions,
  type CodeContext,
} from './fences';
import { placeIn } from './files';
import { joinBlocks, type Block, type Fence, type Section } from './markdown';
import type { Code, LabSource, Prose } from './types';

const solutionOptions = z.strictObject({
  solution: flag,
  continues: flag,
  anyorder: flag,
  tol: z.coerce.number().nonnegative().default(DEFAULT_FLOAT_TOL),
  ...chartOptions,
});

const LABEL = /^(Hint|Wrong|Finding):\s*/;

interface LabParts {
  starter?: Fence;
  solution?: Fence;
  hints: Prose[];
  wrongs: { diagnosis: Prose; fence?: Fence }[];
  finding?: Prose;
}

/** Labelled lines may follow one another with no blank line, which makes them one paragraph. */
function splitAtLabels(block: Block): Prose[] {
  let offset = 0;
  return block.text.split(/\n(?=(?:Hint|Wrong|Finding):)/).map((text) => {
    const at = placeIn(block, offset);
    offset += text.length + 1;
    return { text, at };
  });
}

function addFence(parts: LabParts, fence: Fence, report: Report): void {
  const wrong = parts.wrongs.at(-1);
  if (fence.options.starter && !parts.starter) parts.starter = fence;
  else if (fence.options.solution && !parts.solution) parts.solution = fence;
  else if (wrong && !wrong.fence) wrong.fence = fence;
  else report.fault(fence.at, 'This code is no starter, solution or wrong answer.');
}

function addLabelled(parts: LabParts, { text, at }: Prose, report: Report): void {
  const label = LABEL.exec(text)?.[1];
  const prose = { text: text.replace(LABEL, ''), at };
  if (label === 'Hint') parts.hints.push(prose);
  else if (label === 'Wrong') parts.wrongs.push({ diagnosis: prose });
  else if (label === 'Finding' && !parts.finding) parts.finding = prose;
  else report.fault(at, 'After the prompt, text starts with "Hint:", "Wrong:" or one "Finding:".');
}

function sortParts(blocks: Block[], report: Report): LabParts {
  const parts: LabParts = { hints: [], wrongs: [] };
  for (const block of blocks) {
    if (block.fence) addFence(parts, block.fence, report);
    else for (const labelled of splitAtLabels(block)) addLabelled(parts, labelled, report);
  }
  return parts;
}

function readPair(whole: Fence, other: Fence, context: CodeContext): (Code | undefined)[] {
  const base = readCode(whole, context);
  return [base, base && deriveCode(other, base, context)];
}

export function readLab(
  { number, at, blocks }: Section,
  context: CodeContext,
): LabSource | undefined {
  const { report } = context;
  const promptEnd = blocks.findIndex(
    ({ fence, text }) => fence?.options.starter ?? fence?.options.solution ?? LABEL.test(text),
  );
  const parts = promptEnd > 0 ? sortParts(blocks.slice(promptEnd), report) : undefined;
  if (!parts?.starter || !parts.solution) {
    return report.fault(at, 'A lab needs a prompt, then a "starter" and a "solution" fence.');
  }

  const options = readOptions(parts.solution, solutionOptions, report);
  const [starter, solution] = isDerived(parts.solution)
    ? readPair(parts.starter, parts.solution, context)
    : readPair(parts.solution, parts.starter, context).reverse();
  if (!options || !starter || !solution) return undefined;

  const mistakes = parts.wrongs.flatMap(({ diagnosis, fence }) => {
    const code = fence
      ? deriveCode(fence, fence.options.continues ? starter : solution, context)
      : report.fault(diagnosis.at, 'The wrong answer’s code must follow its diagnosis.');
    return code ? { diagnosis, code } : [];
  });
  const { chart, x, y, series } = options;
  return {
    number,
    at,
    prompt: joinBlocks(blocks.slice(0, promptEnd), at),
    starter,
    solution,
    rules: { orderMatters: !options.anyorder, floatTol: options.tol },
    hints: parts.hints,
    mistakes,
    finding: parts.finding,
    chart,
    x,
    y,
    series,
  };
}
