import { millisecondsInHour } from 'date-fns/constants';
import {
  RECENT_DAYS,
  type Deferral,
  type Dose,
  type Entry,
  type PatientChart,
  type Reaction,
  type StepFood,
} from '../../model';
import { dayOf, shiftDay } from '../../time';
import { isEqual } from '../../wire';
import { saysKeptDosing } from '../blocks/gaps';
import { lastIntake, visitDoseIds, type Intake } from '../intake';
import { countedDoses, entriesInForce } from '../log';
import { activeTreatment, type NumberedStep } from '../treatment/active-treatment';

/** What clinics commonly ask for between two doses. */
export const COMMON_SPACING_HOURS = { least: 21, most: 27 } as const;

/** Outside these, the check gives a caution. */
export const CAUTION_SPACING_HOURS = { least: 18, most: 48 } as const;

/** It is `not_logged` where the family has said "We kept dosing" since the last logged dose. */
export type DoseSpacing = 'short' | 'ordinary' | 'long' | 'not_logged';

/** What the safety check tells from the log, before it asks anything. */
interface SinceLastDose {
  lastDose: Intake | undefined;
  spacing: DoseSpacing;
  /** Staff recorded a reaction to it, which has no entry among the `events`. */
  reactedAtClinic: boolean;
  /** Set where the last dose at home was of other foods or amounts than the step now has. */
  stepChange: { from: Dose; to: NumberedStep } | null;
  /** Oldest first. */
  events: (Deferral | Reaction)[];
}

function spacingAfter({ deviceTime }: Intake, entries: Entry[], now: Date): DoseSpacing {
  const hours = (now.getTime() - Date.parse(deviceTime)) / millisecondsInHour;
  if (hours < CAUTION_SPACING_HOURS.least) return 'short';
  if (hours <= CAUTION_SPACING_HOURS.most) return 'ordinary';

  const keptDosing = entries.filter(saysKeptDosing).some((it) => it.deviceTime > deviceTime);
  return keptDosing ? 'not_logged' : 'long';
}

function plannedMgByName({ foods }: { foods: StepFood[] }): Record<string, number> {
  return Object.fromEntries(foods.map(({ name, plannedMg }) => [name, plannedMg]));
}

function findStepChange(chart: PatientChart, entries: Entry[]): SinceLastDose['stepChange'] {
  const from = countedDoses(entries).findLast(({ place }) => place === 'home');
  const to = activeTreatment(chart)?.step;
  if (!from || !to || isEqual(plannedMgByName(from), plannedMgByName(to))) return null;
  return { from, to };
}

export function sinceLastDose(chart: PatientChart, now: Date): SinceLastDose {
  const lastDose = lastIntake(chart, now);
  const firstDay = shiftDay(dayOf(now), -RECENT_DAYS);
  const entries = entriesInForce(chart.entries, now);
  const events = entries
    .filter((entry) => entry.kind === 'deferral' || entry.kind === 'reaction')
    .filter(({ removedAt }) => removedAt === null)
    .filter((event) => (lastDose ? event.deviceTime >= lastDose.deviceTime : event.day > firstDay));
  return {
    lastDose,
    spacing: lastDose ? spacingAfter(lastDose, entries, now) : 'ordinary',
    reactedAtClinic: visitDoseIds(entries, 'reacted').some((id) => id === lastDose?.id),
    stepChange: findStepChange(chart, entries),
    events,
  };
}
