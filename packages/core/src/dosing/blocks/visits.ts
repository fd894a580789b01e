import {
  refuse,
  saveEntries,
  type Appointment,
  type Decision,
  type Entry,
  type PatientChart,
  type RuleContext,
} from '../../model';
import { DAY_HAS_PASSED, dayOf } from '../../time';
import { isUpDose } from '../intake';
import { entriesInForce, newEntryBase } from '../log';
import { activeTreatment } from '../treatment/active-treatment';

export interface PlannedVisit {
  appointment: Appointment;
  start: Entry;
  /** The entry that moved it, or said that it took place or did not. */
  end: Entry | undefined;
}

function endsVisit(entry: Entry, { day }: Appointment): boolean {
  switch (entry.kind) {
    case 'next_visit':
    case 'unlink':
      return true;
    case 'visit':
    case 'visit_cancelled':
      return entry.day === day;
    case 'dose':
      return entry.day === day && entry.place === 'clinic';
    case 'step_change':
      return entry.day === day && isUpDose(entry);
    default:
      return false;
  }
}

/** Every visit that was ever planned. `entries` are oldest first. */
export function plannedVisits(entries: Entry[]): PlannedVisit[] {
  const visits: PlannedVisit[] = [];
  for (const entry of entries) {
    if (entry.removedAt !== null) continue;
    const latest = visits.at(-1);
    if (latest && !latest.end && endsVisit(entry, latest.appointment)) latest.end = entry;
    if (entry.kind === 'next_visit' && entry.appointment) {
      visits.push({ appointment: entry.appointment, start: entry, end: undefined });
    }
  }
  return visits;
}

/** The visit that is still to come, today or later. */
export function nextVisit(chart: Pick<PatientChart, 'entries'>, now: Date): Appointment | null {
  const latest = plannedVisits(entriesInForce(chart.entries, now)).at(-1);
  return latest && !latest.end && latest.appointment.day >= dayOf(now) ? latest.appointment : null;
}

export function visitToday(chart: PatientChart, now: Date): Appointment | null {
  const appointment = nextVisit(chart, now);
  return appointment?.day === dayOf(now) ? appointment : null;
}

/** The family's own entry of the next visit. Null says that none is planned. */
export function setNextVisit(
  chart: PatientChart,
  appointment: Appointment | null,
  context: RuleContext,
): Decision {
  if (activeTreatment(chart)?.mode === 'clinic') return refuse('Your clinic sets the next visit.');
  if (appointment && appointment.day < dayOf(context.now)) {
    return refuse(DAY_HAS_PASSED, 'day');
  }
  const base = newEntryBase(chart.patient.id, context);
  return saveEntries({ ...base, kind: 'next_visit', appointment });
}

/** The family's word that today's visit did not happen, so that the dose is given at home. */
export function cancelVisit(chart: PatientChart, context: RuleContext): Decision {
  if (!visitToday(chart, context.now)) return saveEntries();
  return saveEntries({ ...newEntryBase(chart.patient.id, context), kind: 'visit_cancelled' });
}
