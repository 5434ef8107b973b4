import { create } from 'zustand';
import type { FailureCode } from '@/src/services/failure';
import type { DownloadProgress } from '@/src/storage/verified-files';

export type CourseDownload =
  | { state: 'running'; controller: AbortController; progress?: DownloadProgress }
  | { state: 'failed'; code: FailureCode };

/** Downloads by course id. They carry on when the learner leaves the screen. */
export const useDownloadsStore = create<Record<string, CourseDownload | undefined>>(() => ({}));

export function setDownload(courseId: string, download: CourseDownload | undefined): void {
  useDownloadsStore.setState({ [courseId]: download });
}
