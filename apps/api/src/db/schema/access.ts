import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { accounts } from './accounts';
import { instant } from './columns';

/** One row for each signed-in phone. */
export const deviceSessions = pgTable(
  'device_sessions',
  {
    id: text().primaryKey(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    createdAt: instant().notNull(),
    /** The refresh token that was used last. It works until one of its successors is used. */
    usedTokenHash: text(),
    successorHashes: text().array().notNull(),
  },
  (table) => [index('device_sessions_account').on(table.accountId)],
);

export const resetCodes = pgTable('reset_codes', {
  accountId: uuid()
    .primaryKey()
    .references(() => accounts.id, { onDelete: 'cascade' }),
  codeHash: text().notNull(),
  expiresAt: instant().notNull(),
  tries: integer().notNull(),
});

export const throttles = pgTable(
  'throttles',
  {
    /** A keyed hash, so that the table holds no email or address. */
    key: text().primaryKey(),
    tries: integer().notNull(),
    endsAt: instant().notNull(),
  },
  (table) => [index('throttles_ends_at').on(table.endsAt)],
);
