import type { z } from 'zod';

export type Bytes = Uint8Array<ArrayBuffer>;

export interface StoredFile {
  name: string;
  bytes: number;
}

/** A flat folder for what is too large for AsyncStorage. A file is written whole or not at all. */
export interface Folder {
  readText: (name: string) => Promise<string | undefined>;
  readBytes: (name: string) => Promise<Bytes | undefined>;
  write: (name: string, content: string | Bytes) => Promise<void>;
  remove: (name: string) => Promise<void>;
  list: () => Promise<StoredFile[]>;
  clear: () => Promise<void>;
  /** Asks a browser not to evict the files, which it may refuse. Phones never evict them. */
  protect?: () => void;
}

/** JSON values by name. One that is missing, damaged or of another shape reads as undefined. */
export interface JsonStore {
  read: <T>(name: string, schema: z.ZodType<T>) => Promise<T | undefined>;
  write: (name: string, value: unknown) => Promise<void>;
  remove: (name: string) => Promise<void>;
  names: () => Promise<string[]>;
}

export interface SessionVault {
  read: () => Promise<string | null>;
  write: (text: string) => Promise<void>;
  clear: () => Promise<void>;
  /** Calls back when another tab signs in or out. */
  watch?: (onChange: () => void) => () => void;
}
