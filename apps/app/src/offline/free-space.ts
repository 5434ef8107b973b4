import { z } from 'zod';
import { replyFileName } from '@/src/queries/cached-query';
import { queryClient } from '@/src/queries/client';
import { COURSES_KEY } from '@/src/queries/course';
import { labFolder } from '@/src/storage/lab-files';
import { currentStorage, deviceStore } from '@/src/storage/places';
import type { Folder } from '@/src/storage/types';
import { noteSpaceFreed } from '@/src/stores/space.store';
import { cancelDownload } from './course-download';
import { keptCourses } from './kept-courses';
import { filesFor } from './needs';
import { engineFileNames, refreshSpace } from './space';

const ENGINE_FILES = 'engine-files';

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

/** Drops the engine files of an earlier release of the web app. */
export async function removeOldEngines(): Promise<void> {
  const current = engineFileNames();
  const earlier = (await deviceStore.read(ENGINE_FILES, z.array(z.string()))) ?? [];
  if (earlier.join() === current.join()) return;
  await Promise.all(earlier.filter((name) => !current.includes(name)).map(labFolder.remove));
  await deviceStore.write(ENGINE_FILES, current);
}
