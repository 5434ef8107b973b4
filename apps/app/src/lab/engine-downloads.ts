import { filesFor } from '@datacairn/lab';
import { ENGINE_MANIFEST } from '@/generated/engine-manifest';
import type { EngineDownloads } from './types';

export const engineDownloads: EngineDownloads = (languages) =>
  filesFor(ENGINE_MANIFEST, languages).map(({ path, sha256, bytes }) => ({
    url: `/engine/${path}`,
    sha256,
    bytes,
  }));
