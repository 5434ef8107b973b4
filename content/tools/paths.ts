import { join } from 'node:path';

export const CONTENT_FOLDER = join(import.meta.dirname, '..');
export const DIST_FOLDER = join(CONTENT_FOLDER, 'dist');
export const TRIAL_CACHE_FOLDER = join(CONTENT_FOLDER, '.cache/trials');
