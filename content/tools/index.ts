import { join } from 'node:path';
import writeFileAtomic from 'write-file-atomic';
import { compileCatalogue, type CompiledContent } from './compile';
import { DIST_FOLDER } from './paths';

export { printReport } from './command';
export { DIST_FOLDER };

/**
 * Checks all content and, if the report holds no fault, writes it to `DIST_FOLDER`.
 * With `withLessons`, all other courses are listed without their lessons.
 */
export async function buildContent(withLessons?: readonly string[]): Promise<CompiledContent> {
  const content = await compileCatalogue(withLessons);
  if (content.report.list('fault').length === 0) {
    await writeFileAtomic(join(DIST_FOLDER, 'playground.json'), JSON.stringify(content.playground));
    await writeFileAtomic(join(DIST_FOLDER, 'catalogue.json'), JSON.stringify(content.courses));
  }
  return content;
}
