import { and, eq, not, type SQL } from 'drizzle-orm';
import type { AccountRepository, StoredAccount } from '../../repositories';
import { inTransaction, type Database } from '../database';
import { accounts, deletedAccounts, deviceSessions, pullReports, resetCodes } from '../schema';

export function createAccountRepository(database: Database): AccountRepository {
  async function findWhere(condition: SQL): Promise<StoredAccount | undefined> {
    const { id, email, passwordHash, createdAt, disclaimerAcceptedAt } = accounts;
    const [account] = await database
      .select({ id, email, passwordHash, createdAt, disclaimerAcceptedAt })
      .from(accounts)
      .where(condition);
    return account;
  }

  return {
    add: (account) =>
      inTransaction(database, async (transaction) => {
        const { rowCount } = await transaction
          .insert(accounts)
          .values(account)
          .onConflictDoNothing();
        if (!rowCount) return false;
        await transaction.insert(pullReports).values({ accountId: account.id });
        return true;
      }),

    findById: (id) => findWhere(eq(accounts.id, id)),

    findByEmail: (email) => findWhere(eq(accounts.email, email)),

    async setDisclaimerAccepted(id, disclaimerAcceptedAt) {
      await database.update(accounts).set({ disclaimerAcceptedAt }).where(eq(accounts.id, id));
    },

    setPassword: (id, passwordHash, keptSessionId) =>
      inTransaction(database, async (transaction) => {
        // Unlike the update's own lock, this one makes a new session wait for the commit.
        await transaction.select().from(accounts).where(eq(accounts.id, id)).for('update');
        const isKept = keptSessionId ? eq(deviceSessions.id, keptSessionId) : undefined;
        if (isKept && (await transaction.$count(deviceSessions, isKept)) === 0) return false;

        await transaction.update(accounts).set({ passwordHash }).where(eq(accounts.id, id));
        await transaction.delete(resetCodes).where(eq(resetCodes.accountId, id));
        await transaction
          .delete(deviceSessions)
          .where(and(eq(deviceSessions.accountId, id), isKept && not(isKept)));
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
