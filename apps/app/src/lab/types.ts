import type { LabLanguage } from '@datacairn/core/check';
import type { RemoteFile } from '@/src/storage/verified-files';

/** The engine files that labs in these languages need from the server. */
export type EngineDownloads = (languages: readonly LabLanguage[]) => RemoteFile[];

export type LabEngineState =
  /** `progress` runs from 0 to 1. */
  | { kind: 'downloading'; progress: number }
  | { kind: 'needs-connection' }
  | { kind: 'starting' }
  | { kind: 'ready' }
  | { kind: 'failed'; error: unknown };
