import { countedDoses, lowerDoseLabel, nextVisit } from '../../dosing';
import { RECENT_DAYS } from '../../model';
import { countOf, dayOf } from '../../time';
import type { ClinicChart } from '../linked-chart';
import { lastAppointment } from '../orders/visits';
import { stepReadiness } from '../readiness';
import { isWithinDays, type AlertFacts, type PatientAlert } from './alert';

// Staff can't mark these reviewed. Each ends when its cause does.

function routine(kind: PatientAlert['kind'], label: string): PatientAlert {
  return { kind, label, tone: 'routine', reviewKeys: [] };
}

function quiet(kind: PatientAlert['kind'], label: string): PatientAlert {
  return { ...routine(kind, label), tone: 'quiet' };
}

export function followUpAlert({ link }: AlertFacts, now: Date): PatientAlert | null {
  const isDue = link.nextFollowUpOn !== null && link.nextFollowUpOn <= dayOf(now);
  return isDue ? routine('follow_up', 'Follow-up due') : null;
}

/** Such as a first dose, which is often given before the family links. */
function hasUnrecordedOfficeDose({ entries, clinicPlan }: ClinicChart, now: Date): boolean {
  const dose = countedDoses(entries)
    .filter(isWithinDays(RECENT_DAYS, now))
    .findLast(({ place, author }) => place === 'clinic' && author === 'family');
  if (!dose || dose.createdAt < clinicPlan.linkedAt) return false;

  const savedSince = entries.filter((it) => it.createdAt > dose.createdAt && !it.removedAt);
  return !savedSince.some(({ kind }) => kind === 'visit' || kind === 'next_visit');
}

/** Until a visit is recorded, the family goes on with the old step. */
export function passedVisitAlert({ chart }: AlertFacts, now: Date): PatientAlert | null {
  const notRecorded = routine('visit_passed', 'Visit not recorded');
  if (hasUnrecordedOfficeDose(chart, now)) return notRecorded;

  const day = lastAppointment(chart, now)?.day;
  // It is no longer to come once its day is over, or the family has logged its dose or called it off.
  if (!day || nextVisit(chart, now)) return null;

  const isOff = chart.entries.some(
    (entry) => entry.kind === 'visit_cancelled' && entry.day === day,
  );
  return isOff ? routine('visit_passed', 'Family says the visit did not happen') : notRecorded;
}

export function lockedAlert({ chart }: AlertFacts): PatientAlert | null {
  return chart.unlockedSince === null
    ? routine('locked', 'No subscription: can’t log doses')
    : null;
}

export function noSyncAlert({ status: { daysWithoutSync } }: AlertFacts): PatientAlert | null {
  if (daysWithoutSync === null) return null;
  return routine('no_sync', `No sync for ${daysWithoutSync} days`);
}

export function planAlert({ chart, status }: AlertFacts): PatientAlert | null {
  if (status.pause) return quiet('paused', 'Dosing paused');
  if (status.hold) return null;
  if (status.lowerDose) return quiet('lower_dose', lowerDoseLabel(status.lowerDose));

  const { fullDoses, dosesNeeded, dosesWithSymptoms } = stepReadiness(chart, status);
  if (dosesNeeded === null || fullDoses < dosesNeeded) return null;
  if (dosesWithSymptoms === 0) return quiet('step_complete', 'Step interval complete');
  const symptoms = `${dosesWithSymptoms} with symptoms`;
  return quiet('step_complete', `${countOf(fullDoses, 'full dose')}, ${symptoms}`);
}
