import type { Executor } from '../db/database';
import {
  findOrCreateProfile,
  updateProfile,
  type NewProfile,
  type ProfileRow,
} from '../repositories/profiles.repository';
import { deleteSessionsOf } from '../repositories/sessions.repository';

/**
 * The account of someone who has just proved that the address is theirs. Whoever opened it without
 * such proof may be an earlier owner of the address, so their Google link and sessions end.
 */
export async function accountOfProvenAddress(tx: Executor, fresh: NewProfile): Promise<ProfileRow> {
  const profile = await findOrCreateProfile(tx, fresh);
  if (profile.email_proven) return profile;
  await deleteSessionsOf(tx, profile.id);
  return updateProfile(tx, profile.id, { email_proven: true, auth_subject: null });
}
