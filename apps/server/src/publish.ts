import { join } from 'node:path';
import { publishContent } from './publishing/publish-content';
import { readDatabaseUrl } from './settings';
import { exitOnStartFailure } from './start-failure';

async function main(folder = join(import.meta.dirname, 'content')): Promise<void> {
  const { courses, changedCourses, datasets } = await publishContent(
    readDatabaseUrl(process.env),
    folder,
  );
  console.log(`Published ${courses} courses (${changedCourses} changed) and ${datasets} datasets.`);
}

await main(process.argv[2]).catch(exitOnStartFailure);
