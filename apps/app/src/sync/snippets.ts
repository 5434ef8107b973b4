import { MAX_SNIPPETS, type Snippet } from '@datacairn/core/sync';
import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { useWorkStore } from '@/src/stores/work.store';
import { snippetDeleted, snippetSaved } from './edits';
import { record } from './record';

export type SnippetDraft = Pick<Snippet, 'name' | 'language' | 'dataset_id' | 'code'> & {
  /** Replaces this snippet; without it, a new one is made. */
  id?: string;
};

/** The last saved comes first. */
export function useSnippets(): Snippet[] {
  const snippets = useWorkStore((state) => state.snippets);
  return useMemo(
    () =>
      Object.values(snippets)
        .filter((snippet) => !snippet.deleted)
        .sort((a, b) => Date.parse(b.updated_at) - Date.parse(a.updated_at)),
    [snippets],
  );
}

export function useHasRoomForSnippet(): boolean {
  return useWorkStore((state) => Object.keys(state.snippets).length < MAX_SNIPPETS);
}

export function saveSnippet({ id = randomUUID(), ...fields }: SnippetDraft): void {
  record(snippetSaved({ ...fields, id, deleted: false }));
}

export function deleteSnippet(id: string): void {
  record(snippetDeleted(id));
}
