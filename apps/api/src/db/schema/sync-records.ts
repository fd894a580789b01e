import { sql } from 'drizzle-orm';
import { bigint, integer, jsonb, pgView, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';

/** Everything that a phone pulls, as one list, so that a page is read from one snapshot. */
export const syncRecords = pgView('sync_records', {
  type: text('type').notNull(),
  accountId: uuid('account_id').notNull(),
  id: text('id').notNull(),
  revision: bigint('revision', { mode: 'number' }),
  counter: bigint('counter', { mode: 'number' }).notNull(),
  serverTime: instant('server_time').notNull(),
  format: integer('format').notNull(),
  data: jsonb('data'),
  edits: jsonb('edits'),
}).as(sql`
  select 'patient'::text as type, account_id, id, revision, counter, server_time, format, data, edits from patients
  union all
  select 'standardPlan'::text, account_id, id, revision, counter, server_time, format, data, edits from standard_plans
  union all
  select 'clinicPlan'::text, account_id, id, revision, counter, server_time, format, data, edits from clinic_plans
  union all
  select 'medication'::text, account_id, id, revision, counter, server_time, format, data, edits from medications
  union all
  select 'reminder'::text, account_id, id, revision, counter, server_time, format, data, edits from reminders
  union all
  select 'entry'::text, account_id, id, revision, counter, server_time, format, data, edits from log_entries
  union all
  select 'deletedPatient'::text, account_id, id, null::bigint, counter, deleted_at, 0, null::jsonb, null::jsonb from deleted_patients
`);
