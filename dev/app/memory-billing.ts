import { NO_ENTITLEMENT } from '@datacairn/core/access';
import type { Entitlement } from '@datacairn/core/api';
import { addMonths } from 'date-fns/addMonths';

import type { BillingService } from '@/src/services/billing.service';
import { Failure } from '@/src/services/failure';

export const SLOW_CHECKOUT_MS = 20_000;

/** Keeps an entitlement in memory. The server knows nothing of it, so it serves no Pro course. */
export function createMemoryBilling({ fail = false, slow = false } = {}): BillingService {
  let entitlement: Entitlement = NO_ENTITLEMENT;
  const read = (): Promise<Entitlement> => Promise.resolve(entitlement);

  return {
    getEntitlement: read,
    restore: read,
    async startCheckout(plan) {
      if (slow) await new Promise((resolve) => setTimeout(resolve, SLOW_CHECKOUT_MS));
      if (fail) throw new Failure('billing_unavailable');
      const end = addMonths(new Date(), plan === 'yearly' ? 12 : 1);
      entitlement = {
        plan,
        status: 'active',
        current_period_end: end.toISOString(),
        cancel_at_period_end: false,
      };
    },
    openManage() {
      entitlement = { ...entitlement, cancel_at_period_end: !entitlement.cancel_at_period_end };
      return Promise.resolve();
    },
  };
}
