import { and, eq, ne, sql, type SQL } from 'drizzle-orm';
import type { AccountRepository, StoredAccount } from '../../repositories';
import { inTransaction, type Database } from '../database';
import { accounts, deletedAccounts, deviceSessions, resetCodes } from '../schema';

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
    async add(account) {
      const { rowCount } = await database.insert(accounts).values(account).onConflictDoNothing();
      return rowCount === 1;
    },

    findById: (id) => findWhere(eq(accounts.id, id)),

    findByEmail: (email) => findWhere(eq(accounts.email, email)),

    async setDisclaimerAccepted(id, disclaimerAcceptedAt) {
      await database.update(accounts).set({ disclaimerAcceptedAt }).where(eq(accounts.id, id));
    },

    setPassword: (id, passwordHash, keptSessionId) =>
      inTransaction(database, async (transaction) => {
        const notKept = keptSessionId ? ne(deviceSessions.id, keptSessionId) : undefined;
        // Unlike the update's own lock, this one makes a new session wait for the commit.
        await transaction.select().from(accounts).where(eq(accounts.id, id)).for('update');
        await transaction.update(accounts).set({ passwordHash }).where(eq(accounts.id, id));
        await transaction.delete(resetCodes).where(eq(resetCodes.accountId, id));
        await transaction
          .delete(deviceSessions)
          .where(and(eq(deviceSessions.accountId, id), notKept));
      }),

    async reportPull(id, report) {
      const pulledCounter = sql`greatest(${accounts.pulledCounter}, ${report.pulledCounter})`;
      await database
        .update(accounts)
        .set({ ...report, pulledCounter })
        .where(eq(accounts.id, id));
    },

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
