import type { ErrorCode } from '@datacairn/core/api';
import { addMinutes, differenceInSeconds } from 'date-fns';
import { ApiError } from '../api-error';
import type { Clock } from '../clock';
import type { Database } from '../db/database';
import { countHit, uncountHit } from '../repositories/rate-limits.repository';
import type { KeyedHash } from './secrets';

/** The limits for an IP address leave room for a class of 100 behind it, each with bad luck. */
const RATE_LIMITS = {
  codesToAddress: { hits: 5, minutes: 60, refusal: 'too_many_codes' },
  codesFromIp: { hits: 1000, minutes: 60, refusal: 'too_many_requests' },
  signInsFromIp: { hits: 3000, minutes: 60, refusal: 'too_many_requests' },
  lookUpsFromIp: { hits: 60, minutes: 1, refusal: 'too_many_requests' },
  pdfsForLearner: { hits: 60, minutes: 1, refusal: 'too_many_requests' },
} satisfies Record<string, { hits: number; minutes: number; refusal: ErrorCode }>;

export type RateLimit = keyof typeof RATE_LIMITS;

/** Counts in PostgreSQL, so that a limit holds across copies and restarts. */
export class RateLimitService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly hash: KeyedHash,
  ) {}

  async spend(limit: RateLimit, subject: string): Promise<void> {
    const { hits, minutes, refusal } = RATE_LIMITS[limit];
    const now = this.clock();
    const window = await countHit(this.db, this.hash(limit, subject), {
      now,
      end: addMinutes(now, minutes),
    });
    if (window.hits <= hits) return;
    const retryAfterSeconds = differenceInSeconds(window.expires_at, now, {
      roundingMethod: 'ceil',
    });
    throw new ApiError(refusal, { retryAfterSeconds });
  }

  refund(limit: RateLimit, subject: string): Promise<void> {
    return uncountHit(this.db, this.hash(limit, subject));
  }
}
