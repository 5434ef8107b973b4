import { hash } from 'node:crypto';
import type { BuiltCourse, BuiltDataset } from '@datacairn/core/content';
import { difference, uniq } from 'es-toolkit';
import { v5 as uuidFromName } from 'uuid';
import { inTransaction, openDatabase, type Database, type Executor } from '../db/database';
import { migrateDatabase } from '../db/migrate';
import type { DatasetRow } from '../repositories/datasets.repository';
import {
  insertParquet,
  lockPublishing,
  publishedVersions,
  replaceCourse,
  replaceCurrentDatasets,
  retireCoursesExcept,
  storedParquetHashes,
  type VersionedCourse,
} from '../repositories/publishing.repository';
import { needsRebuild, readBuiltContent, type BuiltContent } from './built-content';

/** Saved snippets name a dataset by the id made from this, so it must never change. */
const DATASET_NAMESPACE = '0d6a7c1e-52b4-4f0b-9a57-3c8e1f6b7d20';

export interface PublishSummary {
  courses: number;
  changedCourses: number;
  datasets: number;
}

function uses(course: BuiltCourse, dataset: BuiltDataset): boolean {
  return course.lessons.some((lesson) => lesson.dataset === dataset.name);
}

function toDatasetRows({ datasets, courses, playground }: BuiltContent): DatasetRow[] {
  return datasets.map((dataset, order) => ({
    ...dataset,
    id: uuidFromName(dataset.name, DATASET_NAMESPACE),
    order,
    is_free: courses.some((course) => course.is_free && uses(course, dataset)),
    examples: playground[dataset.name] ?? [],
  }));
}

function toVersionedCourse(course: BuiltCourse, datasets: DatasetRow[]): VersionedCourse {
  const lessons = course.lessons.map((lesson) => {
    const dataset = datasets.find(({ name }) => name === lesson.dataset);
    if (!dataset)
      throw needsRebuild(`${course.slug} uses the dataset ${lesson.dataset}, which was not built`);
    return { ...lesson, dataset_id: dataset.id, dataset_version: dataset.version };
  });
  const pinned = { ...course, lessons };
  return { ...pinned, content_version: hash('sha256', JSON.stringify(pinned)) };
}

async function storeNewParquet(tx: Executor, content: BuiltContent): Promise<void> {
  const tables = content.datasets.flatMap((dataset) => dataset.tables);
  const needed = uniq(tables.flatMap(({ data, twin }) => [data.sha256, twin.sha256]));
  for (const sha256 of difference(needed, await storedParquetHashes(tx))) {
    await insertParquet(tx, sha256, await content.readParquet(sha256));
  }
}

/** One transaction, so learners see all of the old content or all of the new. */
export function storeContent(db: Database, content: BuiltContent): Promise<PublishSummary> {
  return inTransaction(db, async (tx) => {
    const datasets = toDatasetRows(content);
    const courses = content.courses.map((course) => toVersionedCourse(course, datasets));

    await lockPublishing(tx);
    await storeNewParquet(tx, content);
    await replaceCurrentDatasets(tx, datasets);
    const published = await publishedVersions(tx);
    const changed = courses.filter((course) => !published.includes(course.content_version));
    for (const course of changed) await replaceCourse(tx, course);
    await retireCoursesExcept(
      tx,
      courses.map(({ id }) => id),
    );
    return { courses: courses.length, changedCourses: changed.length, datasets: datasets.length };
  });
}

/** Migrates the database, then loads a folder of built content into it. */
export async function publishContent(databaseUrl: string, folder: string): Promise<PublishSummary> {
  const content = await readBuiltContent(folder);
  const db = openDatabase(databaseUrl);
  try {
    await migrateDatabase(db);
    return await storeContent(db, content);
  } finally {
    await db.$client.end();
  }
}
