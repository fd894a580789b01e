import { z } from 'zod';
import {
  LIMITS,
  optionalText,
  type Appointment,
  type Day,
  type Dose,
  type StepCopy,
} from '../model';
import { ALERT_KINDS, type PatientAlert } from './alerts/alert';
import { foldName } from './names';
import { pageQuerySchema, type Paged } from './paging';
import type { PortalDayStatus, PortalTodayStatus } from './patient-status';

export const PATIENT_FILTERS = [
  'all',
  'needs_review',
  'visit_today',
  'no_sync',
  'step_complete',
] as const;
export type PatientFilter = (typeof PATIENT_FILTERS)[number];

export const patientListQuerySchema = pageQuerySchema.extend({
  search: optionalText(LIMITS.nameCharacters).default(''),
  filter: z.enum(PATIENT_FILTERS, 'Choose one of the filters.').default('all'),
});
export type PatientListQuery = z.infer<typeof patientListQuerySchema>;

export interface PatientRow {
  linkId: string;
  name: string;
  /** The name that the family entered, where it differs from the clinic's. */
  nameInApp: string | null;
  birthDate: Day;
  chartNumber: string;
  /** The patient's own zone. */
  timeZone: string;
  /** Most urgent first. */
  alerts: PatientAlert[];
  /** Null where the patient's stored records can't be read. */
  step: StepCopy | null;
  nextVisit: Appointment | null;
  today: PortalTodayStatus;
  /** Oldest first, ending with the patient's today. */
  lastSevenDays: { day: Day; status: PortalDayStatus }[];
  lastDose: Pick<Dose, 'deviceTime' | 'day' | 'utcOffsetMinutes'> | null;
}

export interface ReadablePatientRow extends PatientRow {
  step: StepCopy;
}

export interface PatientList extends Paged<PatientRow> {
  /** Among the patients that match the search. */
  counts: Record<PatientFilter, number>;
}

const WORST_TONE_FIRST: PatientAlert['tone'][] = ['severe', 'moderate', 'mild', 'routine', 'quiet'];

/** These wait for staff too, though Mark reviewed does not end them. */
const WAITING_FOR_STAFF: PatientAlert['kind'][] = [
  'unreadable',
  'hold',
  'follow_up',
  'visit_passed',
];

function isInFilter(row: PatientRow, filter: PatientFilter): boolean {
  const { alerts, nextVisit, lastSevenDays } = row;
  switch (filter) {
    case 'all':
      return true;
    case 'needs_review':
      return alerts.some((it) => it.reviewKeys.length > 0 || WAITING_FOR_STAFF.includes(it.kind));
    case 'visit_today':
      return nextVisit !== null && nextVisit.day === lastSevenDays.at(-1)?.day;
    case 'no_sync':
    case 'step_complete':
      return alerts.some(({ kind }) => kind === filter);
  }
}

/** By the kind of the first alert, and then by its tone. */
function urgencyOf({ alerts: [first] }: PatientRow): number {
  const tones = WORST_TONE_FIRST.length;
  if (!first) return ALERT_KINDS.length * tones;
  return ALERT_KINDS.indexOf(first.kind) * tones + WORST_TONE_FIRST.indexOf(first.tone);
}

/** A chart number such as #20-417 is found with or without its punctuation. */
function searchTextOf({ name, nameInApp, chartNumber }: PatientRow): string {
  const bareNumber = foldName(chartNumber).replace(/\W/g, '');
  return foldName([name, nameInApp ?? '', `#${chartNumber}`, bareNumber].join(' '));
}

/** What the list sorts, searches and filters a row by. */
interface PatientListKeys {
  /** The patient whom the clinic should call first has the lowest. */
  urgency: number;
  sortName: string;
  searchText: string;
  /** Every filter that lists the patient. */
  filters: PatientFilter[];
}

export function patientListKeys(row: PatientRow): PatientListKeys {
  return {
    urgency: urgencyOf(row),
    sortName: foldName(row.name),
    searchText: searchTextOf(row),
    filters: PATIENT_FILTERS.filter((filter) => isInFilter(row, filter)),
  };
}
