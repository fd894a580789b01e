import {
  type ClinicPlan,
  type Entry,
  type EntryKind,
  type OwnMedication,
  type Patient,
  type ReactionGrade,
  type Reminder,
  type StandardPlan,
} from '@smidgen/core';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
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
import { instant } from './columns';

const syncColumns = {
  revision: bigint({ mode: 'number' }).notNull(),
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
    data: jsonb().$type<Patient>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.id] }),
    index('patients_counter').on(table.accountId, table.counter),
  ],
);

/** All that is left of a deleted patient. It tells other phones, and turns late pushes away. */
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
export const standardPlans = pgTable(
  'standard_plans',
  { ...patientRecordColumns, data: jsonb().$type<StandardPlan>().notNull() },
  (table) => patientRecordKeys('standard_plans', table),
);

export const clinicPlans = pgTable(
  'clinic_plans',
  { ...patientRecordColumns, stepCompleteOn: date(), data: jsonb().$type<ClinicPlan>().notNull() },
  (table) => patientRecordKeys('clinic_plans', table),
);

export const medications = pgTable(
  'medications',
  { ...patientRecordColumns, data: jsonb().$type<OwnMedication>().notNull() },
  (table) => patientRecordKeys('medications', table),
);

export const reminders = pgTable(
  'reminders',
  { ...patientRecordColumns, data: jsonb().$type<Reminder>().notNull() },
  (table) => patientRecordKeys('reminders', table),
);

export const logEntries = pgTable(
  'log_entries',
  {
    ...patientRecordColumns,
    kind: text().$type<EntryKind>().notNull(),
    day: date().notNull(),
    deviceTime: instant().notNull(),
    removedAt: instant(),
    holdKey: text(),
    reactionGrade: text().$type<ReactionGrade>(),
    isRoutine: boolean().notNull(),
    data: jsonb().$type<Entry>().notNull(),
  },
  (table) => [
    ...patientRecordKeys('log_entries', table),
    index('log_entries_time').on(table.patientId, table.accountId, table.deviceTime),
    index('log_entries_kind').on(table.patientId, table.accountId, table.kind, table.deviceTime),
    // These two let the portal's Patients page pass over years of settled history.
    index('log_entries_reactions')
      .on(table.patientId, table.accountId, table.counter, table.deviceTime, table.reactionGrade)
      .where(sql`reaction_grade is not null`),
    index('log_entries_holds')
      .on(table.patientId, table.accountId)
      .where(sql`hold_key is not null`),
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
    data: jsonb().$type<Entry>().notNull(),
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
