import type { BillingPlan } from '@smidgen/core';
import { bigint, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';

export const accounts = pgTable('accounts', {
  id: uuid().primaryKey(),
  email: text().notNull().unique(),
  passwordHash: text().notNull(),
  createdAt: instant().notNull(),
  disclaimerAcceptedAt: instant(),
  /** Rises with each record written. Writers queue on this row, so counters commit in order. */
  syncCounter: bigint({ mode: 'number' }).notNull().default(0),
  /** Part of every cursor. A new one voids them all, as a restore from backup must. */
  syncEpoch: uuid().notNull().defaultRandom(),
});

/** What the account's latest pull said. It is a row of its own, so that no pull waits for a push. */
export const pullReports = pgTable('pull_reports', {
  accountId: uuid()
    .primaryKey()
    .references(() => accounts.id, { onDelete: 'cascade' }),
  cursor: text(),
  lastSyncAt: instant(),
  timeZone: text().notNull().default('UTC'),
});

/** Lets the other phones of a deleted account learn that it is gone. */
export const deletedAccounts = pgTable('deleted_accounts', {
  id: uuid().primaryKey(),
  deletedAt: instant().notNull(),
});

/** The state is not stored, since it changes with time alone. */
export const subscriptions = pgTable('subscriptions', {
  accountId: uuid()
    .primaryKey()
    .references(() => accounts.id, { onDelete: 'cascade' }),
  plan: text().$type<BillingPlan>().notNull(),
  periodEndsAt: instant().notNull(),
  unlockedSince: instant().notNull(),
  lastPaidAt: instant(),
  cancelledAt: instant(),
});
