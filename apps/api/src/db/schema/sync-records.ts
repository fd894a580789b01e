import { sql } from 'drizzle-orm';
import { bigint, jsonb, pgView, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';

/** Everything that a phone pulls, as one list, so that a page is read from one snapshot. */
export const syncRecords = pgView('sync_records', {
  type: text('type').notNull(),
  accountId: uuid('account_id').notNull(),
  id: text('id').notNull(),
  revision: bigint('revision', { mode: 'number' }),
  counter: bigint('counter', { mode: 'number' }).notNull(),
  serverTime: instant('server_time').notNull(),
  data: jsonb('data').notNull(),
}).as(sql`
  select 'patient'::text as type, account_id, id, revision, counter, server_time, data from patients
  union all
  select 'standardPlan'::text, account_id, id, revision, counter, server_time, data from standard_plans
  union all
  select 'clinicPlan'::text, account_id, id, revision, counter, server_time, data from clinic_plans
  union all
  select 'medication'::text, account_id, id, revision, counter, server_time, data from medications
  union all
  select 'reminder'::text, account_id, id, revision, counter, server_time, data from reminders
  union all
  select 'entry'::text, account_id, id, revision, counter, server_time, data from log_entries
  union all
  select 'deletedPatient'::text, account_id, id, null::bigint, counter, deleted_at,
    jsonb_build_object('id', id) from deleted_patients
`);
