import { GOALS } from '@datacairn/core/api';
import { LOCALES } from '@datacairn/core/locale';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { withTimezone } from './columns';

export const locale = pgEnum('locale', LOCALES);
export const goal = pgEnum('goal', GOALS);

export const profiles = pgTable(
  'profiles',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().unique(),
    /** False while only Google, which does not own the address, has vouched for it. */
    email_proven: boolean().notNull().default(true),
    /** Google's id for the person. */
    auth_subject: text().unique(),
    display_name: text(),
    locale: locale().notNull(),
    goal: goal(),
    /** Counts the writes to this learner's progress, activity and snippets. */
    revision: bigint({ mode: 'number' }).notNull().default(0),
    created_at: timestamp(withTimezone).notNull(),
    deleted_at: timestamp(withTimezone),
  },
  (t) => [
    check('profiles_name_length', sql`char_length(${t.display_name}) between 1 and 60`),
    check(
      'profiles_anonymous_once_deleted',
      sql`case when ${t.deleted_at} is null then ${t.email} is not null else num_nonnulls(${t.email}, ${t.auth_subject}, ${t.display_name}) = 0 end`,
    ),
  ],
);

export const sessions = pgTable(
  'sessions',
  {
    token_hash: text().primaryKey(),
    user_id: uuid()
      .notNull()
      .references(() => profiles.id),
    expires_at: timestamp(withTimezone).notNull(),
  },
  (t) => [index().on(t.user_id), index().on(t.expires_at)],
);

/** The latest code sent to each address. */
export const signInCodes = pgTable('sign_in_codes', {
  email_hash: text().primaryKey(),
  code_hash: text().notNull(),
  locale: locale().notNull(),
  tries_left: integer().notNull(),
  expires_at: timestamp(withTimezone).notNull(),
});

export const usedNonces = pgTable('used_nonces', {
  nonce_hash: text().primaryKey(),
  expires_at: timestamp(withTimezone).notNull(),
});
