import { z } from 'zod';
import { labLanguageSchema } from '../check';
import { chartSpecSchema } from './chart';
import { localisedTextSchema } from './text';

const parquetFileSchema = z.object({ sha256: z.hash('sha256'), bytes: z.int().positive() });

export const datasetTableSchema = z.object({
  name: z.string(),
  description: z.string(),
  row_count: z.int().nonnegative(),
  columns: z.array(z.object({ name: z.string(), type: z.string(), description: z.string() })),
  /** The first rows, as the grid shows them. */
  preview: z.array(z.array(z.string().nullable())),
  data: parquetFileSchema,
  twin: parquetFileSchema,
});

/** One entry of `content/dist/datasets.json`. */
export const builtDatasetSchema = z.object({
  name: z.string(),
  version: z.int().positive(),
  description: z.string(),
  tables: z.array(datasetTableSchema),
});

/** A question that invites a first run in the Playground. */
export const playgroundExampleSchema = z.object({
  title: localisedTextSchema,
  language: labLanguageSchema,
  code: z.string(),
  chart: chartSpecSchema.optional(),
});

/** `content/dist/playground.json`: the examples of each dataset, by its name. */
export const playgroundExamplesSchema = z.record(z.string(), z.array(playgroundExampleSchema));

export type DatasetTable = z.infer<typeof datasetTableSchema>;
export type BuiltDataset = z.infer<typeof builtDatasetSchema>;
export type PlaygroundExample = z.infer<typeof playgroundExampleSchema>;
export type PlaygroundExamples = z.infer<typeof playgroundExamplesSchema>;
