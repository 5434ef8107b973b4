import { z } from 'zod';
import {
  clampTime,
  codeSchema,
  idSchema,
  overwrites,
  storableTextSchema,
  timeSchema,
  type Write,
} from '../progress';

export const MAX_SNIPPET_NAME_LENGTH = 80;
/** For each learner, counting the markers of deleted ones. */
export const MAX_SNIPPETS = 5000;

export const snippetSchema = z.object({
  id: idSchema,
  name: storableTextSchema.trim().max(MAX_SNIPPET_NAME_LENGTH),
  language: z.enum(['sql', 'python']),
  dataset_id: idSchema,
  code: codeSchema,
  /** A deleted snippet stays, emptied, so that other devices learn of it. */
  deleted: z.boolean(),
  updated_at: timeSchema,
});
export type Snippet = z.infer<typeof snippetSchema>;

function asWrite({ updated_at, deleted, name, language, dataset_id, code }: Snippet): Write {
  return { at: updated_at, text: JSON.stringify([deleted, name, language, dataset_id, code]) };
}

/** The last write wins. */
export function mergeSnippet(a: Snippet | undefined, b: Snippet): Snippet {
  return !a || overwrites(asWrite(b), asWrite(a)) ? b : a;
}

/** Merges a device's snippet into the stored one, with its time clamped. */
export function applySnippet(stored: Snippet | undefined, sent: Snippet, now: number): Snippet {
  const updated_at = clampTime(sent.updated_at, now, stored?.updated_at);
  return mergeSnippet(stored, { ...sent, updated_at });
}
