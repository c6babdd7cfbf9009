import { bigint, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instantColumn } from '../../db/columns.js';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  /** Lower case. */
  email: text().notNull().unique(),
  passwordHash: text(),
  createdAt: instantColumn().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** The membership that the session acts as. */
    memberId: uuid(),
    /** Set when the session came from a one-time code, which allows a password reset for a short time. */
    codeVerifiedAt: instantColumn(),
    expiresAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
);

export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  failureCount: integer().notNull(),
  expiresAt: instantColumn().notNull(),
});

/** The layout that rate-limiter-flexible's PostgreSQL store expects. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
