import type { LabLanguage } from '@datacairn/core/check';

export interface EngineFile {
  /** What the engine calls the file, such as `worker.js`. */
  name: string;
  /** Its content-hashed name in the build's output, and under `/engine/` on the web. */
  path: string;
  sha256: string;
  bytes: number;
}

/** `page` runs in the isolated frame, and `parquet` decodes tables for both languages. */
export type EnginePart = LabLanguage | 'page' | 'parquet';

export type EngineManifest = Record<EnginePart, EngineFile[]>;

/** Every file that labs in these languages need. */
export function filesFor(manifest: EngineManifest, languages: readonly LabLanguage[]): EngineFile[] {
  const parts = new Set<EnginePart>(['page', 'parquet', ...languages]);
  return [...parts].flatMap((part) => manifest[part]);
}
