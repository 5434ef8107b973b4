import { describe, expect, it } from 'vitest';
import { Report } from '../report';
import { readLab } from './lab';
import { parseBlocks } from './markdown';

function codeOf(...fences: [info: string, code: string][]) {
  const at = { file: 'labs.md', line: 1 };
  const written = fences.map(
    ([info, code], index) => `${index > 1 ? 'Wrong: No.\n' : ''}\`\`\`${info}\n${code}\n\`\`\``,
  );
  const blocks = parseBlocks({ text: ['Prompt', ...written].join('\n'), at });
  const report = new Report();
  const snippets = new Map([['setup', 'a = 1\nb = 2']]);
  const lab = readLab({ number: 1, at, blocks }, { dataset: 'shop', snippets, report })!;
  expect(report.list('fault')).toEqual([]);
  return [lab.starter, lab.solution, ...lab.mistakes.map(({ code }) => code)].map(
    ({ text }) => text,
  );
}

describe('a lab’s code', () => {
  it('continues the starter and keeps a snippet’s indentation', () => {
    const start = 'if True:\n    a = 1\n    b = 2';
    expect(
      codeOf(
        ['python starter', 'if True:\n    <<setup>>'],
        ['python solution continues', 'a + b'],
        ['python continues', 'a'],
      ),
    ).toEqual([start, `${start}\na + b`, `${start}\na`]);
  });

  it('takes a diff literally, at every occurrence', () => {
    const solution = 'SELECT a - b\nWHERE a > 0\nLIMIT 1';
    expect(
      codeOf(
        ['diff starter', '- WHERE a > 0'],
        ['sql solution', solution],
        ['diff', "- a\n+ '$&'\n- - b\n+ + b"],
      ),
    ).toEqual(['SELECT a - b\nLIMIT 1', solution, "SELECT '$&' + b\nWHERE '$&' > 0\nLIMIT 1"]);
  });

  it('reads removals that a blank line parts as separate edits', () => {
    expect(
      codeOf(['diff starter', '- one\n\n- three'], ['sql solution', 'zero\none\ntwo\nthree'])[0],
    ).toBe('zero\ntwo');
  });
});
