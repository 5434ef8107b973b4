import { hash, randomBytes } from 'node:crypto';
import type { Session } from '@datacairn/core/api';
import { millisecondsInDay } from 'date-fns/constants';
import { ApiError } from '../api-error';
import type { Clock } from '../clock';
import { inTransaction, type Database, type Executor } from '../db/database';
import type { ProfileRow } from '../repositories/profiles.repository';
import {
  deleteSession,
  extendSession,
  findSession,
  insertSession,
} from '../repositories/sessions.repository';
import { toProfile } from './profile.service';

/** A session ends after this many days without use. */
export const SESSION_IDLE_DAYS = 90;

export interface Learner {
  id: string;
  /** Of their progress, when this request began. */
  revision: number;
  tokenHash: string;
}

/** A token is too long to guess, so it needs no key, and sessions outlive a new APP_SECRET. */
function hashToken(token: string): string {
  return hash('sha256', token);
}

export class SessionService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  /** In one transaction with `lockAccount`, so no session outlives the link that it came through. */
  open(lockAccount: (tx: Executor) => Promise<ProfileRow>): Promise<Session> {
    return inTransaction(this.db, async (tx) => {
      const profile = await lockAccount(tx);
      const token = randomBytes(32).toString('base64url');
      await insertSession(tx, {
        token_hash: hashToken(token),
        user_id: profile.id,
        expires_at: this.newExpiry(),
      });
      return { token, profile: toProfile(profile) };
    });
  }

  async authenticate(token: string): Promise<Learner> {
    const tokenHash = hashToken(token);
    const session = await findSession(this.db, tokenHash);
    if (!session || session.expires_at <= this.clock()) throw new ApiError('unauthorised');

    const expiry = this.newExpiry();
    if (expiry.getTime() - session.expires_at.getTime() > millisecondsInDay) {
      await extendSession(this.db, tokenHash, expiry);
    }
    return { id: session.user_id, revision: session.revision, tokenHash };
  }

  close({ tokenHash }: Learner): Promise<void> {
    return deleteSession(this.db, tokenHash);
  }

  private newExpiry(): Date {
    return new Date(this.clock().getTime() + SESSION_IDLE_DAYS * millisecondsInDay);
  }
}
