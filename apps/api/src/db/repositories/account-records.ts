import {
  patientIdOf,
  recordIdOf,
  stepCompleteOn,
  type RecordType,
  type ServerRecord,
} from '@smidgen/core';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { accountDeleted } from '../../errors';
import type { AccountRecords } from '../../repositories';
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
import { entryColumns } from './entry-columns';
import { sortOutRows, syncRowFields } from './sync-rows';

/** Patients come first, since the rest refer to them. */
const TABLES = [
  { type: 'patient', table: patients },
  { type: 'standardPlan', table: standardPlans },
  { type: 'clinicPlan', table: clinicPlans },
  { type: 'medication', table: medications },
  { type: 'reminder', table: reminders },
  { type: 'entry', table: logEntries },
] satisfies { type: RecordType; table: unknown }[];

/** A table that lacks one of these columns passes over it. */
const REPLACE_CONTENT = {
  revision: sql`excluded.revision`,
  counter: sql`excluded.counter`,
  data: sql`excluded.data`,
  kind: sql`excluded.kind`,
  day: sql`excluded.day`,
  deviceTime: sql`excluded.device_time`,
  removedAt: sql`excluded.removed_at`,
  holdKey: sql`excluded.hold_key`,
  reactionGrade: sql`excluded.reaction_grade`,
  isRoutine: sql`excluded.is_routine`,
  stepCompleteOn: sql`excluded.step_complete_on`,
};

/** Answers the first of `count` new counters. */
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
        counter: firstCounter + index,
        serverTime,
        data: record.data,
      };
      if (record.type === 'entry') return { ...row, ...entryColumns(record.data) };
      if (record.type !== 'clinicPlan') return row;
      return { ...row, stepCompleteOn: stepCompleteOn(record.data) };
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
 */
export async function lockAccountRecords(
  transaction: Queryable,
  accountId: string,
): Promise<AccountRecords> {
  const [locked] = await transaction
    .select({ id: accounts.id })
    .from(accounts)
    .where(eq(accounts.id, accountId))
    .for('no key update');
  if (!locked) throw accountDeleted();

  const inAccount = eq(syncRecords.accountId, accountId);

  return {
    async find(ids) {
      const rows = await transaction
        .select(syncRowFields)
        .from(syncRecords)
        .where(and(inAccount, inArray(syncRecords.id, ids)));
      return sortOutRows(rows);
    },

    async list(types) {
      const rows = await transaction
        .select(syncRowFields)
        .from(syncRecords)
        .where(and(inAccount, inArray(syncRecords.type, types)));
      return sortOutRows(rows).records;
    },

    write: (records) => write(transaction, accountId, records),

    async keepVersions(versions) {
      if (versions.length === 0) return;
      const rows = versions.map((version) => ({ ...version, accountId, entryId: version.data.id }));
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
