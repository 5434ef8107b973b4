import { labLanguageSchema } from '@datacairn/core/check';
import { chartSpecSchema } from '@datacairn/core/content';
import { z } from 'zod';

const MAX_HISTORY = 25;

const sheetSchema = z.object({
  code: z.string(),
  /** The snippet or example that the code began as. */
  name: z.string().optional(),
  chart: chartSpecSchema.optional(),
});

/** What lies open in the Playground: one sheet a language, so that switching loses nothing. */
export const deskSchema = z.object({
  language: labLanguageSchema,
  datasetId: z.string().optional(),
  sheets: z.record(labLanguageSchema, sheetSchema),
});
export type Desk = z.infer<typeof deskSchema>;

export const EMPTY_DESK: Desk = {
  language: 'sql',
  sheets: { sql: { code: '' }, python: { code: '' } },
};

const workSchema = sheetSchema.extend(deskSchema.omit({ sheets: true }).shape);
/** Code with all that it needs to run. */
export type Work = z.infer<typeof workSchema>;

export const historySchema = z.array(workSchema.extend({ at: z.number() }));
export type History = z.infer<typeof historySchema>;

export function workOn({ sheets, datasetId }: Desk, language: Work['language']): Work {
  return { ...sheets[language], language, datasetId };
}

export function withWork(desk: Desk, { language, datasetId, code, name, chart }: Work): Desk {
  return { language, datasetId, sheets: { ...desk.sheets, [language]: { code, name, chart } } };
}

/** Newest first, and the same code only once. */
export function remember(history: History, work: Work, at: number): History {
  if (work.code.trim() === '') return history;
  const others = history.filter(
    ({ code, language }) => code !== work.code || language !== work.language,
  );
  return [{ ...work, at }, ...others].slice(0, MAX_HISTORY);
}
