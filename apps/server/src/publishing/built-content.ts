import { hash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  builtCatalogueSchema,
  builtDatasetSchema,
  playgroundExamplesSchema,
  type BuiltCourse,
  type BuiltDataset,
  type PlaygroundExamples,
} from '@datacairn/core/content';
import { z } from 'zod';
import { SetupError } from '../setup-error';

export interface BuiltContent {
  courses: BuiltCourse[];
  datasets: BuiltDataset[];
  playground: PlaygroundExamples;
  readParquet(sha256: string): Promise<Buffer>;
}

export function needsRebuild(problem: string): SetupError {
  return new SetupError(`${problem}. Nothing was published: run \`npm run content:build\` first.`);
}

async function read<Result>(file: string, check: (bytes: Buffer) => Result): Promise<Result> {
  try {
    return check(await readFile(file));
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw needsRebuild(`${file} is missing or damaged (${reason})`);
  }
}

function readJson<Result>(file: string, schema: z.ZodType<Result>): Promise<Result> {
  return read(file, (bytes) => schema.parse(JSON.parse(bytes.toString())));
}

/** Reads the folder that `npm run content:build` writes. */
export async function readBuiltContent(folder: string): Promise<BuiltContent> {
  return {
    courses: await readJson(join(folder, 'catalogue.json'), builtCatalogueSchema.min(1)),
    datasets: await readJson(join(folder, 'datasets.json'), z.array(builtDatasetSchema)),
    playground: await readJson(join(folder, 'playground.json'), playgroundExamplesSchema),
    readParquet: (sha256) =>
      read(join(folder, 'data', `${sha256}.parquet`), (bytes) => {
        if (hash('sha256', bytes) !== sha256) throw new Error('its SHA-256 is wrong');
        return bytes;
      }),
  };
}
