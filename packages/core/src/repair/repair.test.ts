import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { repairCode } from '.';

const SEEDED = { seed: 20_270_108, numRuns: 500 };

describe('SQL', () => {
  it.each([
    ['a = ‘Dairy’', "a = 'Dairy'"],
    ['a = ’Dairy’', "a = 'Dairy'"],
    ['a = ‚Dairy‘', "a = 'Dairy'"],
    ['a = ‹Dairy›', "a = 'Dairy'"],
    ["a = ‘Dairy'", "a = 'Dairy'"],
    ["a = 'Dairy’", "a = 'Dairy'"],
    ['a IN (‘’,‘x’)', "a IN ('','x')"],
    ['a LIKE‘M%’', "a LIKE'M%'"],
    ['DATE‘2025-01-01’', "DATE'2025-01-01'"],
    ['a=‘x’AND b=‘y’', "a='x'AND b='y'"],
    ['a AS “unit price”', 'a AS "unit price"'],
    ['a AS „unit price“', 'a AS "unit price"'],
    ['a AS »unit price«', 'a AS "unit price"'],
    ['a AS «\u00a0unit price\u202f»', 'a AS "unit price"'],
    ['‘Baker’’s’', "'Baker''s'"],
    ['‘Baker’s “best” — 500\u00a0g’', "'Baker’s “best” — 500\u00a0g'"],
    ["‘Baker's’", "'Baker''s'"],
    ['\ufeffSELECT\u00a01\u202f−\u200b2', 'SELECT 1 -2'],
    ['1 — that’s ‘it’\n, ‘a’', "1 -- that’s ‘it’\n, 'a'"],
    ["– don't\n‘a’", "-- don't\n'a'"],
    ["/* it's /* ‘a’ */ ‘b’ */ ‘c’", "/* it's /* ‘a’ */ ‘b’ */ 'c'"],
    ["a IN ('x’, 'y’)", "a IN ('x', 'y')"],
    ['n – 1, sum(a)–sum(b), a – o.b, a – b AS c', 'n - 1, sum(a)-sum(b), a - o.b, a - b AS c'],
    ['FROM t – all rows, for now', 'FROM t -- all rows, for now'],
    ['a\n– 10 dearest', 'a\n-- 10 dearest'],
    ['FROM t – done.', 'FROM t -- done.'],
    ['a = ‘open', "a = 'open"],
  ])('repairs %s', (typed, meant) => {
    expect(repairCode(typed, 'sql')).toBe(meant);
  });
});

describe('Python', () => {
  it.each([
    ['df[“a”] == ‘b’', `df["a"] == 'b'`],
    ['df[„a“], df[«\u00a0b\u00a0»]', 'df["a"], df["b"]'],
    ['if a:\n\u00a0\u00a0b', 'if a:\n  b'],
    ['a = "x”\nb = "y”', 'a = "x"\nb = "y"'],
    ['“Baker’s”', '"Baker’s"'],
    ['‘Baker’s’', "'Baker’s'"],
    ["‘Baker's’", "'Baker\\'s'"],
    ['“”', '""'],
    ['“””two\n"lines" here”””', '"""two\n"lines" here"""'],
    ['f“{row[‘a’]:\u00a0>8} ‘b’”', `f"{row['a']:\u00a0>8} ‘b’"`],
    ['f"{{‘a’}} {row[“b”]}"', 'f"{{‘a’}} {row["b"]}"'],
    ['“#” # it’s “fine”', '"#" # it’s “fine”'],
    ['5—3 – 1', '5--3 - 1'],
    ["t[t['k’] == 'a’]", "t[t['k'] == 'a']"],
    ['t.query(“k\u00a0== ‘a’”)', `t.query("k == 'a'")`],
    ['t.eval(\n  "k == “a”")', 't.eval(\n  "k == \\"a\\"")'],
    ['a[…, 0]', 'a[..., 0]'],
  ])('repairs %s', (typed, meant) => {
    expect(repairCode(typed, 'python')).toBe(meant);
  });
});

describe('valid code is never altered', () => {
  const text = fc.string({
    unit: fc.constantFrom(...Array.from(`ab é#;:{}$-*/\\'"‘’‚“”„«»‹›—–…\u00a0\u202f\u200b`)),
    maxLength: 14,
  });
  const program = (forms: ((text: string) => string)[], separator: string) =>
    fc
      .array(fc.tuple(fc.constantFrom(...forms), text), { minLength: 1 })
      .map((parts) => parts.map(([form, content]) => form(content)).join(separator));
  const escaped = (content: string) => content.replace(/['"\\]/g, '\\$&');

  it('in SQL', () => {
    const columns = program(
      [
        (content) => `'${content.replaceAll("'", "''")}'`,
        (content) => `E'${escaped(content)}'`,
        (content) => `$tag$${content}$tag$`,
        (content) => `1 AS "x${content.replaceAll('"', '""')}"`,
        (content) => `2 --${content}\n`,
        (content) => `3 /* /* */ ${content.replace(/[*/]/g, '')} */`,
        () => '4 AS baker’s',
      ],
      ', ',
    );
    fc.assert(
      fc.property(columns, (list) => {
        expect(repairCode(`SELECT ${list}`, 'sql')).toBe(`SELECT ${list}`);
      }),
      SEEDED,
    );
  });

  it('in Python', () => {
    const lines = program(
      [
        (content) => `a = '${escaped(content)}'`,
        (content) => `a = "${escaped(content)}"`,
        (content) => `a = r"${escaped(content)}"`,
        (content) => `a = """${escaped(content)}\n"${escaped(content)} """`,
        (content) => `a = f"${escaped(content).replace(/[{}]/g, '$&$&')}{a:’>4}"`,
        (content) => `a = f"{len("${escaped(content)}")}"`,
        (content) => `a = 1 if"{${escaped(content)}" else 2`,
        (content) => `t.query("k == '${content.replace(/['"\\]/g, '')}'")`,
        (content) => `#${content}`,
      ],
      '\n',
    );
    fc.assert(
      fc.property(lines, (code) => {
        expect(repairCode(code, 'python')).toBe(code);
      }),
      SEEDED,
    );
  });
});
