import { replyFileName } from '@/src/queries/cached-query';
import { queryClient } from '@/src/queries/client';
import { COURSES_KEY } from '@/src/queries/course';
import { labFolder } from '@/src/storage/lab-files';
import { currentStorage } from '@/src/storage/places';
import type { Folder } from '@/src/storage/types';
import { noteSpaceFreed } from '@/src/stores/space.store';
import { cancelDownload } from './course-download';
import { keptCourses } from './kept-courses';
import { filesFor } from './needs';
import { refreshSpace } from './space';

async function removeFiles(folder: Folder, isUnwanted: (name: string) => boolean): Promise<void> {
  const names = (await folder.list()).map((file) => file.name);
  await Promise.all(names.filter(isUnwanted).map(folder.remove));
}

/** Courses share tables and engines, so only what no downloaded course needs may go. */
async function removeUnneededFiles(): Promise<void> {
  const files = await Promise.all((await keptCourses()).map(filesFor));
  const needed = new Set(files.flat().map((file) => file.sha256));
  await removeFiles(labFolder, (name) => !needed.has(name));
  noteSpaceFreed();
  await refreshSpace();
}

export async function removeDownload(courseId: string): Promise<void> {
  await cancelDownload(courseId);
  await removeUnneededFiles();
}

/** Progress, saved code and unsynced work stay, and so does the catalogue. */
export async function removeAllDownloads(): Promise<void> {
  await Promise.all((await keptCourses()).map((course) => cancelDownload(course.id)));
  const coursePrefix = replyFileName([...COURSES_KEY, '']);
  await removeFiles(currentStorage().replies, (name) => name.startsWith(coursePrefix));
  void queryClient.resetQueries({ queryKey: COURSES_KEY });
  await removeUnneededFiles();
}
