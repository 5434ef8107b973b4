import { create } from 'zustand';
import { Failure } from '@/src/services/failure';

/** For each place where the app stores things, whether the last write there failed. */
const useSpaceStore = create<Record<string, boolean>>(() => ({}));

/** Neither phones nor browsers name the cause alike, so any failed write counts as no space. */
export async function trackWrite(place: string, write: () => Promise<void>): Promise<void> {
  const failed = await write().then(
    () => false,
    () => true,
  );
  useSpaceStore.setState({ [place]: failed });
  if (failed) throw new Failure('storage_full');
}

export function noteSpaceFreed(): void {
  useSpaceStore.setState({}, true);
}

export function useStorageFull(): boolean {
  return useSpaceStore((places) => Object.values(places).includes(true));
}
