import { canOpen } from '@datacairn/core/access';
import type { Catalogue, Course, Dataset, ParquetFile } from '@datacairn/core/api';
import { found } from '../api-error';
import type { Clock } from '../clock';
import type { Database } from '../db/database';
import { findCourse, listCourses } from '../repositories/courses.repository';
import {
  findDataset,
  findParquet,
  listDatasets,
  type DatasetRow,
} from '../repositories/datasets.repository';
import { entitlementOf } from '../repositories/entitlements.repository';
import { requireAccess } from './access';

interface DatasetKey {
  id: string;
  version?: number;
}

function withUrl({ id, version }: DatasetRow, file: Omit<ParquetFile, 'url'>): ParquetFile {
  return { ...file, url: `/api/datasets/${id}/${version}/${file.sha256}.parquet` };
}

export class ContentService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  async catalogue(userId: string): Promise<Catalogue> {
    const [courses, datasets, entitlement] = await Promise.all([
      listCourses(this.db),
      listDatasets(this.db),
      entitlementOf(this.db, userId),
    ]);
    const now = this.clock();
    return {
      courses: courses.map((course) => ({
        ...course,
        lesson_count: course.lessons.length,
        locked: !canOpen(course, entitlement, now),
      })),
      datasets: datasets.map((dataset) => ({
        ...dataset,
        locked: !canOpen(dataset, entitlement, now),
      })),
    };
  }

  async course(userId: string, courseId: string): Promise<Course> {
    const course = found(await findCourse(this.db, courseId));
    await requireAccess(this.db, userId, course, this.clock());
    return course;
  }

  async dataset(userId: string, key: DatasetKey): Promise<Dataset> {
    const dataset = await this.openDataset(userId, key);
    const tables = dataset.tables.map((table) => ({
      ...table,
      data: withUrl(dataset, table.data),
      twin: withUrl(dataset, table.twin),
    }));
    return { ...dataset, tables };
  }

  async parquet(userId: string, key: DatasetKey & { sha256: string }): Promise<Buffer> {
    const { tables } = await this.openDataset(userId, key);
    const files = tables.flatMap(({ data, twin }) => [data, twin]);
    const { sha256 } = found(files.find((file) => file.sha256 === key.sha256));
    return found(await findParquet(this.db, sha256));
  }

  private async openDataset(userId: string, { id, version }: DatasetKey): Promise<DatasetRow> {
    const dataset = found(await findDataset(this.db, id, version));
    await requireAccess(this.db, userId, dataset, this.clock());
    return dataset;
  }
}
