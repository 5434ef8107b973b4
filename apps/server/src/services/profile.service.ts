import { wouldRenew } from '@datacairn/core/access';
import type { Profile, ProfileUpdate } from '@datacairn/core/api';
import { ApiError } from '../api-error';
import type { Clock } from '../clock';
import type { Database } from '../db/database';
import { nameUnnamedCertificates } from '../repositories/certificates.repository';
import { entitlementOf } from '../repositories/entitlements.repository';
import {
  eraseProfile,
  findProfile,
  updateProfile,
  type ProfileRow,
} from '../repositories/profiles.repository';
import { closeOverdueAttempts } from './exam-scoring';
import { withLearnerLock } from './learner-lock';

/** Refuses an account that another device has deleted since this request began. */
export function toProfile(row: ProfileRow | undefined): Profile {
  if (!row?.email) throw new ApiError('unauthorised');
  const { id, email, display_name, goal, locale } = row;
  return { id, email, display_name, goal, locale, created_at: row.created_at.toISOString() };
}

export class ProfileService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  async get(userId: string): Promise<Profile> {
    return toProfile(await findProfile(this.db, userId));
  }

  async update(userId: string, changes: ProfileUpdate): Promise<Profile> {
    // An exam that ran out before this rename was passed under the old name.
    await closeOverdueAttempts(this.db, userId, this.clock());
    return withLearnerLock(this.db, userId, async (tx) => {
      if (changes.display_name) await nameUnnamedCertificates(tx, userId, changes.display_name);
      return toProfile(await updateProfile(tx, userId, changes));
    });
  }

  delete(userId: string): Promise<void> {
    return withLearnerLock(this.db, userId, async (tx) => {
      if (wouldRenew(await entitlementOf(tx, userId))) throw new ApiError('subscription_renews');
      await eraseProfile(tx, userId, this.clock());
    });
  }
}
