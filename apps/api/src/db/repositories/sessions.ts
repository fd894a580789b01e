import { and, eq, sql } from 'drizzle-orm';
import type { SessionRepository } from '../../repositories';
import { inTransaction, type Database } from '../database';
import { accounts, deviceSessions } from '../schema';

export function createSessionRepository(database: Database): SessionRepository {
  const { syncEpoch, syncCounter, pulledCounter, lastSyncAt, timeZone } = accounts;
  const findSyncState = database
    .select({ syncEpoch, syncCounter, pulledCounter, lastSyncAt, timeZone })
    .from(deviceSessions)
    .innerJoin(accounts, eq(accounts.id, deviceSessions.accountId))
    .where(
      and(
        eq(deviceSessions.id, sql.placeholder('sessionId')),
        eq(deviceSessions.accountId, sql.placeholder('accountId')),
      ),
    )
    .prepare('find_sync_state');

  return {
    async add({ accountId, sessionId }, hashes, createdAt) {
      await database
        .insert(deviceSessions)
        .values({ id: sessionId, accountId, createdAt, ...hashes });
    },

    async findSyncState({ accountId, sessionId }) {
      const [state] = await findSyncState.execute({ accountId, sessionId });
      return state;
    },

    rotate: ({ accountId, sessionId }, decide) =>
      inTransaction(database, async (transaction) => {
        const session = and(
          eq(deviceSessions.id, sessionId),
          eq(deviceSessions.accountId, accountId),
        );
        const [stored] = await transaction
          .select()
          .from(deviceSessions)
          .where(session)
          .for('update');
        if (!stored) return false;

        const hashes = decide(stored);
        if (hashes) await transaction.update(deviceSessions).set(hashes).where(session);
        else await transaction.delete(deviceSessions).where(session);
        return hashes !== null;
      }),
  };
}
