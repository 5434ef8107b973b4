import { cellType, clipText, formatCell, type CellType } from './cells';
import { LAB_LIMITS } from './limits';
import type { LabLanguage, NoData, RunFailure } from './outcome';
import type { Cell } from './table';
import type { Mismatch, NearMiss, Verdict } from './verdict';

type SingleSentence = Exclude<Verdict['kind'], 'refused' | 'no_result'>;

export type VerdictKey =
  | `check.verdict.${SingleSentence}`
  | `check.refused.${Extract<RunFailure, { kind: 'refused' }>['reason']}`
  | `check.noResult.${LabLanguage}`
  | `check.noData.${NoData}`
  | `check.standIn.${LabLanguage}`
  | `check.nearMiss.${Exclude<NearMiss, 'type'>}`
  | `check.wrongType.${Exclude<CellType, 'missing'>}`
  | 'check.errorOnLine'
  | 'check.semicolon'
  | 'check.endlessLoop';

export interface VerdictSentence {
  key: VerdictKey;
  params?: Record<string, string | number>;
}

export type TranslateVerdict = (key: VerdictKey, params: Record<string, string | number>) => string;

/** Sets a name or value off from the sentence around it. */
type MarkCode = (code: string) => string;

const SHOWN_CHARS = 120;

function quote(cell: Cell): string {
  const text = formatCell(cell);
  if (text === null) return 'NULL';
  const shown = clipText(text, SHOWN_CHARS);
  return typeof cell === 'string' ? `'${shown}'` : shown;
}

function nearMissSentences(mismatch: Extract<Mismatch, { kind: 'value' }>): VerdictSentence[] {
  const type = cellType(mismatch.expected);
  if (!mismatch.nearMiss || type === 'missing') return [];
  if (mismatch.nearMiss === 'type') return [{ key: `check.wrongType.${type}` }];
  return [{ key: `check.nearMiss.${mismatch.nearMiss}` }];
}

/** What a verdict tells the learner, main sentence first. An engine's own text is not among them. */
export function verdictSentences(
  verdict: Verdict,
  language: LabLanguage,
  markCode: MarkCode = String,
): VerdictSentence[] {
  const name: MarkCode = (column) => markCode(clipText(column, SHOWN_CHARS));
  switch (verdict.kind) {
    case 'refused':
      return verdict.reason === 'one_statement'
        ? [{ key: 'check.refused.one_statement' }, { key: 'check.semicolon' }]
        : [{ key: 'check.refused.read_only' }];
    case 'error':
      return verdict.line === undefined
        ? [{ key: 'check.verdict.error' }]
        : [{ key: 'check.errorOnLine', params: { line: verdict.line } }];
    case 'timeout':
      return language === 'python'
        ? [{ key: 'check.verdict.timeout' }, { key: 'check.endlessLoop' }]
        : [{ key: 'check.verdict.timeout' }];
    case 'too_many_rows':
      return [{ key: 'check.verdict.too_many_rows', params: { limit: LAB_LIMITS.maxRows } }];
    case 'no_result':
      return [
        { key: verdict.holds ? `check.noData.${verdict.holds}` : `check.noResult.${language}` },
      ];
    case 'missing_column': {
      const column = name(verdict.column);
      const missing: VerdictSentence = { key: 'check.verdict.missing_column', params: { column } };
      if (!verdict.standIn) return [missing];
      const found = name(verdict.standIn.column);
      return [missing, { key: `check.standIn.${language}`, params: { found } }];
    }
    case 'extra_column':
      return [{ key: 'check.verdict.extra_column', params: { column: name(verdict.column) } }];
    case 'column_order': {
      const columns = markCode(verdict.expected.join(', '));
      return [{ key: 'check.verdict.column_order', params: { columns } }];
    }
    case 'row_count': {
      const params = { count: verdict.actual, expected: verdict.expected };
      return [{ key: 'check.verdict.row_count', params }];
    }
    case 'value': {
      const params = {
        row: verdict.rowIndex + 1,
        column: name(verdict.column),
        actual: markCode(quote(verdict.actual)),
        expected: markCode(quote(verdict.expected)),
      };
      return [{ key: 'check.verdict.value', params }, ...nearMissSentences(verdict)];
    }
    case 'not_general':
      return [
        { key: 'check.verdict.not_general' },
        ...verdictSentences(verdict.onTwin, language, markCode),
      ];
    default:
      return [{ key: `check.verdict.${verdict.kind}` }];
  }
}

/** The engine's error behind a verdict, whether it arose on the lab's data or on the twin. */
export function verdictError(verdict: Verdict): Extract<RunFailure, { kind: 'error' }> | undefined {
  const cause = verdict.kind === 'not_general' ? verdict.onTwin : verdict;
  return cause.kind === 'error' ? cause : undefined;
}

/** The whole message as plain text, one sentence a line, ending in the engine's text if any. */
export function verdictText(verdict: Verdict, language: LabLanguage, t: TranslateVerdict): string {
  const lines = verdictSentences(verdict, language).map(({ key, params = {} }) => t(key, params));
  const error = verdictError(verdict);
  return [...lines, ...(error ? [error.text] : [])].join('\n');
}

const ENGINE_FAULTS = new Set<Verdict['kind']>([
  'stopped',
  'out_of_memory',
  'too_large',
  'crashed',
]);

/** The name under which authors' tools report a verdict. */
export function verdictName(verdict: Verdict): Verdict['kind'] {
  return ENGINE_FAULTS.has(verdict.kind) ? 'error' : verdict.kind;
}
