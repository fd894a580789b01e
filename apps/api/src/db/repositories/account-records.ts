import {
  patientIdOf,
  recordIdOf,
  RECORD_FORMAT,
  type Entry,
  type Instant,
  type RecordType,
  type ServerRecord,
} from '@smidgen/core';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { accountDeleted } from '../../errors';
import type { Queryable } from '../database';
import {
  accounts,
  clinicPlans,
  deletedPatients,
  logEntries,
  logEntryVersions,
  medications,
  patients,
  reminders,
  standardPlans,
  syncRecords,
} from '../schema';
import { countEntries, type StoredCounts } from './entry-counts';
import { entryColumns, parseSyncRows, type FoundRecords } from './sync-rows';

export interface EntryVersion {
  revision: number;
  fingerprint: string;
  keptAt: Instant;
  data: Entry;
}

/** One account's records, while its lock is held. All of the work is stored, or none of it. */
export interface AccountRecords {
  /** Of any type: a patient's id finds the patient, both plans, or their tombstone. */
  find(ids: string[]): Promise<FoundRecords>;
  list(types: RecordType[]): Promise<ServerRecord[]>;
  /** What is stored on these entries' days, on the entries that they are notes on, and of their versions. */
  countEntries(entries: Entry[]): Promise<StoredCounts>;
  /** Adds or replaces each record, and raises the account's counter so that phones pull it. */
  write(records: ServerRecord[]): Promise<void>;
  /** Skips a version that is already stored. */
  keepVersions(versions: EntryVersion[]): Promise<void>;
  /** Deletes all that belongs to the patient, and leaves a tombstone that phones pull. */
  deletePatient(patientId: string, deletedAt: Instant): Promise<void>;
}

/** Patients come first, since the rest refer to them. */
const TABLES = [
  { type: 'patient', table: patients },
  { type: 'standardPlan', table: standardPlans },
  { type: 'clinicPlan', table: clinicPlans },
  { type: 'medication', table: medications },
  { type: 'reminder', table: reminders },
  { type: 'entry', table: logEntries },
] satisfies { type: RecordType; table: unknown }[];

/** What an upsert overwrites. Drizzle ignores the columns that a table lacks. */
const REPLACE_CONTENT = {
  revision: sql`excluded.revision`,
  edits: sql`excluded.edits`,
  counter: sql`excluded.counter`,
  format: sql`excluded.format`,
  data: sql`excluded.data`,
  kind: sql`excluded.kind`,
  day: sql`excluded.day`,
  deviceTime: sql`excluded.device_time`,
  removedAt: sql`excluded.removed_at`,
};

/** Reserves `count` sync counters, and returns the first. */
async function takeCounters(
  transaction: Queryable,
  accountId: string,
  count: number,
): Promise<number> {
  const [account] = await transaction
    .update(accounts)
    .set({ syncCounter: sql`${accounts.syncCounter} + ${count}` })
    .where(eq(accounts.id, accountId))
    .returning({ syncCounter: accounts.syncCounter });
  if (!account) throw accountDeleted();
  return account.syncCounter - count + 1;
}

async function write(
  transaction: Queryable,
  accountId: string,
  records: ServerRecord[],
): Promise<void> {
  for (const { type, table } of TABLES) {
    const ofType = records.filter(({ record }) => record.type === type);
    if (ofType.length === 0) continue;

    const firstCounter = await takeCounters(transaction, accountId, ofType.length);
    const rows = ofType.map(({ record, serverTime }, index) => {
      const row = {
        accountId,
        id: recordIdOf(record),
        patientId: patientIdOf(record),
        revision: record.revision,
        edits: record.edits ?? null,
        counter: firstCounter + index,
        serverTime,
        format: RECORD_FORMAT,
        data: record.data,
      };
      return record.type === 'entry' ? { ...row, ...entryColumns(record.data) } : row;
    });
    await transaction
      .insert(table)
      .values(rows)
      .onConflictDoUpdate({ target: [table.accountId, table.id], set: REPLACE_CONTENT });
  }
}

/**
 * Locks the account until the transaction ends. Call it before changing or locking any row that
 * belongs to the account, so that all writers lock in one order and none can deadlock.
 * It raises the account's version, so the portal's cached rows follow whatever is changed.
 */
export async function lockAccountRecords(
  transaction: Queryable,
  accountId: string,
): Promise<AccountRecords> {
  const { rowCount } = await transaction
    .update(accounts)
    .set({ version: sql`${accounts.version} + 1` })
    .where(eq(accounts.id, accountId));
  if (!rowCount) throw accountDeleted();

  const inAccount = eq(syncRecords.accountId, accountId);

  return {
    async find(ids) {
      const rows = await transaction
        .select()
        .from(syncRecords)
        .where(and(inAccount, inArray(syncRecords.id, ids)));
      return parseSyncRows(rows);
    },

    async list(types) {
      const rows = await transaction
        .select()
        .from(syncRecords)
        .where(and(inAccount, inArray(syncRecords.type, types)));
      return parseSyncRows(rows).records;
    },

    countEntries: (entries) => countEntries(transaction, accountId, entries),

    write: (records) => write(transaction, accountId, records),

    async keepVersions(versions) {
      if (versions.length === 0) return;
      const rows = versions.map((version) => ({
        ...version,
        accountId,
        entryId: version.data.id,
        format: RECORD_FORMAT,
      }));
      await transaction.insert(logEntryVersions).values(rows).onConflictDoNothing();
    },

    async deletePatient(id, deletedAt) {
      const counter = await takeCounters(transaction, accountId, 1);
      await transaction
        .delete(patients)
        .where(and(eq(patients.accountId, accountId), eq(patients.id, id)));
      await transaction
        .insert(deletedPatients)
        .values({ accountId, id, counter, deletedAt })
        .onConflictDoNothing();
    },
  };
}
