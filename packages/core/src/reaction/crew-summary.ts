import { differenceInMonths } from 'date-fns/differenceInMonths';
import { latestDose } from '../dosing';
import type { Chart, Patient } from '../model';
import { countOf, timeOnDay, type Formats } from '../time';
import { symptomLabel } from './labels';
import type { OpenReaction } from './open-reaction';

export interface SummarySection {
  label: string;
  lines: string[];
}

/** What an ambulance crew asks for. With no patient, it holds the reaction alone. */
export function crewSummary(
  chart: Chart | null,
  open: OpenReaction,
  formats: Formats,
  now: Date,
): SummarySection[] {
  const given = open.actionsDone
    .filter(({ medicationKind }) => medicationKind !== null)
    .map(({ text, doneAt }) => `${text}, ${formats.when(doneAt, now)}`);
  const since = `Since ${formats.when(open.startedAt, now)}`;
  const reaction = [
    { label: 'Symptoms', lines: [...open.symptoms.map(symptomLabel), since] },
    { label: 'Medicine given', lines: given.length > 0 ? given : ['None marked as given'] },
  ];
  if (!chart) return reaction;

  return [
    { label: 'Patient', lines: patientLines(chart.patient, formats, now) },
    { label: 'Last immunotherapy dose', lines: doseLines(chart, formats, now) },
    ...reaction,
  ];
}

function patientLines(
  { name, birthDate, weightKg }: Patient,
  formats: Formats,
  now: Date,
): string[] {
  const months = differenceInMonths(now, timeOnDay(birthDate, '00:00', now));
  const age = months < 24 ? countOf(months, 'month') : countOf(Math.floor(months / 12), 'year');
  const weight = weightKg === null ? 'weight not recorded' : `${formats.number(weightKg)}\u00A0kg`;
  return [name, `${age} old, ${weight}`];
}

function doseLines({ entries }: Chart, formats: Formats, now: Date): string[] {
  const dose = latestDose(entries, now);
  const extras = entries
    .filter(({ kind, removedAt }) => kind === 'extra_dose' && removedAt === null)
    .filter(({ deviceTime }) => !dose || deviceTime >= dose.deviceTime)
    .map(({ deviceTime }) => `An extra dose, ${formats.when(deviceTime, now)}`);
  if (!dose) return extras.length > 0 ? extras : ['None logged'];

  return [
    `${dose.step.food}, ${formats.amount(dose.takenMg)} of protein`,
    `Given ${formats.ago(dose.deviceTime, now)}, ${formats.when(dose.deviceTime, now)}`,
    ...extras,
  ];
}
