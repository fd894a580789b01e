import { differenceInHours } from 'date-fns/differenceInHours';
import type { PatientChart } from '../../model';
import { dayOf } from '../../time';
import { isAboveAdvice, recentIntakes, wasGivenAtHome, type Intake } from '../intake';
import { doubleDoseDays } from '../log';
import { doseFlags, type LogFlag } from '../logging/dose-flags';
import { MIN_HOURS_BETWEEN_DOSES } from '../blocks/waits';

/** How the patient came to have more of the allergen than was meant. */
export type DoseConcern = 'above_advised' | 'too_soon';

/** A concern lasts for the rest of the dose's day, and for 12 hours at least. */
function freshHomeIntakes(chart: PatientChart, now: Date): Intake[] {
  const today = dayOf(now);
  const isFresh = ({ day, deviceTime }: Intake): boolean =>
    day === today || differenceInHours(now.getTime(), deviceTime) < MIN_HOURS_BETWEEN_DOSES;
  // What a clinic gives is its own decision, and it watches the patient itself.
  return recentIntakes(chart, now).filter(isFresh).filter(wasGivenAtHome);
}

export function doseConcern(chart: PatientChart, now: Date): DoseConcern | null {
  const fresh = freshHomeIntakes(chart, now);
  if (fresh.length === 0) return null;

  const flagsById = doseFlags(chart, now);
  const flags: LogFlag[] = fresh.flatMap(({ id }) => flagsById.get(id) ?? []);
  if (flags.includes('above_order') || fresh.some(isAboveAdvice)) return 'above_advised';

  const doubleDays = doubleDoseDays(chart.entries);
  const isSecondOfDay = (intake: Intake): boolean =>
    intake.kind === 'extra_dose'
      ? recentIntakes(chart, now).some(({ id, day }) => day === intake.day && id !== intake.id)
      : doubleDays.has(intake.day);
  return flags.includes('too_soon') || fresh.some(isSecondOfDay) ? 'too_soon' : null;
}

const AGAINST_ADVICE: LogFlag[] = [
  'during_deferral',
  'during_hold',
  'during_pause',
  'on_visit_day',
  'told_to_defer',
];

/** The last dose at home, if it was given when there was to be none, whoever knew that then. */
export function recentUnplannedDose(chart: PatientChart, now: Date): Intake | null {
  const last = freshHomeIntakes(chart, now).at(-1);
  if (!last) return null;
  if (last.kind === 'extra_dose') return last;

  const flags = doseFlags(chart, now).get(last.id) ?? [];
  return flags.some((flag) => AGAINST_ADVICE.includes(flag)) ? last : null;
}
