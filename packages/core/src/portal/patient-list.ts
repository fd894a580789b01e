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
const NEED_KINDS = [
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

const WORST_TONE_FIRST: Need['tone'][] = ['severe', 'moderate', 'mild', 'quiet'];

export function matchesPatientFilter(needs: Need[], filter: PatientFilter): boolean {
  if (filter === 'all') return true;
  if (filter !== 'needs_review') return needs.some(({ kind }) => kind === filter);
  return needs.some(({ kind, reviewKeys }) => kind === 'hold' || reviewKeys.length > 0);
}

/** Of two patients' needs, puts first those of the one whom the clinic should call first. */
export function byUrgency([a]: Need[], [b]: Need[]): number {
  if (!a || !b) return Number(!a) - Number(!b);
  return (
    NEED_KINDS.indexOf(a.kind) - NEED_KINDS.indexOf(b.kind) ||
    WORST_TONE_FIRST.indexOf(a.tone) - WORST_TONE_FIRST.indexOf(b.tone)
  );
}
