import type { Course } from '@datacairn/core/api';
import { fetchAllLanguages } from '@/src/i18n/languages';
import { storeReply } from '@/src/queries/cached-query';
import { courseQuery } from '@/src/queries/course';
import { datasetQuery } from '@/src/queries/dataset';
import { ignoreFailure } from '@/src/services/failure';
import { labFiles, labFolder } from '@/src/storage/lab-files';
import { setDownload, useDownloadsStore } from '@/src/stores/downloads.store';
import { useSessionStore } from '@/src/stores/session.store';
import { keepCourse, releaseCourse } from './kept-courses';
import { filesFor, needsOf } from './needs';
import { refreshSpace } from './space';

/** Written again because the copies made on opening may have failed, or been evicted since. */
async function storeTexts(course: Course): Promise<void> {
  for (const dataset of course.datasets.map(datasetQuery)) {
    await storeReply(dataset.queryKey, await dataset.load());
  }
  await storeReply(courseQuery(course.id).queryKey, course);
}

/** Puts all that the course needs on the device. How it goes shows in the downloads store. */
export async function downloadCourse(course: Course): Promise<void> {
  if (useDownloadsStore.getState()[course.id]?.state === 'running') return;
  const controller = new AbortController();
  const needs = needsOf(course);
  setDownload(course.id, { state: 'running', controller });
  labFolder.protect?.();
  try {
    await keepCourse({ id: course.id, contentVersion: course.content_version, ...needs });
    await storeTexts(course);
    await labFiles.ensure(await filesFor(needs), {
      signal: controller.signal,
      onProgress: (progress) => setDownload(course.id, { state: 'running', controller, progress }),
    });
    await fetchAllLanguages();
    await refreshSpace();
    setDownload(course.id, undefined);
  } catch (error) {
    await refreshSpace();
    setDownload(course.id, controller.signal.aborted ? undefined : { state: 'failed', error });
    ignoreFailure(error);
  }
}

function abortDownload(courseId: string): void {
  const download = useDownloadsStore.getState()[courseId];
  if (download?.state === 'running') download.controller.abort();
  else setDownload(courseId, undefined);
}

/** They resume when their learner returns. */
export function abortDownloadsOnSignOut(): () => void {
  return useSessionStore.subscribe(({ session }) => {
    if (!session) Object.keys(useDownloadsStore.getState()).forEach(abortDownload);
  });
}

/** Files that have arrived stay, so another try starts where this one ended. */
export async function cancelDownload(courseId: string): Promise<void> {
  await releaseCourse(courseId);
  abortDownload(courseId);
}
