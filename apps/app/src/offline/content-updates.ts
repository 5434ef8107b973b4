import type { Catalogue } from '@datacairn/core/api';
import { hashKey } from '@tanstack/react-query';
import { replyFileName } from '@/src/queries/cached-query';
import { catalogueQuery } from '@/src/queries/catalogue';
import { queryClient } from '@/src/queries/client';
import { courseQuery, COURSES_KEY } from '@/src/queries/course';
import { coursesToPractise, deckQuery, DECKS_KEY } from '@/src/queries/deck';
import { ignoreFailure } from '@/src/services/failure';
import { labFiles } from '@/src/storage/lab-files';
import { currentStorage } from '@/src/storage/places';
import { useWorkStore } from '@/src/stores/work.store';
import { downloadCourse } from './course-download';
import { isKept, keptCourses, type KeptCourse } from './kept-courses';
import { filesFor } from './needs';

async function isWhole(kept: KeptCourse): Promise<boolean> {
  const courseFile = replyFileName(courseQuery(kept.id).queryKey);
  const replies = await currentStorage().replies.list();
  const missing = await labFiles.missing(await filesFor(kept));
  return missing.length === 0 && replies.some((file) => file.name === courseFile);
}

async function updateKeptCourse(kept: KeptCourse, catalogue: Catalogue): Promise<void> {
  const listed = catalogue.courses.find(({ id }) => id === kept.id);
  if (!listed || listed.locked) return;
  if (listed.content_version === kept.contentVersion && (await isWhole(kept))) return;
  const course = await queryClient.fetchQuery({ ...courseQuery(kept.id), staleTime: 0 });
  // The learner may have removed it in the meantime.
  if (await isKept(kept.id)) await downloadCourse(course);
}

async function updateContent(catalogue: Catalogue): Promise<void> {
  await queryClient.invalidateQueries({ queryKey: COURSES_KEY }, { cancelRefetch: false });
  await queryClient.invalidateQueries({ queryKey: DECKS_KEY }, { cancelRefetch: false });
  for (const kept of await keptCourses()) {
    await updateKeptCourse(kept, catalogue).catch(ignoreFailure);
  }
  // So that Practice works offline on courses that were taken on another device.
  for (const { id } of coursesToPractise(catalogue, useWorkStore.getState().lessons)) {
    await queryClient.prefetchQuery(deckQuery(id));
  }
}

/**
 * Whenever the catalogue arrives from the server, fetches republished courses and completes
 * downloads that were cut short or evicted. Returns how to stop.
 */
export function watchContent(): () => void {
  const catalogueHash = hashKey(catalogueQuery.queryKey);
  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.query.queryHash !== catalogueHash) return;
    if (event.action.type !== 'success' || event.action.manual) return;
    const catalogue = queryClient.getQueryData(catalogueQuery.queryKey);
    if (catalogue) updateContent(catalogue).catch(ignoreFailure);
  });
}
