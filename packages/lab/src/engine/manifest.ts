import type { LabLanguage } from '@datacairn/core/check';

export interface EngineFile {
  /** What the engine calls the file, such as `script.js`. */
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
export function filesFor(
  manifest: EngineManifest,
  languages: readonly LabLanguage[],
): EngineFile[] {
  const parts = new Set<EnginePart>(['page', 'parquet', ...languages]);
  return [...parts].flatMap((part) => manifest[part]);
}

/** The one script of each part. */
export const SCRIPT_FILE = 'script.js';

/** The WebAssembly of the `sql` and `parquet` parts. */
export const MODULE_FILE = 'module.wasm';

/** What a phone's web view loads. */
export const PHONE_PAGE = 'index.html';

export function fileNamed(name: string, files: readonly EngineFile[]): EngineFile {
  const found = files.find((file) => file.name === name);
  if (!found) throw new Error(`The engine was built without ${name}.`);
  return found;
}
