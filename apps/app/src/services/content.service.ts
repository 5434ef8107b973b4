import {
  catalogueSchema,
  courseSchema,
  datasetSchema,
  type Catalogue,
  type Course,
  type Dataset,
} from '@datacairn/core/api';
import { request } from './http';

export type DatasetRef = Pick<Dataset, 'id' | 'version'>;

export const contentService = {
  getCatalogue: (): Promise<Catalogue> => request({ url: '/catalogue' }, catalogueSchema),
  getCourse: (id: string): Promise<Course> =>
    request({ url: `/courses/${encodeURIComponent(id)}` }, courseSchema),
  getDataset: ({ id, version }: DatasetRef): Promise<Dataset> =>
    request({ url: `/datasets/${encodeURIComponent(id)}`, params: { version } }, datasetSchema),
};
