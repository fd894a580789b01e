import type { ReviewMarks } from '@smidgen/core';
import { sql } from 'drizzle-orm';
import {
  bigint,
  date,
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { auditEvents, clinics } from './clinics';
import { formatColumn, instant } from './columns';
import { patients } from './records';

export const linkCodes = pgTable(
  'link_codes',
  {
    id: uuid().primaryKey().defaultRandom(),
    clinicId: uuid()
      .notNull()
      .references(() => clinics.id, { onDelete: 'cascade' }),
    code: text().notNull().unique(),
    /** The clinic knows the patient by these two, whatever the family types on the phone. */
    patientName: text().notNull(),
    birthDate: date().notNull(),
    chartNumber: text().notNull().default(''),
    parentName: text().notNull().default(''),
    parentPhone: text().notNull().default(''),
    ...formatColumn,
    startingPlan: jsonb().notNull(),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
    revokedAt: instant(),
    usedAt: instant(),
    unlinkedAt: instant(),
    /** Set on all of a patient's codes once one is used, so they are deleted with the patient. */
    accountId: uuid(),
    patientId: text(),
  },
  (table) => [
    foreignKey({
      name: 'link_codes_patient_fk',
      columns: [table.accountId, table.patientId],
      foreignColumns: [patients.accountId, patients.id],
    }).onDelete('cascade'),
    index('link_codes_patient').on(table.accountId, table.patientId),
    index('link_codes_clinic').on(table.clinicId, table.createdAt),
  ],
);

/** A clinic's only way to a patient's records. Unlinking deletes the row. */
export const clinicLinks = pgTable(
  'clinic_links',
  {
    /** A link has the id of the code that made it. */
    id: uuid()
      .primaryKey()
      .references(() => linkCodes.id, { onDelete: 'cascade' }),
    clinicId: uuid()
      .notNull()
      .references(() => clinics.id, { onDelete: 'cascade' }),
    accountId: uuid().notNull(),
    patientId: text().notNull(),
    reviewMarks: jsonb().$type<ReviewMarks>().notNull().default({}),
  },
  (table) => [
    unique('clinic_links_patient').on(table.accountId, table.patientId),
    index('clinic_links_clinic').on(table.clinicId),
  ],
);

/** Never sent to the family. They belong to the link code, so they are deleted with the patient. */
export const staffNotes = pgTable(
  'staff_notes',
  {
    id: uuid().primaryKey().defaultRandom(),
    linkId: uuid()
      .notNull()
      .references(() => linkCodes.id, { onDelete: 'cascade' }),
    /** A copy, since a note outlives a removed staff member. */
    staffName: text().notNull(),
    text: text().notNull(),
    createdAt: instant().notNull(),
    followUpOn: date(),
    followUpDoneAt: instant(),
  },
  (table) => [index('staff_notes_link').on(table.linkId, table.createdAt)],
);

/** An outbox. A row stays once it is sent, so that a reaction is mailed only once. */
export const clinicAlertMails = pgTable(
  'clinic_alert_mails',
  {
    linkId: uuid()
      .notNull()
      .references(() => clinicLinks.id, { onDelete: 'cascade' }),
    reactionId: text().notNull(),
    createdAt: instant().notNull(),
    tries: integer().notNull().default(0),
    nextTryAt: instant().notNull(),
    sentAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.linkId, table.reactionId] }),
    index('clinic_alert_mails_unsent')
      .on(table.nextTryAt)
      .where(sql`sent_at is null`),
  ],
);

/** What an audit event set. The event outlives a deleted patient, and these doses must not. */
export const auditDetails = pgTable(
  'audit_details',
  {
    eventId: bigint({ mode: 'number' })
      .primaryKey()
      .references(() => auditEvents.id, { onDelete: 'cascade' }),
    linkId: uuid().references(() => linkCodes.id, { onDelete: 'cascade' }),
    text: text().notNull(),
  },
  (table) => [index('audit_details_link').on(table.linkId)],
);
