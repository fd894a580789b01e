import type { Entry, TierLevel } from '../../model';
import { dayOf, shiftDay } from '../../time';
import type { LinkedChart } from '../linked-chart';
import type { PatientStatus } from '../patient-status';
import { reviewKey, type ReviewableKind } from './reviews';

/** From most to least urgent. */
export const ALERT_KINDS = [
  'unreadable',
  'hold',
  'reaction',
  'crossed_order',
  'double_dose',
  'excess_dose',
  'against_advice',
  'late_vomiting',
  'frequent_symptoms',
  'missed',
  'deferred',
  'hold_lifted',
  'follow_up',
  'visit_passed',
  'locked',
  'no_sync',
  'paused',
  'lower_dose',
  'step_complete',
] as const;

/** Something about a patient that the clinic should know. */
export interface PatientAlert {
  kind: (typeof ALERT_KINDS)[number];
  /** Display text, such as "2 days missed". */
  label: string;
  /** A tier is for what the patient ate or felt. All else is `routine`, or `quiet` if nothing is due. */
  tone: TierLevel | 'routine' | 'quiet';
  /** What to send to mark it reviewed. Empty where it only ends by itself, as a hold does. */
  reviewKeys: string[];
}

export interface AlertFacts extends LinkedChart {
  status: PatientStatus;
}

export function isUnreviewed(facts: AlertFacts, kind: ReviewableKind, entry: Entry): boolean {
  return (facts.counters.get(entry.id) ?? 0) > (facts.link.reviewMarks[kind] ?? 0);
}

export function unlessReviewed(
  facts: AlertFacts,
  causes: Entry[],
  alert: Omit<PatientAlert, 'reviewKeys'> & { kind: ReviewableKind },
): PatientAlert | null {
  if (!causes.some((entry) => isUnreviewed(facts, alert.kind, entry))) return null;
  const lastCounter = Math.max(...causes.map(({ id }) => facts.counters.get(id) ?? 0));
  return { ...alert, reviewKeys: [reviewKey(alert.kind, lastCounter)] };
}

/** Today is the last of the days. */
export function isWithinDays(days: number, now: Date): (entry: Entry) => boolean {
  const dayBefore = shiftDay(dayOf(now), -days);
  return ({ day }) => day > dayBefore;
}
