import { and, eq, gt, sql } from 'drizzle-orm';
import type { RecordRepository } from '../../repositories';
import { inTransaction, type Database } from '../database';
import { syncRecords } from '../schema';
import { lockAccountRecords } from './account-records';
import { entryColumns } from './entry-columns';
import { sortOutRows, syncRowFields } from './sync-rows';

/**
 * Most pushes are one new dose, so this takes the lock, raises the counter and writes in one
 * statement. `for key share` passes over a patient who was deleted while it waited for the lock.
 */
const ADD_NEW_ENTRIES = `
  with account as (
    update accounts set sync_counter = sync_counter + jsonb_array_length($2)
    where id = $1
    returning id, sync_counter - jsonb_array_length($2) as counter_before
  )
  insert into log_entries (
    account_id, id, patient_id, revision, counter, server_time,
    kind, day, device_time, removed_at, hold_key, reaction_grade, is_routine, data
  )
  select
    account.id, data ->> 'id', patient.id, revision, counter_before + ordinality, $3,
    kind, day, "deviceTime", "removedAt", "holdKey", "reactionGrade", "isRoutine", data
  from account,
    rows from (
      jsonb_to_recordset($2) as (
        revision bigint, kind text, day date, "deviceTime" timestamptz, "removedAt" timestamptz,
        "holdKey" text, "reactionGrade" text, "isRoutine" boolean, data jsonb
      )
    ) with ordinality as pushed,
    lateral (
      select id from patients
      where account_id = account.id and id = pushed.data ->> 'patientId'
      for key share
    ) as patient
  on conflict do nothing`;

export function createRecordRepository(database: Database): RecordRepository {
  const changesAfter = database
    .select(syncRowFields)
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
      inTransaction(database, async (transaction) =>
        work(await lockAccountRecords(transaction, accountId)),
      ),

    async addNewEntries(accountId, entries, serverTime) {
      const rows = entries.map(({ revision, data }) => ({ revision, data, ...entryColumns(data) }));
      const { rowCount } = await database.$client.query({
        name: 'add_new_entries',
        text: ADD_NEW_ENTRIES,
        values: [accountId, JSON.stringify(rows), serverTime],
      });
      return rowCount ?? 0;
    },

    async changesAfter(accountId, counter, limit) {
      const rows = await changesAfter.execute({ accountId, counter, limit });
      return { ...sortOutRows(rows), lastCounter: rows.at(-1)?.counter ?? counter };
    },
  };
}
