import type { BillingPlan, Instant } from '@smidgen/core';
import { bigint, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';

export const accounts = pgTable('accounts', {
  id: uuid().primaryKey(),
  email: text().notNull().unique(),
  emailConfirmedAt: instant(),
  passwordHash: text().notNull(),
  createdAt: instant().notNull(),
  disclaimerAcceptedAt: instant(),
  /** Rises with each record written. Writers queue on this row, so counters commit in order. */
  syncCounter: bigint({ mode: 'number' }).notNull().default(0),
  /** Part of every cursor. A new one voids them all, as a restore from backup must. */
  syncEpoch: uuid().notNull().defaultRandom(),
  /** Rises each time a writer locks the account. It tells when a row of `patient_rows` is stale. */
  version: bigint({ mode: 'number' }).notNull().default(0),
});

/** Lets the other phones of a deleted account learn that it is gone. */
export const deletedAccounts = pgTable('deleted_accounts', {
  id: uuid().primaryKey(),
  deletedAt: instant().notNull(),
});

export interface Payment {
  plan: BillingPlan;
  recordedAt: Instant;
  /** What it replaced, so that it can be undone. Null if there was no subscription. */
  before: {
    plan: BillingPlan;
    periodEndsAt: Instant;
    lastPaidAt: Instant | null;
    cancelledAt: Instant | null;
  } | null;
}

/** The state is not stored, since it changes with time alone. */
export const subscriptions = pgTable('subscriptions', {
  accountId: uuid()
    .primaryKey()
    .references(() => accounts.id, { onDelete: 'cascade' }),
  plan: text().$type<BillingPlan>().notNull(),
  periodEndsAt: instant().notNull(),
  unlockedSince: instant().notNull(),
  /** When the lock that ended at `unlockedSince` began. */
  lockedSince: instant(),
  /** Oldest first. */
  payments: jsonb().$type<Payment[]>().notNull().default([]),
  lastPaidAt: instant(),
  cancelledAt: instant(),
});
