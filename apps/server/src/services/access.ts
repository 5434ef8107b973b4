import { canOpen } from '@datacairn/core/access';
import { ApiError } from '../api-error';
import type { Executor } from '../db/database';
import { entitlementOf } from '../repositories/entitlements.repository';

export async function requireAccess(
  db: Executor,
  userId: string,
  content: { is_free: boolean },
  now: Date,
): Promise<void> {
  if (!canOpen(content, await entitlementOf(db, userId), now)) throw new ApiError('pro_required');
}
