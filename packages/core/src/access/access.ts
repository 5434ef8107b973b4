import { millisecondsInDay } from 'date-fns/constants';
import type { Entitlement } from '../api';

/** A renewal's payment or webhook may be late; access outlasts the paid period by this much. */
const GRACE_DAYS = 3;

/** What a learner who has never subscribed holds. */
export const NO_ENTITLEMENT: Entitlement = {
  plan: 'none',
  status: 'expired',
  current_period_end: null,
  cancel_at_period_end: false,
};

function isRunning({ status }: Entitlement): boolean {
  return status === 'active' || status === 'past_due';
}

export function hasPro(entitlement: Entitlement, now: Date): boolean {
  if (!isRunning(entitlement) || entitlement.current_period_end === null) return false;
  const paidUntil = Date.parse(entitlement.current_period_end);
  return now.getTime() < paidUntil + GRACE_DAYS * millisecondsInDay;
}

/** Whether a course, or a dataset, opens for the holder of this entitlement. */
export function canOpen(
  content: { is_free: boolean },
  entitlement: Entitlement,
  now: Date,
): boolean {
  return content.is_free || hasPro(entitlement, now);
}

/** Whether the learner will be charged again unless they cancel. */
export function wouldRenew(entitlement: Entitlement): boolean {
  return isRunning(entitlement) && !entitlement.cancel_at_period_end;
}

/** Whether the vendor is still trying to collect a renewal, even if access has ended. */
export function isOverdue(entitlement: Entitlement): boolean {
  return entitlement.status === 'past_due' && wouldRenew(entitlement);
}
