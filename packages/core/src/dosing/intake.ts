import { plannedAmounts, takenAmounts, type FoodAmount } from '../amounts';
import type { Entry, EntryOf, Instant, PatientChart, VisitOutcome } from '../model';
import { entriesInForce, isOfficeDose, repeatedOfficeDoses, unfinishedDoseIds } from './log';
import { isLowerStep } from './treatment/active-treatment';

/** An entry that says that the patient ate the allergen. */
export type Intake = EntryOf<'dose' | 'extra_dose' | 'step_change'> & {
  /** Set on a dose that was spat out or eaten in part. */
  isUnfinished?: true;
};

export function isUpDose(entry: Entry): boolean {
  return (
    entry.kind === 'step_change' && entry.author === 'family' && !isLowerStep(entry.to, entry.from)
  );
}

/** The ids of the doses given at the visits that had that outcome. */
export function visitDoseIds(entries: Entry[], outcome: VisitOutcome): string[] {
  return entries
    .filter((entry) => entry.kind === 'visit')
    .filter((visit) => visit.outcome === outcome)
    .flatMap(({ doseId }) => doseId ?? []);
}

/** Empty for an extra dose, which records no amount. */
export function intakeAmounts(intake: Intake): FoodAmount[] {
  switch (intake.kind) {
    case 'dose':
      return takenAmounts(intake);
    case 'step_change':
      return plannedAmounts(intake.to);
    case 'extra_dose':
      return [];
  }
}

export function wasGivenAtHome(intake: Intake): boolean {
  return intake.kind === 'extra_dose' || (intake.kind === 'dose' && intake.place === 'home');
}

export function isAboveAdvice(intake: Intake): boolean {
  return intake.kind === 'dose' && intake.foods.some((food) => food.takenMg > food.advisedMg);
}

/** Each dose, extra dose and up-dose, in the order of `entries`. */
export function intakesIn(entries: Entry[]): Intake[] {
  const repeats = repeatedOfficeDoses(entries);
  const officeDays = new Set(entries.filter(isOfficeDose).map(({ day }) => day));

  const intakes = entries.filter((entry): entry is Intake => {
    if (entry.removedAt !== null) return false;
    // An up-dose may have no dose entry, as on a day already dosed at home. It was still given.
    if (isUpDose(entry)) return !officeDays.has(entry.day);
    return entry.kind === 'dose' ? !repeats.has(entry.id) : entry.kind === 'extra_dose';
  });
  const unfinished = unfinishedDoseIds(entries);
  return intakes.map((it) => (unfinished.has(it.id) ? { ...it, isUnfinished: true } : it));
}

/** The intakes that count at `now`, oldest first. */
export function recentIntakes(chart: PatientChart, now: Date): Intake[] {
  return intakesIn(entriesInForce(chart.entries, now));
}

export function lastIntake(chart: PatientChart, now: Date): Intake | undefined {
  return recentIntakes(chart, now).at(-1);
}

/** The last allergen eaten by that time. `intakes` are oldest first. */
export function intakeBefore(intakes: Intake[], time: Instant): Intake | undefined {
  return intakes.findLast(({ deviceTime }) => deviceTime <= time);
}
