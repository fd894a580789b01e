import { latestDose, nextVisit, startOfNextDay, stepCopy } from '../dosing';
import { dayOf, daysFromTo, inZoneOf, instantOf, shiftDay } from '../time';
import { isEqual } from '../wire';
import { patientAlerts } from './alerts/patient-alerts';
import {
  clinicTreatment,
  type ClinicChart,
  type LinkDetails,
  type LinkedChart,
} from './linked-chart';
import { isSameName } from './names';
import type { PatientRow, ReadablePatientRow } from './patient-list';
import { patientStatus } from './patient-status';

function lastDoseTime(chart: ClinicChart, now: Date): PatientRow['lastDose'] {
  const dose = latestDose(chart.entries, now);
  if (!dose) return null;
  return { deviceTime: dose.deviceTime, day: dose.day, utcOffsetMinutes: dose.utcOffsetMinutes };
}

type RowHeading = Pick<LinkDetails, 'id' | 'name' | 'birthDate' | 'chartNumber' | 'timeZone'>;

/** For a patient whose stored records can't be read. It claims nothing about their dosing. */
export function unreadablePatientRow(link: RowHeading): PatientRow {
  const { id, name, birthDate, chartNumber, timeZone } = link;
  return {
    linkId: id,
    name,
    nameInApp: null,
    birthDate,
    chartNumber,
    timeZone,
    alerts: [{ kind: 'unreadable', label: 'Record can’t be read', tone: 'severe', reviewKeys: [] }],
    step: null,
    nextVisit: null,
    lastDose: null,
    today: 'unknown',
    lastSevenDays: [],
  };
}

/** `now` is in the patient's zone. */
export function patientRow({ link, chart, counters }: LinkedChart, now: Date): ReadablePatientRow {
  const status = patientStatus(chart, link.lastSeenAt, now);
  const week = daysFromTo(shiftDay(dayOf(now), -6), dayOf(now));
  return {
    linkId: link.id,
    name: link.name,
    nameInApp: isSameName(chart.patient.name, link.name) ? null : chart.patient.name,
    birthDate: link.birthDate,
    chartNumber: link.chartNumber,
    timeZone: link.timeZone,
    alerts: patientAlerts({ link, chart, counters, status }, now),
    step: stepCopy(clinicTreatment(chart).step),
    nextVisit: nextVisit(chart, now),
    lastDose: lastDoseTime(chart, now),
    today: status.today,
    lastSevenDays: week.map((day) => ({ day, status: status.statusOn(day) })),
  };
}

export interface ExpiringRow {
  row: PatientRow;
  validUntil: Date;
}

/**
 * The row, and a time before which the clock alone does not change it.
 *
 * It runs the rules just before the next midnight or entry, and halves that period until they give
 * the same row as now. So a new rule needs no change here, unless the clock alone could change its
 * result and then change it back within one such period.
 */
export function expiringPatientRow(patient: LinkedChart, now: Date): ExpiringRow {
  const row = patientRow(patient, now);
  const timeAfter = (ms: number): Date => inZoneOf(new Date(now.getTime() + ms), now);

  let periodMs = nextMidnightOrEntry(patient.chart, now) - now.getTime();
  while (periodMs > 1 && !isEqual(patientRow(patient, timeAfter(periodMs - 1)), row)) {
    periodMs = Math.ceil(periodMs / 2);
  }
  return { row, validUntil: timeAfter(periodMs) };
}

function nextMidnightOrEntry({ entries }: ClinicChart, now: Date): number {
  const midnight = startOfNextDay(now).getTime();
  const present = instantOf(now);
  const nextEntry = entries.find(({ deviceTime }) => deviceTime > present);
  return nextEntry ? Math.min(midnight, Date.parse(nextEntry.deviceTime)) : midnight;
}
