import type { Course } from '@datacairn/core/api';
import { labLanguageSchema } from '@datacairn/core/check';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { engineDownloads } from '@/src/lab/engine-downloads';
import { queryClient } from '@/src/queries/client';
import { labFiles, labFolder } from '@/src/storage/lab-files';
import { currentStorage } from '@/src/storage/places';
import { totalBytes } from '@/src/storage/verified-files';
import { isKept, keptCourses } from './kept-courses';
import { filesFor, needsOf } from './needs';

const SPACE_KEY = 'space';

export interface CourseSpace {
  downloaded: boolean;
  missingBytes: number;
}

/** In bytes. */
export interface SpaceUsed {
  lessons: number;
  data: number;
  engines: number;
  keptCourseIds: string[];
}

function engineFileNames(): string[] {
  return engineDownloads(labLanguageSchema.options).map((file) => file.sha256);
}

async function measureCourse(course: Course): Promise<CourseSpace> {
  const missing = await labFiles.missing(await filesFor(needsOf(course)));
  return {
    downloaded: missing.length === 0 && (await isKept(course.id)),
    missingBytes: totalBytes(missing),
  };
}

async function measureDevice(): Promise<SpaceUsed> {
  const [replies, files, kept] = await Promise.all([
    currentStorage().replies.list(),
    labFolder.list(),
    keptCourses(),
  ]);
  const engineNames = engineFileNames();
  const engines = totalBytes(files.filter((file) => engineNames.includes(file.name)));
  return {
    lessons: totalBytes(replies),
    data: totalBytes(files) - engines,
    engines,
    keptCourseIds: kept.map((course) => course.id),
  };
}

export function useCourseSpace(course: Course): UseQueryResult<CourseSpace> {
  return useQuery({
    queryKey: [SPACE_KEY, course.id, course.content_version],
    queryFn: () => measureCourse(course),
    staleTime: 0,
  });
}

export function useSpaceUsed(): UseQueryResult<SpaceUsed> {
  return useQuery({ queryKey: [SPACE_KEY], queryFn: measureDevice, staleTime: 0 });
}

export function refreshSpace(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [SPACE_KEY] });
}
