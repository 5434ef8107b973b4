import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { execa } from 'execa';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import type { CaseReport } from './lab-try/try-cases';

interface Sample {
  id: string;
  why: string;
  want: { verdict: string; mentions?: string[]; cells?: (string | null)[][] };
}

const SAMPLES_FILE = join(import.meta.dirname, 'lab-try/test/cases.jsonl');
const parseLines = (text: string) =>
  text
    .split('\n')
    .filter(Boolean)
    .map((line): unknown => JSON.parse(line));
const samples = parseLines(await readFile(SAMPLES_FILE, 'utf8')) as Sample[];

async function labTry(args: string[], env: Record<string, string> = {}) {
  const command = join(import.meta.dirname, 'lab-try.ts');
  const result = await execa('tsx', [command, ...args], { env, preferLocal: true, reject: false });
  return { ...result, reports: parseLines(result.stdout) as CaseReport[] };
}

describe.concurrent.each(['Europe/Zurich', 'America/Los_Angeles'])(
  'the sample cases in %s',
  (TZ) => {
    let reports: CaseReport[] = [];
    beforeAll(async () => {
      const result = await labTry([SAMPLES_FILE], { TZ });
      expect(result.exitCode, result.stderr).toBe(0);
      reports = result.reports;
    }, 240_000);

    it('come back in file order', () => {
      expect(reports.map(({ id }) => id)).toEqual(samples.map(({ id }) => id));
    });

    it.each(samples)('$id', ({ id, why, want: { mentions = [], ...want } }) => {
      const report = reports.find((candidate) => candidate.id === id);
      expect(report, why).toMatchObject(want);
      for (const word of mentions) expect(report?.message).toContain(word);
    });
  },
);

describe('the file of cases', () => {
  it('may have a BOM, CRLF, blank lines and faulty lines, and a relative path', async () => {
    const folder = await mkdtemp(join(tmpdir(), 'lab-try-'));
    onTestFinished(() => rm(folder, { recursive: true }));
    const line = (change: object) => JSON.stringify({ ...samples[0], ...change });
    const lines = [
      `\ufeff${line({ id: 'first' })}`,
      '',
      '{"id": "cut off',
      line({ id: 'language', language: 'r' }),
      line({ id: 'data', data: 'CREATE TABEL t (n INTEGER)' }),
      line({ id: 'solution', solution: 'SELECT nope FROM products' }),
      line({ id: 7, twin: null, floatTol: null }),
    ];
    await writeFile(join(folder, 'my cases.jsonl'), lines.join('\r\n'));

    const { reports, exitCode } = await labTry(['my cases.jsonl'], { INIT_CWD: folder });

    expect(reports.map(({ id, verdict, message }) => [id, verdict, message])).toEqual([
      ['first', 'correct', 'Correct'],
      [null, 'invalid_case', expect.stringMatching(/^Line 3: .*JSON/)],
      ['language', 'invalid_case', expect.stringMatching(/^Line 4: language/)],
      ['data', 'invalid_case', expect.stringMatching(/^Line 5: .*TABEL/)],
      ['solution', 'invalid_case', expect.stringMatching(/^Line 6: The solution fails.*nope/)],
      [7, 'correct', 'Correct'],
    ]);
    expect(exitCode).toBe(1);
  });

  it.each([
    [[], 'Usage'],
    [['absent.jsonl'], 'absent.jsonl'],
  ])('must be named and exist: %j', async (args, complaint) => {
    const { stderr, exitCode } = await labTry(args);
    expect(stderr).toContain(complaint);
    expect(exitCode).toBe(1);
  });
});
