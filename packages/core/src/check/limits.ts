export const LAB_LIMITS = {
  /** Counted from the start of the learner's code, not from the engine's. */
  timeoutMs: 10_000,
  maxRows: 10_000,
  gridRows: 200,
  maxOutputChars: 64 * 1024,
  /** All the text of one result. More than this would stall the screen that receives it. */
  maxResultChars: 16 * 1024 * 1024,
} as const;

export const DEFAULT_FLOAT_TOL = 1e-6;
