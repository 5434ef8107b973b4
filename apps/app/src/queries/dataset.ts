import { datasetSchema, type Course, type Dataset, type DatasetVersion } from '@datacairn/core/api';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { millisecondsInHour } from 'date-fns/constants';
import { contentService, type DatasetRef } from '@/src/services/content.service';
import { cachedQuery, type CachedQuery } from './cached-query';

export function datasetQuery(dataset: DatasetRef): CachedQuery<Dataset> {
  return cachedQuery({
    key: ['dataset', dataset.id, dataset.version],
    schema: datasetSchema,
    fetch: () => contentService.getDataset(dataset),
  });
}

export function useDataset(dataset: DatasetRef): UseQueryResult<Dataset> {
  return useQuery({ ...datasetQuery(dataset), staleTime: millisecondsInHour });
}

/** The version that this copy of the course was built on, which may not be the latest. */
export function datasetOf(course: Course, lesson: { dataset_id: string }): DatasetVersion {
  const dataset = course.datasets.find(({ id }) => id === lesson.dataset_id);
  if (!dataset) throw new Error('A course lists the dataset of each of its lessons');
  return dataset;
}
