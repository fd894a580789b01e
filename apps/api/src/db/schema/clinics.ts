import type { AuditAction, StaffRole } from '@smidgen/core';
import { bigserial, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { formatColumn, instant } from './columns';

export const clinics = pgTable('clinics', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  phone: text().notNull(),
  npi: text().notNull().unique(),
  createdAt: instant().notNull(),
  /** Where a severe reaction is announced. */
  alertEmail: text(),
  /** Set after a restore from backup, until an admin has checked the staff and patients. */
  restoredAt: instant(),
});

/** Selects a `ClinicContact`. */
export const clinicContact = { id: clinics.id, name: clinics.name, phone: clinics.phone };

export const staff = pgTable(
  'staff',
  {
    id: uuid().primaryKey().defaultRandom(),
    clinicId: uuid()
      .notNull()
      .references(() => clinics.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    email: text().notNull().unique(),
    role: text().$type<StaffRole>().notNull(),
    /** Null until the invitation is accepted, which empties the two columns below. */
    passwordHash: text(),
    invitationHash: text().unique('staff_invitation_hash_unique'),
    invitationExpiresAt: instant(),
  },
  (table) => [index('staff_clinic').on(table.clinicId)],
);

export const staffSessions = pgTable(
  'staff_sessions',
  {
    tokenHash: text().primaryKey(),
    staffId: uuid()
      .notNull()
      .references(() => staff.id, { onDelete: 'cascade' }),
    lastUsedAt: instant().notNull(),
  },
  (table) => [index('staff_sessions_staff').on(table.staffId)],
);

/** It has the columns of `reset_codes`, so that one repository serves both. */
export const staffResetCodes = pgTable('staff_reset_codes', {
  accountId: uuid('staff_id')
    .primaryKey()
    .references(() => staff.id, { onDelete: 'cascade' }),
  codeHash: text().notNull(),
  expiresAt: instant().notNull(),
  tries: integer().notNull(),
});

export const templates = pgTable(
  'templates',
  {
    id: uuid().primaryKey().defaultRandom(),
    clinicId: uuid()
      .notNull()
      .references(() => clinics.id, { onDelete: 'cascade' }),
    kind: text({ enum: ['protocol', 'action_plan'] }).notNull(),
    version: integer().notNull().default(1),
    updatedAt: instant().notNull(),
    ...formatColumn,
    content: jsonb().notNull(),
  },
  (table) => [index('templates_clinic').on(table.clinicId)],
);

export const auditEvents = pgTable(
  'audit_events',
  {
    id: bigserial({ mode: 'number' }).primaryKey(),
    clinicId: uuid()
      .notNull()
      .references(() => clinics.id, { onDelete: 'cascade' }),
    at: instant().notNull(),
    /** A copy, since the list outlives a removed staff member. */
    staffName: text().notNull(),
    action: text().$type<AuditAction>().notNull(),
    /** A colleague's or a template's name, never a patient's. */
    subject: text(),
    /** A patient is named through their link code, so deleting them deletes the name. */
    linkId: uuid(),
    /** The same for views that follow each other closely, so that they make one row. */
    viewKey: text().unique('audit_events_view_key_unique'),
  },
  (table) => [index('audit_events_clinic').on(table.clinicId, table.id)],
);
