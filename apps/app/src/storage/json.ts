import type { z } from 'zod';

/** Undefined for text that is missing, damaged or of another shape. */
export function parseJson<T>(text: string | null | undefined, schema: z.ZodType<T>): T | undefined {
  if (!text) return undefined;
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
