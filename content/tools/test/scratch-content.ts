import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { afterAll } from 'vitest';
import { CONTENT_FOLDER } from '../paths';

export const FREE_COURSE = 'data-driven-decisions';
const COURSE_FOLDER = `courses/01-${FREE_COURSE}`;

const roots: string[] = [];
afterAll(() => roots.forEach((root) => rmSync(root, { recursive: true })));

/** A copy of course 1 to spoil. Paths are relative to the course's folder. */
export function scratchContent() {
  const root = mkdtempSync(join(tmpdir(), 'datacairn-content-'));
  roots.push(root);
  for (const path of [COURSE_FOLDER, 'courses/metrics.md']) {
    cpSync(join(CONTENT_FOLDER, path), join(root, path), { recursive: true });
  }
  const pathOf = (file: string) => join(root, COURSE_FOLDER, file);
  const read = (file: string) => readFileSync(pathOf(file), 'utf8');
  const write = (file: string, content: string | Buffer) => {
    mkdirSync(dirname(pathOf(file)), { recursive: true });
    writeFileSync(pathOf(file), content);
  };
  const before = (file: string, text: string) => {
    if (!read(file).includes(text)) throw new Error(`${file} does not hold ${text}`);
    return read(file).slice(0, read(file).indexOf(text));
  };
  write('../playground.md', '');
  return {
    root,
    pathOf,
    read,
    write,
    lineOf: (file: string, text: string) => before(file, text).split('\n').length,
    edit: (file: string, old: string, replacement: string) => {
      const start = before(file, old);
      write(file, start + replacement + read(file).slice(start.length + old.length));
    },
  };
}
