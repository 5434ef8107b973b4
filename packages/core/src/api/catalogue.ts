import { z } from 'zod';
import {
  builtCourseSchema,
  builtDatasetSchema,
  datasetTableSchema,
  lessonSchema,
  playgroundExampleSchema,
} from '../content';
import { idSchema } from '../progress';

/** A dataset keeps its id from one version to the next. */
const datasetVersionSchema = builtDatasetSchema
  .pick({ name: true, version: true })
  .extend({ id: idSchema });

const courseFactsSchema = builtCourseSchema.omit({ lessons: true, exam: true }).extend({
  /** Changes whenever republishing changes the reply to GET /courses/:id. */
  content_version: z.string(),
});

export const catalogueCourseSchema = courseFactsSchema.extend({
  lessons: z.array(lessonSchema.pick({ id: true, slug: true, title: true })),
  lesson_count: z.int(),
  locked: z.boolean(),
});

export const catalogueDatasetSchema = datasetVersionSchema.extend({
  description: z.string(),
  /** Whether a free course uses it. */
  is_free: z.boolean(),
  locked: z.boolean(),
});

/** GET /catalogue: every course in order, and the current version of every dataset. */
export const catalogueSchema = z.object({
  courses: z.array(catalogueCourseSchema),
  datasets: z.array(catalogueDatasetSchema),
});

/** GET /courses/:id, or `pro_required`. */
export const courseSchema = courseFactsSchema.extend({
  lessons: z.array(lessonSchema.extend({ dataset_id: idSchema })),
  /** The versions on which this course's expected results were computed. */
  datasets: z.array(datasetVersionSchema),
});

/** `url` is a path on the API's host, starting with /api/, and needs the session token. */
const parquetFileSchema = datasetTableSchema.shape.data.extend({ url: z.string() });

/** GET /datasets/:id?version=, or `pro_required`. Earlier versions stay available. */
export const datasetSchema = builtDatasetSchema.extend({
  id: idSchema,
  tables: z.array(datasetTableSchema.extend({ data: parquetFileSchema, twin: parquetFileSchema })),
  examples: z.array(playgroundExampleSchema),
});

export type DatasetVersion = z.infer<typeof datasetVersionSchema>;
export type CatalogueCourse = z.infer<typeof catalogueCourseSchema>;
export type CatalogueDataset = z.infer<typeof catalogueDatasetSchema>;
export type Catalogue = z.infer<typeof catalogueSchema>;
export type Course = z.infer<typeof courseSchema>;
export type CourseLesson = Course['lessons'][number];
export type ParquetFile = z.infer<typeof parquetFileSchema>;
export type Dataset = z.infer<typeof datasetSchema>;
