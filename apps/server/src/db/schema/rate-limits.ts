import { integer, pgTable, text, timestamp } from 'drizzle-orm/pg-core';
import { withTimezone } from './columns';

export const rateLimits = pgTable('rate_limits', {
  key_hash: text().primaryKey(),
  hits: integer().notNull(),
  expires_at: timestamp(withTimezone).notNull(),
});
