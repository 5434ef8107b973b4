import { ApiError } from '../api-error';
import { inTransaction, type Database, type Executor } from '../db/database';
import { lockProfile, type ProfileRow } from '../repositories/profiles.repository';

/** A transaction that one learner's requests enter one at a time, whichever copy serves them. */
export function withLearnerLock<Result>(
  db: Database,
  userId: string,
  work: (tx: Executor, profile: ProfileRow) => Promise<Result>,
): Promise<Result> {
  return inTransaction(db, async (tx) => {
    const profile = await lockProfile(tx, userId);
    if (!profile) throw new ApiError('unauthorised');
    return work(tx, profile);
  });
}
