import type { NewLinkCode, ReviewMarks } from '@smidgen/core';
import { date, foreignKey, index, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { clinics } from './clinics';
import { instant } from './columns';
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
    startingPlan: jsonb().$type<Omit<NewLinkCode, 'patientName' | 'birthDate'>>().notNull(),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
    revokedAt: instant(),
    usedAt: instant(),
    /** Set on all of a patient's codes once one is used, so that they go when the patient does. */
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
