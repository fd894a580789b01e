import { z } from 'zod';
import { LOG_FILTERS, type DoseChart, type LogItem } from '../history';
import { daySchema, type Dose, type Entry, type Instant } from '../model';
import { pageQuerySchema } from './paging';

/** Both days are included. The chart and the CSV take the same query and ignore the page. */
export const patientLogQuerySchema = pageQuerySchema
  .extend({
    filter: z.enum(LOG_FILTERS, 'Choose one of the filters.').default('all'),
    from: daySchema.optional(),
    to: daySchema.optional(),
  })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    error: 'The last day can’t be before the first.',
  });
export type PatientLogQuery = z.infer<typeof patientLogQuerySchema>;

/** Removed entries are listed too, with `removedAt` set. */
export interface PatientLogRow extends LogItem {
  serverTime: Instant;
  /** Newest first. */
  earlierVersions: Entry[];
  /** For a reaction, the dose that it followed. */
  dose: Dose | null;
}

export interface PatientDoseChart {
  /** Null where the period holds no dose. */
  chart: DoseChart | null;
}
