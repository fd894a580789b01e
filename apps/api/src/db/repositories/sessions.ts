import { and, eq, sql } from 'drizzle-orm';
import type { SessionRepository } from '../../repositories';
import { inTransaction, type Database } from '../database';
import { accounts, deviceSessions, pullReports } from '../schema';

const isTheSession = and(
  eq(deviceSessions.id, sql.placeholder('sessionId')),
  eq(deviceSessions.accountId, sql.placeholder('accountId')),
);

/** The next pull makes up for a report that a crash lost, so the commit need not wait for the disk. */
const skipDiskWait = sql`set_config('synchronous_commit', 'off', true)`;

export function createSessionRepository(database: Database): SessionRepository {
  const findSession = database
    .select({ timeZone: pullReports.timeZone })
    .from(deviceSessions)
    .innerJoin(pullReports, eq(pullReports.accountId, deviceSessions.accountId))
    .where(isTheSession)
    .prepare('find_session');

  const reportPull = database
    .update(pullReports)
    .set({
      cursor: sql`${sql.placeholder('cursor')}`,
      lastSyncAt: sql`${sql.placeholder('lastSyncAt')}`,
      timeZone: sql`coalesce(${sql.placeholder('timeZone')}, ${pullReports.timeZone})`,
    })
    .from(deviceSessions)
    .innerJoin(accounts, eq(accounts.id, deviceSessions.accountId))
    .where(and(isTheSession, eq(pullReports.accountId, accounts.id)))
    .returning({ syncEpoch: accounts.syncEpoch, syncCounter: accounts.syncCounter, skipDiskWait })
    .prepare('report_pull');

  return {
    async add({ accountId, sessionId }, hashes, createdAt) {
      await database
        .insert(deviceSessions)
        .values({ id: sessionId, accountId, createdAt, ...hashes });
    },

    async find({ accountId, sessionId }) {
      const [session] = await findSession.execute({ accountId, sessionId });
      return session;
    },

    async reportPull({ accountId, sessionId }, report) {
      const [state] = await reportPull.execute({ accountId, sessionId, ...report });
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
