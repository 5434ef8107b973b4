import { Failure } from '@/src/services/failure';
import type { Bytes, Folder } from '../types';

export class MemoryFolder implements Folder {
  full = false;

  constructor(readonly files = new Map<string, string | Bytes>()) {}

  readText = async (name: string) => this.files.get(name) as string | undefined;
  readBytes = async (name: string) => this.files.get(name) as Bytes | undefined;
  remove = async (name: string) => void this.files.delete(name);
  list = async () => [...this.files].map(([name, content]) => ({ name, bytes: content.length }));
  clear = async () => this.files.clear();
  write = async (name: string, content: string | Bytes) => {
    if (this.full) throw new Failure('storage_full');
    this.files.set(name, content);
  };
}
