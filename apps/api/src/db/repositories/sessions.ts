import type { Instant } from '@smidgen/core';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { inTransaction, type Database, type Queryable } from '../database';
import { accounts, deviceSessions } from '../schema';

export interface SessionKey {
  accountId: string;
  sessionId: string;
}

export interface RefreshHashes {
  usedTokenHash: string | null;
  successorHashes: string[];
}

export interface RefreshState extends RefreshHashes {
  /** The sign-in, or the latest refresh or pull. */
  lastUsedAt: Instant;
}

export interface PullReport {
  /** The phone holds every record up to here. */
  cursor: string | null;
  lastSyncAt: Instant;
  /** Null keeps the zone of an earlier report. */
  timeZone: string | null;
}

export interface SyncState {
  syncEpoch: string;
  syncCounter: number;
}

interface PullState extends SyncState {
  phoneName: string;
  /** When any other phone of the account was last used. */
  otherPhoneUsedAt: Instant | null;
}

export type StoredPhone = Omit<
  typeof deviceSessions.$inferSelect,
  'accountId' | keyof RefreshHashes
>;

export interface SessionRepository {
  add(key: SessionKey, hashes: RefreshHashes, createdAt: Instant): Promise<void>;
  /** Undefined once the session has ended. */
  find(key: SessionKey): Promise<Pick<StoredPhone, 'timeZone'> | undefined>;
  /** In the order in which they signed in. */
  list(accountId: string): Promise<StoredPhone[]>;
  rename(key: SessionKey, name: string): Promise<void>;
  end(key: SessionKey): Promise<void>;
  /** Undefined once the session has ended. A pull with nothing new needs only this one step. */
  reportPull(key: SessionKey, report: PullReport): Promise<PullState | undefined>;
  /** Ends the session if `decide` returns null. False if there is no session afterwards. */
  rotate(key: SessionKey, decide: (stored: RefreshState) => RefreshState | null): Promise<boolean>;
}

function isSession({ accountId, sessionId }: SessionKey): SQL | undefined {
  return and(eq(deviceSessions.id, sessionId), eq(deviceSessions.accountId, accountId));
}

/** `isSession` for a prepared statement. */
const isPlaceholderSession = and(
  eq(deviceSessions.id, sql.placeholder('sessionId')),
  eq(deviceSessions.accountId, sql.placeholder('accountId')),
);

/** The commit need not wait for the disk: if a crash loses a report, the next pull replaces it. */
const skipDiskWait = sql`set_config('synchronous_commit', 'off', true)`;

const otherPhoneUsedAt = sql`(
  select max(other.last_used_at) from device_sessions as other
  where other.account_id = device_sessions.account_id and other.id <> device_sessions.id
)`;

export function listPhones(database: Queryable, accountId: string): Promise<StoredPhone[]> {
  const { id, name, createdAt, lastUsedAt, cursor, lastSyncAt, timeZone } = deviceSessions;
  return database
    .select({ id, name, createdAt, lastUsedAt, cursor, lastSyncAt, timeZone })
    .from(deviceSessions)
    .where(eq(deviceSessions.accountId, accountId))
    .orderBy(createdAt, id);
}

export function createSessionRepository(database: Database): SessionRepository {
  const findSession = database
    .select({ timeZone: deviceSessions.timeZone })
    .from(deviceSessions)
    .where(isPlaceholderSession)
    .prepare('find_session');

  const reportPull = database
    .update(deviceSessions)
    .set({
      cursor: sql`${sql.placeholder('cursor')}`,
      lastSyncAt: sql`${sql.placeholder('lastSyncAt')}`,
      lastUsedAt: sql`${sql.placeholder('lastSyncAt')}`,
      timeZone: sql`coalesce(${sql.placeholder('timeZone')}, ${deviceSessions.timeZone})`,
    })
    .from(accounts)
    .where(and(isPlaceholderSession, eq(accounts.id, deviceSessions.accountId)))
    .returning({
      syncEpoch: accounts.syncEpoch,
      syncCounter: accounts.syncCounter,
      phoneName: deviceSessions.name,
      otherPhoneUsedAt: otherPhoneUsedAt.mapWith(deviceSessions.lastUsedAt),
      skipDiskWait,
    })
    .prepare('report_pull');

  return {
    async add({ accountId, sessionId }, hashes, createdAt) {
      await database
        .insert(deviceSessions)
        .values({ id: sessionId, accountId, createdAt, lastUsedAt: createdAt, ...hashes });
    },

    async find({ accountId, sessionId }) {
      const [session] = await findSession.execute({ accountId, sessionId });
      return session;
    },

    list: (accountId) => listPhones(database, accountId),

    async rename(key, name) {
      await database.update(deviceSessions).set({ name }).where(isSession(key));
    },
    async end(key) {
      await database.delete(deviceSessions).where(isSession(key));
    },
    async reportPull({ accountId, sessionId }, report) {
      const [state] = await reportPull.execute({ accountId, sessionId, ...report });
      return state;
    },

    rotate: (key, decide) =>
      inTransaction(database, async (transaction) => {
        const [stored] = await transaction
          .select()
          .from(deviceSessions)
          .where(isSession(key))
          .for('update');
        if (!stored) return false;

        const next = decide(stored);
        if (next) await transaction.update(deviceSessions).set(next).where(isSession(key));
        else await transaction.delete(deviceSessions).where(isSession(key));
        return next !== null;
      }),
  };
}
