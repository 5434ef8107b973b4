import { z } from 'zod';

/** A number that a JSON double would spoil: a DECIMAL with its scale, a big integer, an infinity. */
const exactNumberSchema = z.strictObject({ num: z.string().regex(/^-?(\d+(\.\d+)?|Infinity)$/) });

/** A DATE (`2025-03-30`) or a TIMESTAMP (`2025-03-30 02:30:00`, maybe with a fraction), in no zone. */
const dateSchema = z.strictObject({ date: z.string() });

/**
 * One value of a result, safe to send as JSON. `null` is every kind of missing (NULL, None, NaN,
 * NaT, NA). A type that has no form here (TIME, INTERVAL, a list, a Period) travels as its text.
 */
export const cellSchema = z.union([
  z.null(),
  z.boolean(),
  z.number(),
  z.string(),
  exactNumberSchema,
  dateSchema,
]);
export type Cell = z.infer<typeof cellSchema>;
export type Row = Cell[];

/** Rows hold their cells by position, since two columns may share a name. */
export const resultTableSchema = z.object({
  columns: z.array(z.string()),
  rows: z.array(z.array(cellSchema)),
  /** The last column is a Python scalar or unnamed Series, and takes the expected column's name. */
  unnamed: z.boolean().optional(),
  /** An unnamed pandas index that says what rows are, as `describe()` has. Shown, never compared. */
  labels: z.array(z.string()).optional(),
});
export type ResultTable = z.infer<typeof resultTableSchema>;
