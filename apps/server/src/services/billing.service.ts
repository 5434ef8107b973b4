import { hash } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import { hasPro, isOverdue, wouldRenew } from '@datacairn/core/access';
import {
  PAID_PLANS,
  type BillingEvent,
  type CheckoutRequest,
  type Entitlement,
  type HostedPage,
  type Plans,
  type PortalRequest,
} from '@datacairn/core/api';
import { APP_SCHEME } from '@datacairn/core/brand';
import { addDays } from 'date-fns';
import { ApiError } from '../api-error';
import type { Clock } from '../clock';
import { inTransaction, type Database } from '../db/database';
import { signedLink, verifyWebhook } from '../gateways/billing-vendor';
import {
  claimWebhook,
  entitlementOf,
  findSubscription,
  saveEntitlement,
  type Subscription,
} from '../repositories/entitlements.repository';
import { lockProfile } from '../repositories/profiles.repository';
import type { BillingSettings } from '../settings';

/** Far longer than any vendor goes on retrying. */
const WEBHOOK_MEMORY_DAYS = 90;

export class BillingService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly settings: BillingSettings | null,
    /** Where the web app runs. A hosted page returns to the first unless told otherwise. */
    private readonly webOrigins: [string, ...string[]],
  ) {}

  entitlement(userId: string): Promise<Entitlement> {
    return entitlementOf(this.db, userId);
  }

  plans(): Plans {
    if (!this.settings) return { plans: [] };
    const { prices, currency } = this.settings;
    return { plans: PAID_PLANS.map((plan) => ({ plan, price: prices[plan], currency })) };
  }

  async checkout(userId: string, request: CheckoutRequest): Promise<HostedPage> {
    const { checkoutUrl } = this.vendor();
    const subscription = await findSubscription(this.db, userId);
    const wouldPayTwice =
      subscription &&
      (isOverdue(subscription) || (hasPro(subscription, this.clock()) && wouldRenew(subscription)));
    if (wouldPayTwice) throw new ApiError('already_subscribed');
    return this.hostedPage(checkoutUrl, userId, subscription, request);
  }

  async portal(userId: string, request: PortalRequest): Promise<HostedPage> {
    const { portalUrl } = this.vendor();
    const subscription = await findSubscription(this.db, userId);
    if (!subscription) throw new ApiError('no_subscription');
    return this.hostedPage(portalUrl, userId, subscription, request);
  }

  authenticateWebhook(body: Buffer, headers: IncomingHttpHeaders): void {
    verifyWebhook(body, headers, this.vendor().webhookSecret);
  }

  /** An event that is repeated, outdated or for no living account succeeds and changes nothing. */
  applyEvent(webhookId: string, event: BillingEvent): Promise<void> {
    const seen = {
      id: hash('sha256', webhookId),
      expires_at: addDays(this.clock(), WEBHOOK_MEMORY_DAYS),
    };
    return inTransaction(this.db, async (tx) => {
      if (!(await lockProfile(tx, event.user_id)) || !(await claimWebhook(tx, seen))) return;
      await saveEntitlement(tx, {
        ...event,
        current_period_end:
          event.current_period_end === null ? null : new Date(event.current_period_end),
        occurred_at: new Date(event.occurred_at),
      });
    });
  }

  private vendor(): BillingSettings {
    if (!this.settings) throw new ApiError('billing_unavailable');
    return this.settings;
  }

  private hostedPage(
    page: string,
    user_id: string,
    subscription: Subscription | undefined,
    { return_url = this.webOrigins[0], ...choice }: CheckoutRequest | PortalRequest,
  ): HostedPage {
    const { protocol, origin, href } = new URL(return_url);
    if (protocol !== `${APP_SCHEME}:` && !this.webOrigins.includes(origin)) {
      throw new ApiError('invalid_request', { message: 'return_url: must lead back to Datacairn' });
    }
    const customer = subscription?.customer_ref
      ? { customer_ref: subscription.customer_ref }
      : null;
    const fields = { user_id, ...choice, ...customer, return_url: href };
    return {
      url: signedLink(page, fields, { secret: this.vendor().webhookSecret, now: this.clock() }),
    };
  }
}
