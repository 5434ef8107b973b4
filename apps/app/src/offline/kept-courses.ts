import { z } from 'zod';
import { currentStorage } from '@/src/storage/places';
import type { JsonStore } from '@/src/storage/types';
import { needsSchema } from './needs';

/** A course that the learner asked to have offline. The app keeps it complete and up to date. */
const keptCourseSchema = needsSchema.extend({ id: z.string(), contentVersion: z.string() });
export type KeptCourse = z.infer<typeof keptCourseSchema>;

function store(): JsonStore {
  return currentStorage().keptCourses;
}

export async function keptCourses(): Promise<KeptCourse[]> {
  const ids = await store().names();
  const courses = await Promise.all(ids.map((id) => store().read(id, keptCourseSchema)));
  return courses.filter((course) => course !== undefined);
}

export async function isKept(courseId: string): Promise<boolean> {
  return (await store().read(courseId, keptCourseSchema)) !== undefined;
}

export async function keepCourse(course: KeptCourse): Promise<void> {
  await store().write(course.id, course);
}

export async function releaseCourse(courseId: string): Promise<void> {
  await store().remove(courseId);
}
