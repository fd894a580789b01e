import { z } from 'zod';
import { daySchema, type Dose, type Entry, type Instant } from '../model';
import { pageQuerySchema } from './paging';

export const PATIENT_LOG_FILTERS = [
  'all',
  'doses',
  'deferrals',
  'missed',
  'reactions',
  'plan',
] as const;
export type PatientLogFilter = (typeof PATIENT_LOG_FILTERS)[number];

/** Both days are included. The chart and the CSV take the same query and ignore the page. */
export const patientLogQuerySchema = pageQuerySchema
  .extend({
    filter: z.enum(PATIENT_LOG_FILTERS, 'Choose one of the filters.').default('all'),
    from: daySchema.optional(),
    to: daySchema.optional(),
  })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    error: 'The last day can’t be before the first.',
  });
export type PatientLogQuery = z.infer<typeof patientLogQuerySchema>;

export interface PatientLogRow {
  /** Removed entries are listed too, with `removedAt` set. */
  entry: Entry;
  serverTime: Instant;
  /** Newest first. */
  earlierVersions: Entry[];
  /** For a reaction, the dose that it followed. */
  dose: Dose | null;
}
