import { ENTITLEMENT_STATUSES, PLANS } from '@datacairn/core/api';
import { boolean, pgEnum, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { profiles } from './accounts';
import { withTimezone } from './columns';

export const plan = pgEnum('plan', PLANS);
export const entitlementStatus = pgEnum('entitlement_status', ENTITLEMENT_STATUSES);

export const entitlements = pgTable('entitlements', {
  user_id: uuid()
    .primaryKey()
    .references(() => profiles.id),
  plan: plan().notNull(),
  status: entitlementStatus().notNull(),
  current_period_end: timestamp(withTimezone),
  cancel_at_period_end: boolean().notNull(),
  customer_ref: text(),
  /** The time of the last event applied. */
  occurred_at: timestamp(withTimezone).notNull(),
});

export const seenWebhooks = pgTable('seen_webhooks', {
  id: text().primaryKey(),
  expires_at: timestamp(withTimezone).notNull(),
});
