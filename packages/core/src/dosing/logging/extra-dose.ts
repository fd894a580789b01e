import {
  refuse,
  saveEntries,
  type PatientChart,
  type Decision,
  type EntryOf,
  type RuleContext,
} from '../../model';
import { dayOf, inZoneOf } from '../../time';
import { earliestDoseTime, timeRefusal } from './dose-time';
import { chartAsOf, doseOn, newEntryBase } from '../log';
import { activeDeferral } from '../blocks/waits';

export type ExtraDoseCircumstance = EntryOf<'extra_dose'>['circumstance'];

/** Why a dose at that time could not be the day's own. Null where it could. */
export function extraDoseCircumstance(
  chart: PatientChart,
  givenAt: Date,
  now: Date,
): ExtraDoseCircumstance | null {
  const time = inZoneOf(givenAt, now);
  if (doseOn(chart.entries, dayOf(time))) return 'second_dose';
  return activeDeferral(chartAsOf(chart, time), time) ? 'during_deferral' : null;
}

interface ExtraDoseInput {
  givenAt: Date;
  note: string;
}

export function recordExtraDose(
  chart: PatientChart,
  { givenAt, note }: ExtraDoseInput,
  context: RuleContext,
): Decision {
  const badTime = timeRefusal(givenAt, context.now, earliestDoseTime(chart, context.now));
  if (badTime) return badTime;

  const circumstance = extraDoseCircumstance(chart, givenAt, context.now);
  if (!circumstance) {
    return refuse('That day has no dose yet, so record this as a dose already given.', 'givenAt');
  }

  const base = newEntryBase(chart.patient.id, context, givenAt);
  return saveEntries({ ...base, kind: 'extra_dose', circumstance, note });
}
