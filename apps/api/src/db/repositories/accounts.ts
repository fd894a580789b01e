import type { Account, Instant } from '@smidgen/core';
import { and, eq, not, type SQL } from 'drizzle-orm';
import { inTransaction, type Database, type Queryable } from '../database';
import { isUniqueViolation } from '../errors';
import { accounts, deletedAccounts, deviceSessions, emailCodes, resetCodes } from '../schema';
import { markCodeUsed, type CodeUse } from './reset-codes';

export interface StoredAccount extends Account {
  passwordHash: string;
}

type PasswordReset = Pick<StoredAccount, 'passwordHash' | 'emailConfirmedAt'>;

export interface AccountRepository {
  /** False if the email is taken. */
  add(account: StoredAccount): Promise<boolean>;
  findById(id: string): Promise<StoredAccount | undefined>;
  findByEmail(email: string): Promise<StoredAccount | undefined>;
  setDisclaimerAccepted(id: string, acceptedAt: Instant): Promise<void>;
  /** Makes it the account's address, and ends every code that was mailed. False if it is taken. */
  confirmEmail(id: string, email: string, confirmedAt: Instant): Promise<boolean>;
  /**
   * In the same step, ends any reset code and every session but the one to keep.
   * False, with nothing changed, if that one has ended.
   */
  changePassword(id: string, passwordHash: string, keptSessionId: string): Promise<boolean>;
  /**
   * In the same step, uses up the code and ends every session.
   * False, with nothing changed, if the code is no longer stored.
   */
  resetPassword(id: string, reset: PasswordReset, use: CodeUse): Promise<boolean>;
  /** Deletes all that belongs to the account, and leaves a tombstone for `wasDeleted`. */
  delete(id: string, deletedAt: Instant): Promise<void>;
  wasDeleted(id: string): Promise<boolean>;
}

/** Unlike an update's own lock, this one makes a new session wait for the commit. */
async function lockOutNewSessions(transaction: Queryable, id: string): Promise<void> {
  await transaction.select().from(accounts).where(eq(accounts.id, id)).for('update');
}

export function createAccountRepository(database: Database): AccountRepository {
  async function findWhere(condition: SQL): Promise<StoredAccount | undefined> {
    const { id, email, emailConfirmedAt, passwordHash, createdAt, disclaimerAcceptedAt } = accounts;
    const [account] = await database
      .select({ id, email, emailConfirmedAt, passwordHash, createdAt, disclaimerAcceptedAt })
      .from(accounts)
      .where(condition);
    return account;
  }

  return {
    async add(account) {
      const { rowCount } = await database.insert(accounts).values(account).onConflictDoNothing();
      return rowCount === 1;
    },

    findById: (id) => findWhere(eq(accounts.id, id)),

    findByEmail: (email) => findWhere(eq(accounts.email, email)),

    async setDisclaimerAccepted(id, disclaimerAcceptedAt) {
      await database.update(accounts).set({ disclaimerAcceptedAt }).where(eq(accounts.id, id));
    },

    confirmEmail: (id, email, emailConfirmedAt) =>
      inTransaction(database, async (transaction) => {
        await transaction
          .update(accounts)
          .set({ email, emailConfirmedAt })
          .where(eq(accounts.id, id));
        await transaction.delete(emailCodes).where(eq(emailCodes.accountId, id));
        await transaction.delete(resetCodes).where(eq(resetCodes.accountId, id));
        return true;
      }).catch((error: unknown) => {
        if (isUniqueViolation(error)) return false;
        throw error;
      }),

    changePassword: (id, passwordHash, keptSessionId) =>
      inTransaction(database, async (transaction) => {
        await lockOutNewSessions(transaction, id);
        const isKept = eq(deviceSessions.id, keptSessionId);
        if ((await transaction.$count(deviceSessions, isKept)) === 0) return false;

        await transaction.update(accounts).set({ passwordHash }).where(eq(accounts.id, id));
        await transaction.delete(resetCodes).where(eq(resetCodes.accountId, id));
        await transaction
          .delete(deviceSessions)
          .where(and(eq(deviceSessions.accountId, id), not(isKept)));
        return true;
      }),

    resetPassword: (id, reset, use) =>
      inTransaction(database, async (transaction) => {
        await lockOutNewSessions(transaction, id);
        if (!(await markCodeUsed(transaction, resetCodes, id, use))) return false;

        await transaction.update(accounts).set(reset).where(eq(accounts.id, id));
        await transaction.delete(deviceSessions).where(eq(deviceSessions.accountId, id));
        return true;
      }),

    delete: (id, deletedAt) =>
      inTransaction(database, async (transaction) => {
        await transaction.delete(accounts).where(eq(accounts.id, id));
        await transaction.insert(deletedAccounts).values({ id, deletedAt }).onConflictDoNothing();
      }),

    async wasDeleted(id) {
      return (await database.$count(deletedAccounts, eq(deletedAccounts.id, id))) > 0;
    },
  };
}
