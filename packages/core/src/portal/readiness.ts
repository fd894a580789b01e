import { countedDoses, unfinishedDoseIds } from '../dosing';
import {
  countsAgainstDose,
  isAnyReaction,
  worstLevel,
  type AnyReaction,
  type ReactionLevel,
} from '../history';
import type { ClinicPlan, Dose, Entry } from '../model';
import { daysBetween } from '../time';
import { clinicTreatment, type ClinicChart } from './linked-chart';
import { isSameDose } from './orders';
import type { PatientStatus } from './patient-status';

/** How the days on the current step went. A day counts once, however many doses it has. */
export interface StepReadiness {
  fullDoses: number;
  /** One for each of the step's days. Null on the last step, which has no end. */
  dosesNeeded: number | null;
  /** More of a food than the step has, such as an up-dose that the patient reacted to. */
  largerDoses: number;
  /** Reduced, partly given, or not all eaten. */
  smallerDoses: number;
  daysWithNoDose: number;
  dosesWithSymptoms: number;
  worstLevel: ReactionLevel | null;
}

function followedDoseId(reaction: AnyReaction, lastDose: Entry | undefined): string | null {
  if (reaction.kind === 'visit') return reaction.doseId;
  return lastDose && countsAgainstDose(reaction, lastDose) ? lastDose.id : null;
}

/** By the id of the dose that they followed. `entries` are oldest first. */
export function reactionsByDose(entries: Entry[]): Map<string, AnyReaction[]> {
  const doses = new Set<Entry>(countedDoses(entries));
  const byDose = new Map<string, AnyReaction[]>();
  let lastDose: Entry | undefined;

  for (const entry of entries) {
    if (doses.has(entry)) lastDose = entry;
    if (!isAnyReaction(entry) || entry.removedAt !== null) continue;
    const doseId = followedDoseId(entry, lastDose);
    if (doseId) byDose.set(doseId, [...(byDose.get(doseId) ?? []), entry]);
  }
  return byDose;
}

export function isOnLastStep({ protocol, stepId }: ClinicPlan): boolean {
  return protocol.steps.at(-1)?.id === stepId;
}

/** The chart must hold every entry since the step began. */
export function stepReadiness(
  { entries, clinicPlan }: ClinicChart,
  { firstOpenDay }: Pick<PatientStatus, 'firstOpenDay'>,
): StepReadiness {
  const { step, stepSince } = clinicTreatment({ clinicPlan });
  const unfinishedIds = unfinishedDoseIds(entries);
  const byDose = reactionsByDose(entries);

  function isLarger({ foods }: Dose): boolean {
    return foods.some(
      ({ id, takenMg }) => takenMg > (step.foods.find((food) => food.id === id)?.plannedMg ?? 0),
    );
  }

  function isFull({ id, foods }: Dose): boolean {
    const wasAllGiven = step.foods.every((planned) =>
      foods.some((food) => food.id === planned.id && food.takenMg >= planned.plannedMg),
    );
    return wasAllGiven && !unfinishedIds.has(id);
  }

  const sinceFirstDay = countedDoses(entries).filter(({ day }) => day >= stepSince);
  // The step can change after that day's dose of the step before.
  const doses = sinceFirstDay.filter((dose) => dose.day > stepSince || isSameDose(dose, step));
  const countDistinctDays = (given: Dose[]): number => new Set(given.map(({ day }) => day)).size;
  const largerDays = new Set(doses.filter(isLarger).map(({ day }) => day));
  const withinStep = doses.filter(({ day }) => !largerDays.has(day));
  const fullDoses = countDistinctDays(withinStep.filter(isFull));
  const closedDays = Math.max(0, daysBetween(stepSince, firstOpenDay));

  return {
    fullDoses,
    dosesNeeded: isOnLastStep(clinicPlan) ? null : step.minDays,
    largerDoses: largerDays.size,
    smallerDoses: countDistinctDays(withinStep) - fullDoses,
    daysWithNoDose:
      closedDays - countDistinctDays(sinceFirstDay.filter(({ day }) => day < firstOpenDay)),
    dosesWithSymptoms: doses.filter(({ id }) => byDose.has(id)).length,
    worstLevel: worstLevel(doses.flatMap(({ id }) => byDose.get(id) ?? [])),
  };
}
