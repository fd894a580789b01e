import { z } from 'zod';
import type { DayStatus } from '../dosing';
import { LIMITS, optionalText, type Day, type Dose, type StepCopy } from '../model';
import { pageQuerySchema, type Paged } from './paging';

export const PATIENT_FILTERS = ['all', 'needs_review', 'no_sync', 'step_complete'] as const;
export type PatientFilter = (typeof PATIENT_FILTERS)[number];

export const patientListQuerySchema = pageQuerySchema.extend({
  search: optionalText(LIMITS.nameCharacters).default(''),
  filter: z.enum(PATIENT_FILTERS, 'Choose one of the filters.').default('all'),
});
export type PatientListQuery = z.infer<typeof patientListQuerySchema>;

/** From most to least urgent. */
export const NEED_KINDS = [
  'hold',
  'reaction',
  'missed',
  'double_dose',
  'excess_dose',
  'against_advice',
  'no_sync',
  'paused',
  'step_complete',
] as const;
type NeedKind = (typeof NEED_KINDS)[number];

/** Something about a patient that the clinic should know. */
export interface Need {
  kind: NeedKind;
  /** Fit for the screen, such as "2 days missed". */
  label: string;
  tone: 'severe' | 'moderate' | 'mild' | 'quiet';
  /** What to send to mark it reviewed. Empty where it only ends by itself, as a hold does. */
  reviewKeys: string[];
}

/** A day is "unknown" while a silent phone may hold entries for it. */
export type PortalDayStatus = DayStatus | 'unknown';

export interface PatientRow {
  linkId: string;
  name: string;
  birthDate: Day;
  /** The zone that the family's phone last reported. */
  timeZone: string;
  /** Most urgent first. */
  needs: Need[];
  step: StepCopy;
  today: PortalDayStatus;
  /** Oldest first, ending with the patient's today. */
  lastSevenDays: { day: Day; status: PortalDayStatus }[];
  lastDose: Pick<Dose, 'deviceTime' | 'day' | 'utcOffsetMinutes'> | null;
}

export interface PatientList extends Paged<PatientRow> {
  /** Among the patients that match the search. */
  counts: Record<PatientFilter, number>;
}
