import type { Course } from '@datacairn/core/api';
import { labLanguageSchema, type LabLanguage } from '@datacairn/core/check';
import type { Dataset } from '@datacairn/lab';
import { z } from 'zod';
import { engineDownloads } from '@/src/lab/engine-downloads';
import { datasetQuery } from '@/src/queries/dataset';
import type { DatasetRef } from '@/src/services/content.service';
import { labFiles } from '@/src/storage/lab-files';
import { distinctFiles, type EnsureOptions, type RemoteFile } from '@/src/storage/verified-files';

/** What labs need besides their text. */
export const needsSchema = z.object({
  datasets: z.array(z.object({ id: z.string(), version: z.int() })),
  languages: z.array(labLanguageSchema),
});
export type Needs = z.infer<typeof needsSchema>;

export function needsOf(course: Course): Needs {
  const languages = course.lessons.flatMap((lesson) => lesson.labs.map((lab) => lab.language));
  return {
    datasets: course.datasets.map(({ id, version }) => ({ id, version })),
    languages: [...new Set(languages)],
  };
}

export async function filesFor({ datasets, languages }: Needs): Promise<RemoteFile[]> {
  const loaded = await Promise.all(datasets.map((dataset) => datasetQuery(dataset).load()));
  const tables = loaded.flatMap((dataset) => dataset.tables);
  return distinctFiles([
    ...engineDownloads(languages),
    ...tables.flatMap((table) => [table.data, table.twin]),
  ]);
}

/** Downloads whatever a lab still needs in order to run, and gives its dataset. */
export async function ensureLabFiles(
  dataset: DatasetRef,
  language: LabLanguage,
  options?: EnsureOptions,
): Promise<Dataset> {
  await labFiles.ensure(await filesFor({ datasets: [dataset], languages: [language] }), options);
  const { tables } = await datasetQuery(dataset).load();
  // It goes to the engine with every run, so descriptions and previews stay behind.
  return { tables: tables.map(({ name, data, twin }) => ({ name, data, twin })) };
}
