import {
  refuse,
  saveEntries,
  type Chart,
  type Decision,
  type EntryOf,
  type Moment,
} from '../model';
import { dayOf, inZoneOf } from '../time';
import { timeRefusal } from './dose-time';
import { chartAsOf, doseOn, newEntryBase } from './log';
import { activeDeferral, allergenEaten, tooSoonUntil } from './waits';

export type ExtraDoseCircumstance = EntryOf<'extra_dose'>['circumstance'];

/** Why a dose at that time could not be the day's own. Null where it could. */
export function extraDoseCircumstance(
  chart: Chart,
  givenAt: Date,
  now: Date,
): ExtraDoseCircumstance | null {
  if (doseOn(chart.entries, dayOf(inZoneOf(givenAt, now)))) return 'second_dose';
  return activeDeferral(chartAsOf(chart, givenAt), givenAt) ? 'during_deferral' : null;
}

interface ExtraDoseInput {
  givenAt: Date;
  note: string;
}

export function recordExtraDose(
  chart: Chart,
  { givenAt, note }: ExtraDoseInput,
  moment: Moment,
): Decision {
  const badTime = timeRefusal(givenAt, moment.now);
  if (badTime) return badTime;

  const circumstance = extraDoseCircumstance(chart, givenAt, moment.now);
  if (!circumstance) {
    return refuse('That day has no dose yet, so record this as a dose already given.', 'givenAt');
  }

  const base = newEntryBase(chart.patient.id, moment, givenAt);
  return saveEntries({ ...base, kind: 'extra_dose', circumstance, note });
}

/** An extra dose, for the 12 hours that it starts. */
export function recentExtraDose(chart: Chart, now: Date): EntryOf<'extra_dose'> | null {
  const last = allergenEaten(chart, now).at(-1);
  return last?.kind === 'extra_dose' && tooSoonUntil(chart, now) ? last : null;
}
