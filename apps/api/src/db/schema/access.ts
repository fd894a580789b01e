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
    /** Who uses the phone. Empty until they say. */
    name: text().notNull().default(''),
    createdAt: instant().notNull(),
    lastUsedAt: instant().notNull(),
    /** These three are what this phone's latest pull said. */
    cursor: text(),
    lastSyncAt: instant(),
    timeZone: text(),
    /** The refresh token that was used last. It works until one of its successors is used. */
    usedTokenHash: text(),
    successorHashes: text().array().notNull(),
  },
  (table) => [index('device_sessions_account').on(table.accountId)],
);

/** An account has at most one code of each kind. */
const codeColumns = {
  accountId: uuid()
    .primaryKey()
    .references(() => accounts.id, { onDelete: 'cascade' }),
  codeHash: text().notNull(),
  expiresAt: instant().notNull(),
  tries: integer().notNull(),
};

export const resetCodes = pgTable('reset_codes', codeColumns);

/** A code that confirms `email`, which is the account's address or the one to change it to. */
export const emailCodes = pgTable('email_codes', { ...codeColumns, email: text().notNull() });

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
