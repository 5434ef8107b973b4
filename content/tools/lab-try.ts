import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';

import { createNodeEngine } from '@datacairn/lab/node';

import { INVALID_CASE, tryCases } from './lab-try/try-cases';

async function readCaseFile([file, ...others]: string[]): Promise<string> {
  if (!file || others.length > 0) throw new Error('Usage: npm run -s lab:try -- FILE.jsonl');
  // npm runs scripts in the project's root, wherever the command was typed.
  const bytes = await readFile(resolve(process.env.INIT_CWD ?? '.', file));
  return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
}

const engine = createNodeEngine();
try {
  for await (const report of tryCases(engine, await readCaseFile(process.argv.slice(2)))) {
    console.log(JSON.stringify(report));
    if (report.verdict === INVALID_CASE) process.exitCode = 1;
  }
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
} finally {
  await engine.close();
}
