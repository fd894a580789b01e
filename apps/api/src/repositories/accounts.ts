import type { Account, BillingPlan, Instant } from '@smidgen/core';

export interface StoredAccount extends Account {
  passwordHash: string;
}

export interface AccountRepository {
  /** False if the email is taken. */
  add(account: StoredAccount): Promise<boolean>;
  findById(id: string): Promise<StoredAccount | undefined>;
  findByEmail(email: string): Promise<StoredAccount | undefined>;
  setDisclaimerAccepted(id: string, acceptedAt: Instant): Promise<void>;
  /**
   * In the same step, ends any reset code and every session but the one to keep.
   * False, with nothing changed, if that one has ended.
   */
  setPassword(id: string, passwordHash: string, keptSessionId?: string): Promise<boolean>;
  /** Deletes all that belongs to the account, and leaves a mark for `wasDeleted`. */
  delete(id: string, deletedAt: Instant): Promise<void>;
  wasDeleted(id: string): Promise<boolean>;
}

export interface StoredSubscription {
  plan: BillingPlan;
  periodEndsAt: Instant;
  unlockedSince: Instant;
  /** Null during the free month. */
  lastPaidAt: Instant | null;
  cancelledAt: Instant | null;
}

export interface SubscriptionRepository {
  find(accountId: string): Promise<StoredSubscription | undefined>;
  /** Reads, decides and writes with no other change in between. */
  change<Changed extends StoredSubscription | undefined>(
    accountId: string,
    decide: (stored: StoredSubscription | undefined) => Changed,
  ): Promise<Changed>;
}
