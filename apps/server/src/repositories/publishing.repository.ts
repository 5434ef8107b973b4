import type { BuiltCourse, Lesson, Question } from '@datacairn/core/content';
import { eq, notInArray, sql } from 'drizzle-orm';
import type { Executor } from '../db/database';
import { replaceRow } from '../db/queries';
import { courses, datasets, labSteps, lessons, parquetFiles, quizQuestions } from '../db/schema';
import type { DatasetRow } from './datasets.repository';

export interface VersionedCourse extends BuiltCourse {
  content_version: string;
  lessons: (Lesson & { dataset_id: string; dataset_version: number })[];
}

/** Two publishers take turns. */
export async function lockPublishing(tx: Executor): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('datacairn publishing'))`);
}

export async function storedParquetHashes(db: Executor): Promise<string[]> {
  const files = await db.select({ sha256: parquetFiles.sha256 }).from(parquetFiles);
  return files.map(({ sha256 }) => sha256);
}

export async function insertParquet(db: Executor, sha256: string, bytes: Buffer): Promise<void> {
  await db.insert(parquetFiles).values({ sha256, bytes });
}

export async function replaceCurrentDatasets(tx: Executor, rows: DatasetRow[]): Promise<void> {
  await tx.update(datasets).set({ order: null });
  for (const row of rows) {
    await tx.update(datasets).set({ is_free: row.is_free }).where(eq(datasets.id, row.id));
    await tx
      .insert(datasets)
      .values(row)
      .onConflictDoUpdate({ target: [datasets.id, datasets.version], set: replaceRow(datasets) });
  }
}

export async function publishedVersions(db: Executor): Promise<string[]> {
  const rows = await db
    .select({ version: courses.content_version })
    .from(courses)
    .where(eq(courses.retired, false));
  return rows.map(({ version }) => version);
}

export async function retireCoursesExcept(tx: Executor, ids: string[]): Promise<void> {
  await tx.update(courses).set({ retired: true }).where(notInArray(courses.id, ids));
}

async function insertQuestions(
  tx: Executor,
  questions: Question[],
  place: { course_id: string; is_exam: boolean },
): Promise<void> {
  if (questions.length === 0) return;
  await tx
    .insert(quizQuestions)
    .values(questions.map((question, order) => ({ ...question, ...place, order })));
}

/** A lesson that is left out is retired with its labs, so queued work on it is still accepted. */
export async function replaceCourse(tx: Executor, course: VersionedCourse): Promise<void> {
  const course_id = course.id;
  await tx
    .insert(courses)
    .values(course)
    .onConflictDoUpdate({ target: courses.id, set: replaceRow(courses) });
  await tx.update(lessons).set({ retired: true }).where(eq(lessons.course_id, course_id));
  await tx.delete(quizQuestions).where(eq(quizQuestions.course_id, course_id));

  for (const { labs, quiz, ...lesson } of course.lessons) {
    await tx
      .insert(lessons)
      .values({ ...lesson, course_id })
      .onConflictDoUpdate({ target: lessons.id, set: replaceRow(lessons) });
    await tx.delete(labSteps).where(eq(labSteps.lesson_id, lesson.id));
    if (labs.length > 0) {
      await tx.insert(labSteps).values(labs.map((lab) => ({ ...lab, lesson_id: lesson.id })));
    }
    await insertQuestions(tx, quiz, { course_id, is_exam: false });
  }
  await insertQuestions(tx, course.exam, { course_id, is_exam: true });
}
