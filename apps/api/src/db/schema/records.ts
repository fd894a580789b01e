import type { EntryKind } from '@smidgen/core';
import {
  bigint,
  date,
  foreignKey,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
  type ExtraConfigColumn,
  type PgTableExtraConfigValue,
} from 'drizzle-orm/pg-core';
import { accounts } from './accounts';
import { formatColumn, instant } from './columns';

const dataColumns = { ...formatColumn, data: jsonb().notNull() };

const syncColumns = {
  revision: bigint({ mode: 'number' }).notNull(),
  /** Core's `Edits`. Null for a record that was written whole. */
  edits: jsonb(),
  /** The account's counter when the row was last written. */
  counter: bigint({ mode: 'number' }).notNull(),
  /** When the first version arrived. */
  serverTime: instant().notNull(),
};

export const patients = pgTable(
  'patients',
  {
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    id: text().notNull(),
    ...syncColumns,
    ...dataColumns,
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.id] }),
    index('patients_counter').on(table.accountId, table.counter),
  ],
);

/** All that is left of a deleted patient. Other phones pull it, and late pushes are refused. */
export const deletedPatients = pgTable(
  'deleted_patients',
  {
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    id: text().notNull(),
    counter: syncColumns.counter,
    deletedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.id] }),
    index('deleted_patients_counter').on(table.accountId, table.counter),
  ],
);

const patientRecordColumns = {
  accountId: uuid().notNull(),
  id: text().notNull(),
  patientId: text().notNull(),
  ...syncColumns,
  ...dataColumns,
};

function patientRecordKeys(
  name: string,
  table: Record<'accountId' | 'id' | 'patientId' | 'counter', ExtraConfigColumn>,
): PgTableExtraConfigValue[] {
  return [
    primaryKey({ columns: [table.accountId, table.id] }),
    foreignKey({
      name: `${name}_patient_fk`,
      columns: [table.accountId, table.patientId],
      foreignColumns: [patients.accountId, patients.id],
    }).onDelete('cascade'),
    index(`${name}_counter`).on(table.accountId, table.counter),
  ];
}

/** A plan's id is its patient's, here and in `clinic_plans`. */
export const standardPlans = pgTable('standard_plans', patientRecordColumns, (table) =>
  patientRecordKeys('standard_plans', table),
);

export const clinicPlans = pgTable('clinic_plans', patientRecordColumns, (table) =>
  patientRecordKeys('clinic_plans', table),
);

export const medications = pgTable('medications', patientRecordColumns, (table) =>
  patientRecordKeys('medications', table),
);

export const reminders = pgTable('reminders', patientRecordColumns, (table) =>
  patientRecordKeys('reminders', table),
);

export const logEntries = pgTable(
  'log_entries',
  {
    ...patientRecordColumns,
    kind: text().$type<EntryKind>().notNull(),
    day: date().notNull(),
    deviceTime: instant().notNull(),
    removedAt: instant(),
  },
  (table) => [
    ...patientRecordKeys('log_entries', table),
    index('log_entries_time').on(table.patientId, table.accountId, table.deviceTime),
    index('log_entries_day').on(table.patientId, table.accountId, table.day),
    index('log_entries_kind').on(table.patientId, table.accountId, table.kind, table.deviceTime),
  ],
);

/** What an entry said before an edit, and the edits that lost to a later one. */
export const logEntryVersions = pgTable(
  'log_entry_versions',
  {
    accountId: uuid().notNull(),
    entryId: text().notNull(),
    revision: syncColumns.revision,
    /** Tells apart two phones' edits that have the same revision. */
    fingerprint: text().notNull(),
    keptAt: instant().notNull(),
    ...dataColumns,
  },
  (table) => [
    primaryKey({
      name: 'log_entry_versions_pk',
      columns: [table.accountId, table.entryId, table.revision, table.fingerprint],
    }),
    foreignKey({
      name: 'log_entry_versions_entry_fk',
      columns: [table.accountId, table.entryId],
      foreignColumns: [logEntries.accountId, logEntries.id],
    }).onDelete('cascade'),
  ],
);
