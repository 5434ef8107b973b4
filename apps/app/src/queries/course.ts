import { courseSchema, type Course } from '@datacairn/core/api';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { filesFor, needsOf } from '@/src/offline/needs';
import { contentService } from '@/src/services/content.service';
import { failureCode } from '@/src/services/failure';
import { labFiles } from '@/src/storage/lab-files';
import { isKept } from '@/src/offline/kept-courses';
import { cachedQuery, type CachedQuery } from './cached-query';
import { catalogueQuery } from './catalogue';
import { queryClient } from './client';
import { entitlementQuery } from './entitlement';

export const COURSES_KEY = ['course'] as const;

export function isCurrent(course: Pick<Course, 'id' | 'content_version'>): boolean {
  const listed = queryClient.getQueryData(catalogueQuery.queryKey)?.courses;
  return listed?.find(({ id }) => id === course.id)?.content_version === course.content_version;
}

async function fetchCourse(id: string, known: Course | undefined): Promise<Course> {
  const course = await contentService.getCourse(id).catch((error: unknown) => {
    if (failureCode(error) === 'pro_required') {
      void queryClient.invalidateQueries({ queryKey: entitlementQuery.queryKey });
    }
    throw error;
  });
  // A downloaded course gives way to a republished one only once that works offline too.
  if (known && known.content_version !== course.content_version && (await isKept(id))) {
    await labFiles.ensure(await filesFor(needsOf(course)));
  }
  return course;
}

export function courseQuery(id: string): CachedQuery<Course> {
  return cachedQuery({
    key: [...COURSES_KEY, id],
    schema: courseSchema,
    fetch: (known) => fetchCourse(id, known),
    isCurrent,
  });
}

/** Opening a course caches it. Waits while the id is not known yet. */
export function useCourse(id: string | undefined): UseQueryResult<Course> {
  return useQuery({ ...courseQuery(id ?? ''), enabled: id !== undefined });
}
