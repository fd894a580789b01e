import { differenceInMonths } from 'date-fns/differenceInMonths';
import { subHours } from 'date-fns/subHours';
import { allergenEaten, latestDose } from '../dosing';
import type { ActionDone, Chart, Entry, Patient } from '../model';
import { countOf, instantOf, timeOnDay, type Formats } from '../time';
import { symptomLabel } from './labels';
import type { OpenReaction } from './open-reaction';

export interface SummarySection {
  label: string;
  lines: string[];
}

export const RECENT_MEDICINE_HOURS = 24;

function medicineLines(actionsDone: ActionDone[], formats: Formats, now: Date): string[] {
  return actionsDone
    .filter(({ medicationKind }) => medicationKind !== null)
    .map(({ text, doneAt }) => `${text}, ${formats.when(doneAt, now)}`);
}

/** What was given in reactions that are already saved, for when symptoms come back. */
export function recentMedicineLines(entries: Entry[], formats: Formats, now: Date): string[] {
  const since = instantOf(subHours(now, RECENT_MEDICINE_HOURS));
  const recent = entries
    .filter((entry) => entry.kind === 'reaction')
    .filter(({ removedAt }) => removedAt === null)
    .flatMap(({ actionsDone }) => actionsDone)
    .filter(({ doneAt }) => doneAt >= since);
  return medicineLines(recent, formats, now);
}

/** What an ambulance crew asks for. With no patient, it holds the reaction alone. */
export function crewSummary(
  chart: Chart | null,
  open: OpenReaction,
  formats: Formats,
  now: Date,
): SummarySection[] {
  const given = [
    ...recentMedicineLines(chart?.entries ?? [], formats, now),
    ...medicineLines(open.actionsDone, formats, now),
  ];
  const since = `Since ${formats.when(open.startedAt, now)}`;
  const reaction = [
    { label: 'Symptoms', lines: [...open.symptoms.map(symptomLabel), since] },
    { label: 'Medicine given', lines: given.length > 0 ? given : ['None marked as given'] },
  ];
  if (!chart) return reaction;

  return [
    { label: 'Patient', lines: patientLines(chart.patient, formats, now) },
    { label: 'Last immunotherapy dose logged', lines: doseLines(chart, formats, now) },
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

function extraLine(entry: Entry, formats: Formats, now: Date): string {
  const when = formats.when(entry.deviceTime, now);
  if (entry.kind !== 'step_change') return `An extra dose, ${when}`;
  return `An up-dose of ${formats.amount(entry.to.plannedMg)}, ${when}`;
}

function doseLines(chart: Chart, formats: Formats, now: Date): string[] {
  const dose = latestDose(chart.entries, now);
  const extras = allergenEaten(chart, now)
    .filter(({ kind, day }) => kind !== 'dose' && (!dose || day >= dose.day))
    .map((entry) => extraLine(entry, formats, now));
  if (!dose) return extras.length > 0 ? extras : ['None logged'];

  return [
    `${dose.step.food}, ${formats.amount(dose.takenMg)} of protein`,
    `Given ${formats.ago(dose.deviceTime, now)}, ${formats.when(dose.deviceTime, now)}`,
    ...extras,
  ];
}
