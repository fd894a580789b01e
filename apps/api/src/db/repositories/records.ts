import {
  LIMITS,
  RECORD_FORMAT,
  type Instant,
  type ServerRecord,
  type SyncRecord,
} from '@smidgen/core';
import { and, eq, gt, sql } from 'drizzle-orm';
import { inAccountQueue, inAccountTransaction } from '../account-queue';
import type { Database } from '../database';
import { throwAsQueryError } from '../errors';
import { syncRecords } from '../schema';
import { lockAccountRecords, type AccountRecords } from './account-records';
import type { SessionKey } from './sessions';
import { entryColumns, parseServerRecord } from './sync-rows';

export type EntryRecord = Extract<SyncRecord, { type: 'entry' }>;

export type RecordChange = { counter: number } & (
  { stored: ServerRecord } | { deletedPatientId: string }
);

export interface RecordRepository {
  withLock<Result>(
    accountId: string,
    work: (records: AccountRecords) => Promise<Result>,
  ): Promise<Result>;
  /**
   * Adds each entry whose id is new, whose patient is stored, and whose day has room for the whole
   * list. Returns how many it added, which is none once the session has ended.
   */
  addNewEntries(session: SessionKey, entries: EntryRecord[], serverTime: Instant): Promise<number>;
  /** The oldest changes first. */
  changesAfter(accountId: string, counter: number, limit: number): Promise<RecordChange[]>;
}

/**
 * Most pushes are one new dose, so one statement checks the session, takes the lock, raises the
 * counter and writes. `for key share` skips a patient who was deleted while it waited for the lock.
 */
const ADD_NEW_ENTRIES = `
  with account as (
    update accounts set sync_counter = sync_counter + jsonb_array_length($2), version = version + 1
    where id = $1 and exists (select from device_sessions where id = $5 and account_id = $1)
    returning id, sync_counter - jsonb_array_length($2) as counter_before
  )
  insert into log_entries (
    account_id, id, patient_id, revision, counter, server_time,
    kind, day, device_time, removed_at, format, data, edits
  )
  select
    account.id, data ->> 'id', patient.id, revision, counter_before + ordinality, $3,
    kind, day, "deviceTime", "removedAt", $4, data, edits
  from account,
    rows from (
      jsonb_to_recordset($2) as (
        revision bigint, kind text, day date, "deviceTime" timestamptz, "removedAt" timestamptz,
        data jsonb, edits jsonb
      )
    ) with ordinality as pushed,
    lateral (
      select id from patients
      where account_id = account.id and id = pushed.data ->> 'patientId'
      for key share
    ) as patient
  where jsonb_array_length($2) + (
    select count(*) from log_entries as stored
    where stored.patient_id = patient.id and stored.account_id = account.id and stored.day = pushed.day
  ) <= ${LIMITS.entriesPerDay}
  on conflict do nothing`;

export function createRecordRepository(database: Database): RecordRepository {
  const changesAfter = database
    .select()
    .from(syncRecords)
    .where(
      and(
        eq(syncRecords.accountId, sql.placeholder('accountId')),
        gt(syncRecords.counter, sql.placeholder('counter')),
      ),
    )
    .orderBy(syncRecords.counter)
    .limit(sql.placeholder('limit'))
    .prepare('changes_after');

  return {
    withLock: (accountId, work) =>
      inAccountTransaction(database, accountId, async (transaction) =>
        work(await lockAccountRecords(transaction, accountId)),
      ),

    async addNewEntries({ accountId, sessionId }, entries, serverTime) {
      const rows = entries.map((record) => ({ ...record, ...entryColumns(record.data) }));
      const statement = {
        name: 'add_new_entries',
        text: ADD_NEW_ENTRIES,
        values: [accountId, JSON.stringify(rows), serverTime, RECORD_FORMAT, sessionId],
      };
      const { rowCount } = await inAccountQueue(database, accountId, () =>
        database.$client.query(statement).catch(throwAsQueryError),
      );
      return rowCount ?? 0;
    },

    async changesAfter(accountId, counter, limit) {
      const rows = await changesAfter.execute({ accountId, counter, limit });
      return rows.map((row) =>
        row.type === 'deletedPatient'
          ? { counter: row.counter, deletedPatientId: row.id }
          : { counter: row.counter, stored: parseServerRecord(row) },
      );
    },
  };
}
