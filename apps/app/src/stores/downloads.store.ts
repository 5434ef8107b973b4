import { create } from 'zustand';
import type { DownloadProgress } from '@/src/storage/verified-files';

export type CourseDownload =
  | { state: 'running'; controller: AbortController; progress?: DownloadProgress }
  | { state: 'failed'; error: unknown };

/** Downloads by course id. They carry on when the learner leaves the screen. */
export const useDownloadsStore = create<Record<string, CourseDownload | undefined>>(() => ({}));

export function setDownload(courseId: string, download: CourseDownload | undefined): void {
  useDownloadsStore.setState({ [courseId]: download });
}
