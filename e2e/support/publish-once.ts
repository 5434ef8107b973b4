import { publishContent } from '@datacairn/server/publishing';
import { createScratchDatabase } from '@datacairn/server/test/database';

import { CONTENT_FOLDER } from './content';

/** Publishes the content to one database, which each worker then copies. */
export default async function publishOnce() {
  const database = await createScratchDatabase();
  await publishContent(database.url, CONTENT_FOLDER);
  process.env.PUBLISHED_DATABASE_URL = database.url;
  return () => database.drop();
}
