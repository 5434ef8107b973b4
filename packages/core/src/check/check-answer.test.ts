import { describe, expect, it, vi } from 'vitest';

import { checkAnswer } from './check-answer';
import type { Expected } from './expected';
import { verdictName, verdictSentences, verdictText } from './message';
import type { RunOutcome } from './outcome';
import type { RunAnswer } from './verdict';

const totals = (...values: number[]) => ({ columns: ['total'], rows: values.map((n) => [n]) });
const gives = (...values: number[]): RunOutcome => ({ kind: 'table', table: totals(...values) });
const answer = (data: RunOutcome, twin = data) =>
  vi.fn<RunAnswer>((variant) => Promise.resolve(variant === 'twin' ? twin : data));

const expected: Expected = {
  ...totals(84, 12),
  orderMatters: true,
  floatTol: 1e-6,
  twin: totals(63, 5),
  mistakes: [totals(90, 15), totals(12, 84)],
};

describe('checkAnswer', () => {
  it('passes an answer that holds on both datasets', async () => {
    const report = await checkAnswer(expected, answer(gives(84, 12), gives(63, 5)));
    expect(report).toEqual({ outcome: gives(84, 12), verdict: { kind: 'correct' } });
  });

  it('fails a typed-in result on the twin, and keeps the first result for the grid', async () => {
    const report = await checkAnswer(expected, answer(gives(84, 12)));
    expect(report).toMatchObject({
      outcome: gives(84, 12),
      verdict: { kind: 'not_general', onTwin: { kind: 'value', actual: 84, expected: 63 } },
    });
  });

  it('does not try a wrong answer on the twin', async () => {
    const run = answer(gives(1));
    expect((await checkAnswer(expected, run)).verdict.kind).toBe('row_count');
    expect(run.mock.calls).toEqual([['data']]);
  });

  it.each([
    ['its wrong rows', gives(90, 15), 0],
    ['its wrong rows in another order', gives(15, 90), 0],
    ['its wrong order', gives(12, 84), 1],
  ])('knows a mistake by %s', async (_, data, index) => {
    expect((await checkAnswer(expected, answer(data))).mistakeIndex).toBe(index);
  });

  it("doesn't guess at rounding beside a diagnosis", async () => {
    const lab = { ...expected, ...totals(4), mistakes: [totals(3.9)] };
    const report = await checkAnswer(lab, answer(gives(3.9)));
    expect(report).toMatchObject({ mistakeIndex: 0, verdict: { nearMiss: undefined } });
  });

  it('does not blame the answer for a Stop during the run on the twin', async () => {
    const report = await checkAnswer(expected, answer(gives(84, 12), { kind: 'stopped' }));
    expect(report.verdict).toEqual({ kind: 'stopped' });
  });

  it("shows a scalar under the expected column's name", async () => {
    const table = { columns: ['value'], rows: [[84]], unnamed: true };
    const report = await checkAnswer(expected, answer({ kind: 'table', table }));
    expect(report.outcome).toEqual(gives(84));
  });
});

describe('messages', () => {
  it('numbers rows from 1, quotes text and says when only the type differs', () => {
    const place = { column: 'n', columnIndex: 0, rowIndex: 236 };
    expect(
      verdictSentences(
        { kind: 'value', ...place, actual: '5', expected: 5, nearMiss: 'type' },
        'sql',
      ),
    ).toEqual([
      {
        key: 'check.verdict.value',
        params: { row: 237, column: 'n', actual: "'5'", expected: '5' },
      },
      { key: 'check.wrongType.number' },
    ]);
  });

  it("ends in the engine's text, also for an error on the twin", () => {
    const onTwin = { kind: 'error', text: "KeyError: 'Bern'", line: 2 } as const;
    expect(
      verdictText({ kind: 'not_general', onTwin }, 'python', (key) => key).split('\n'),
    ).toEqual(['check.verdict.not_general', 'check.errorOnLine', "KeyError: 'Bern'"]);
  });

  it("reports an engine's fault to authors as an error", () => {
    expect(verdictName({ kind: 'out_of_memory' })).toBe('error');
    expect(verdictName({ kind: 'timeout' })).toBe('timeout');
  });
});
