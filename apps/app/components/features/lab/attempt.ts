import type { Verdict } from '@datacairn/core/check';
import type { Help } from '@datacairn/core/sync';
import { z } from 'zod';

/** How far a learner has struggled with one lab. */
export const attemptSchema = z.object({
  hintsOpen: z.int(),
  failedChecks: z.int(),
  solutionOpen: z.boolean(),
});
export type Attempt = z.infer<typeof attemptSchema>;

export const FRESH_ATTEMPT: Attempt = { hintsOpen: 0, failedChecks: 0, solutionOpen: false };

const FAILED_CHECKS_FOR_SOLUTION = 3;

export type NextHelp =
  { kind: 'hint' | 'solution' | 'none' } | { kind: 'more-checks'; count: number };

/** Hints come one at a time. After them and three failed Checks comes the solution. */
export function nextHelp(attempt: Attempt, hintCount: number): NextHelp {
  if (attempt.hintsOpen < hintCount) return { kind: 'hint' };
  if (attempt.solutionOpen) return { kind: 'none' };
  const count = FAILED_CHECKS_FOR_SOLUTION - attempt.failedChecks;
  return count > 0 ? { kind: 'more-checks', count } : { kind: 'solution' };
}

export function helpUsed({ hintsOpen, solutionOpen }: Attempt): Help {
  if (solutionOpen) return 'solution';
  return hintsOpen > 0 ? 'hint' : 'none';
}

export function isFailedCheck({ kind }: Verdict): boolean {
  return kind !== 'correct' && kind !== 'stopped' && kind !== 'crashed';
}
