/** Options of every `timestamp` column. */
export const withTimezone = { withTimezone: true, mode: 'date' } as const;
