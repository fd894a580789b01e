import { z } from 'zod';
import { LOG_FILTERS, LOG_FILTER_LABELS, type DoseGraph, type LogItem } from '../history';
import { daySchema, idSchema, type Day, type Entry, type Instant } from '../model';
import { pageQuerySchema } from './paging';

export const PORTAL_LOG_FILTERS = [...LOG_FILTERS, 'staff_notes'] as const;
type PortalLogFilter = (typeof PORTAL_LOG_FILTERS)[number];

export const PORTAL_LOG_FILTER_LABELS: Record<PortalLogFilter, string> = {
  ...LOG_FILTER_LABELS,
  staff_notes: 'Staff notes',
};

/** Both days are included. The graphs and the CSV take the same query and ignore the page. */
export const patientLogQuerySchema = pageQuerySchema
  .extend({
    filter: z.enum(PORTAL_LOG_FILTERS, 'Choose one of the filters.').default('all'),
    from: daySchema.optional(),
    to: daySchema.optional(),
    /** The entry whose earlier versions are all wanted. */
    allVersionsOf: idSchema.optional(),
  })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    error: 'The last day can’t be before the first.',
  });
export type PatientLogQuery = z.infer<typeof patientLogQuerySchema>;

/** Removed entries are listed too, with `removedAt` set. */
export interface EntryRow extends LogItem {
  serverTime: Instant;
  /** The newest few of `earlierVersionCount`, newest first. */
  earlierVersions: Entry[];
  earlierVersionCount: number;
}

/** It is dated in the patient's zone, as the entries around it are. */
export interface StaffNoteRow {
  staffNote: Pick<Entry, 'id' | 'day' | 'deviceTime' | 'utcOffsetMinutes'> & {
    staffName: string;
    text: string;
    followUpOn: Day | null;
    followUpDoneAt: Instant | null;
  };
}

export type PatientLogRow = EntryRow | StaffNoteRow;

export interface PatientDoseGraphs {
  /** One for each food that was given in the period. */
  graphs: DoseGraph[];
}

export interface PatientSummary {
  /** A whole document, to print on one page. */
  html: string;
}
