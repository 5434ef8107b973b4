import { z } from 'zod';
import { idSchema, timeSchema } from '../progress';

export const PAID_PLANS = ['monthly', 'yearly'] as const;
export const PLANS = ['none', ...PAID_PLANS] as const;
export const ENTITLEMENT_STATUSES = ['active', 'past_due', 'canceled', 'expired'] as const;

/** GET /entitlement */
export const entitlementSchema = z.object({
  plan: z.enum(PLANS),
  status: z.enum(ENTITLEMENT_STATUSES),
  current_period_end: timeSchema.nullable(),
  cancel_at_period_end: z.boolean(),
});

/** GET /billing/plans, empty while billing is not set up. A price is in whole units: 19.9. */
export const plansSchema = z.object({
  plans: z.array(z.object({ plan: z.enum(PAID_PLANS), price: z.number(), currency: z.string() })),
});

/**
 * Where the hosted page sends the learner back to: an address of the web app or a datacairn://
 * link. A checkout adds `checkout=` and one of CHECKOUT_OUTCOMES to its query.
 */
const return_url = z.url().max(2000).optional();

export const CHECKOUT_OUTCOMES = ['paid', 'declined', 'abandoned'] as const;

/** POST /billing/checkout → HostedPage */
export const checkoutRequestSchema = z.object({ plan: z.enum(PAID_PLANS), return_url });

/** POST /billing/portal → HostedPage */
export const portalRequestSchema = z.object({ return_url });

export const hostedPageSchema = z.object({ url: z.string() });

const eventTime = timeSchema.regex(/^2/, 'must be in this millennium');

/** POST /billing/webhook → 204, signed as the Standard Webhooks specification says. */
export const billingEventSchema = entitlementSchema.extend({
  user_id: idSchema,
  current_period_end: eventTime.nullable(),
  cancel_at_period_end: z.boolean().default(false),
  customer_ref: z
    .string()
    .regex(/^[ -~]{1,255}$/)
    .nullish(),
  occurred_at: eventTime,
});

export type PaidPlan = (typeof PAID_PLANS)[number];
export type CheckoutOutcome = (typeof CHECKOUT_OUTCOMES)[number];
export type Entitlement = z.infer<typeof entitlementSchema>;
export type Plans = z.infer<typeof plansSchema>;
export type CheckoutRequest = z.infer<typeof checkoutRequestSchema>;
export type PortalRequest = z.infer<typeof portalRequestSchema>;
export type HostedPage = z.infer<typeof hostedPageSchema>;
export type BillingEvent = z.infer<typeof billingEventSchema>;
