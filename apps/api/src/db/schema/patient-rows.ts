import type { PatientFilter, PatientRow } from '@smidgen/core';
import { bigint, index, integer, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { clinicLinks } from './links';

/** A cache of the portal's Patients list. Any row may be deleted: it is then computed again. */
export const patientRows = pgTable(
  'patient_rows',
  {
    linkId: uuid()
      .notNull()
      .references(() => clinicLinks.id, { onDelete: 'cascade' }),
    /** Another build of the server may have other rules, so each reads only its own rows. */
    buildId: text().notNull(),
    clinicId: uuid().notNull(),

    // What the row was computed from, and for how long it holds.
    accountVersion: bigint({ mode: 'number' }).notNull(),
    timeZone: text().notNull(),
    lastSeenDayEndsAt: instant().notNull(),
    validFrom: instant().notNull(),
    validUntil: instant().notNull(),

    // Core's `PatientListKeys`.
    urgency: integer().notNull(),
    sortName: text().notNull(),
    searchText: text().notNull(),
    filters: text().array().$type<PatientFilter[]>().notNull(),

    data: json().$type<PatientRow>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.linkId, table.buildId] }),
    index('patient_rows_order').on(
      table.clinicId,
      table.buildId,
      table.urgency,
      table.sortName,
      table.linkId,
    ),
  ],
);
