import { randomBytes, randomUUID } from 'node:crypto';
import {
  PAID_PLANS,
  type BillingEvent,
  type Entitlement,
  type PaidPlan,
} from '@datacairn/core/api';
import type { Clock } from '@datacairn/server';
import { addMonths, fromUnixTime, getUnixTime, isAfter, subHours } from 'date-fns';
import { Webhook } from 'standardwebhooks';
import { z } from 'zod';

export const vendorCommandSchema = z.object({
  user_id: z.string(),
  action: z.enum(['pay', 'cancel', 'resume', 'fail_renewal', 'lapse']),
  plan: z.enum(PAID_PLANS).optional(),
  /** Keeps the webhook back until `deliverHeld`. */
  hold: z.boolean().optional(),
});

export type VendorCommand = z.infer<typeof vendorCommandSchema>;

interface VendorOptions {
  webhookUrl: string;
  clock: Clock;
  /** Stands in for the vendor's own records of the time before this process. */
  lastKnown: (userId: string) => Promise<Entitlement>;
}

const PLAN_MONTHS: Record<PaidPlan, number> = { monthly: 1, yearly: 12 };

function changeFor({ action, plan = 'yearly' }: VendorCommand, now: Date): Partial<Entitlement> {
  switch (action) {
    case 'pay': {
      const current_period_end = addMonths(now, PLAN_MONTHS[plan]).toISOString();
      return { plan, status: 'active', current_period_end, cancel_at_period_end: false };
    }
    case 'cancel':
      return { cancel_at_period_end: true };
    case 'resume':
      return { cancel_at_period_end: false };
    case 'fail_renewal':
      return { status: 'past_due', current_period_end: now.toISOString() };
    case 'lapse':
      return { status: 'expired', current_period_end: now.toISOString() };
  }
}

/** A billing vendor in test mode. It takes no money and posts real, signed webhooks. */
export class TestVendor {
  readonly secret = `whsec_${randomBytes(24).toString('base64')}`;
  private readonly subscriptions = new Map<string, Entitlement>();
  private readonly held = new Set<BillingEvent>();

  constructor(private readonly options: VendorOptions) {}

  get heldCount(): number {
    return this.held.size;
  }

  async subscription(userId: string): Promise<Entitlement> {
    return this.subscriptions.get(userId) ?? this.options.lastKnown(userId);
  }

  async act(command: VendorCommand): Promise<void> {
    const { user_id, hold } = command;
    const now = this.options.clock();
    const subscription = { ...(await this.subscription(user_id)), ...changeFor(command, now) };
    this.subscriptions.set(user_id, subscription);

    const event = {
      ...subscription,
      user_id,
      customer_ref: `test_${user_id}`,
      occurred_at: now.toISOString(),
    };
    if (hold) this.held.add(event);
    else await this.deliver(event);
  }

  /** One learner's, or everyone's. */
  async deliverHeld(userId?: string): Promise<void> {
    for (const event of this.held) {
      if (userId && event.user_id !== userId) continue;
      await this.deliver(event);
      this.held.delete(event);
    }
  }

  /** Whether our server made this link to a hosted page, within the last hour. */
  accepts(link: URL): boolean {
    const query = new URLSearchParams(link.search);
    query.delete('signature');
    const signedAt = fromUnixTime(Number(query.get('timestamp')));
    if (!isAfter(signedAt, subHours(this.options.clock(), 1))) return false;
    const signature = new Webhook(this.secret).sign(
      query.get('user_id') ?? '',
      signedAt,
      query.toString(),
    );
    return signature === link.searchParams.get('signature');
  }

  private async deliver(event: BillingEvent): Promise<void> {
    // A signature's age is checked against the real time, whatever clock was handed in.
    const [id, sentAt, body] = [randomUUID(), new Date(), JSON.stringify(event)];
    const response = await fetch(this.options.webhookUrl, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        'webhook-id': id,
        'webhook-timestamp': String(getUnixTime(sentAt)),
        'webhook-signature': new Webhook(this.secret).sign(id, sentAt, body),
      },
      body,
    });
    if (!response.ok) throw new Error(`The webhook was refused: ${await response.text()}`);
  }
}
