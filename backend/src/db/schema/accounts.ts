import { bigint, boolean, index, integer, pgTable, primaryKey, text, uuid, varchar } from 'drizzle-orm/pg-core';

import { instant } from '../column-types';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  passwordHash: text(),
  isEmailConfirmed: boolean().notNull().default(false),
  isPro: boolean().notNull().default(false),
  proExpiresAt: instant(),
  /** The upper bound of `syncVersion` among this user's committed records. */
  syncVersion: bigint({ mode: 'number' }).notNull().default(0),
  createdAt: instant().notNull(),
});

/** Every value that `users.syncVersion` has had. A restore from backup loses the newest ones. */
export const syncCheckpoints = pgTable(
  'sync_checkpoints',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    syncVersion: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.syncVersion] })],
);

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    method: text({ enum: ['password', 'code'] }).notNull(),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index('sessions_user_index').on(table.userId)],
);

export const emailCodes = pgTable('email_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: instant().notNull(),
});

/** The columns and their order are those that rate-limiter-flexible expects. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
