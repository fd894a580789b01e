import { activeTreatment, entriesInForce, type ActiveTreatment } from '../dosing';
import {
  isLoggedDose,
  type ClinicPlan,
  type Day,
  type Entry,
  type Instant,
  type PatientChart,
} from '../model';
import type { ReviewMarks } from './alerts/reviews';

export type ClinicChart = PatientChart & { clinicPlan: ClinicPlan };

export function clinicTreatment({ clinicPlan }: Pick<ClinicChart, 'clinicPlan'>): ActiveTreatment {
  const treatment = activeTreatment({ clinicPlan, standardPlan: null });
  if (!treatment) throw new Error('A live link has no plan.');
  return treatment;
}

const DOSES_ASKED_FOR_ZONE = 5;

/** Where the patient is likely to be: the zones of the latest doses at home, the latest first. */
export function zonesOfLatestDoses(entries: Entry[], now: Date): string[] {
  return entriesInForce(entries, now)
    .filter(isLoggedDose)
    .filter(({ place }) => place === 'home')
    .slice(-DOSES_ASKED_FOR_ZONE)
    .flatMap(({ timeZone }) => timeZone ?? [])
    .reverse();
}

/** What the server knows about a linked patient, apart from their records. */
export interface LinkDetails {
  id: string;
  /** The name and the date of birth that the clinic entered. */
  name: string;
  birthDate: Day;
  chartNumber: string;
  /** The patient's own zone. */
  timeZone: string;
  /** The family's last contact with the server. Rules may read only its day. */
  lastSeenAt: Instant;
  reviewMarks: ReviewMarks;
  /** The earliest follow-up that staff have not marked done. */
  nextFollowUpOn: Day | null;
}

/** Everything that the portal's rules read about one patient. */
export interface LinkedChart {
  link: LinkDetails;
  chart: ClinicChart;
  /** The sync counter of each entry, by its id. */
  counters: Map<string, number>;
}
