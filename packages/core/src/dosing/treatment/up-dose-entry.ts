import { entrySchema, refuse, saveEntries } from '../../model';
import type { Decision, Dose, Entry, PatientChart } from '../../model';
import { isUpDose } from '../intake';
import { countedDoses, doseOn } from '../log';
import { stepChanges, type StepChange } from './step-changes';

export function isDoseOf(change: StepChange, dose: Dose): boolean {
  if (dose.removedAt !== null || !dose.flags.includes('up_dose')) return false;
  return dose.day === change.day && dose.stepNumber === change.to.number;
}

/** The change of step that an up-dose's dose came with, unless that was undone. */
export function stepChangeOf(chart: PatientChart, dose: Dose): StepChange | undefined {
  return stepChanges(chart).findLast((change) => isDoseOf(change, dose));
}

/** Once the dose that was logged at home on an up-dose's day is gone, the up-dose is that day's. */
export function restoreUpDose(chart: PatientChart): Decision {
  const { entries } = chart;
  // An up-dose's own entry can be on another day, if it was moved back for a wrong clock.
  const loggedSteps = countedDoses(entries)
    .filter(({ flags }) => flags.includes('up_dose'))
    .map(({ stepNumber }) => stepNumber);
  const doses = stepChanges(chart)
    .filter((change) => isUpDose(change) && !loggedSteps.includes(change.to.number))
    .filter((change) => !doseOn(entries, change.day))
    .map(doseOf);
  return saveEntries(...doses.filter(({ id }) => !entries.some((entry) => entry.id === id)));
}

/** Every phone makes the very same entry. */
function doseOf(change: StepChange): Entry {
  return entrySchema.parse({
    ...change,
    kind: 'dose',
    id: `dose-${change.id}`,
    status: 'taken',
    place: 'clinic',
    stepNumber: change.to.number,
    foods: change.to.foods.map((food) => ({
      ...food,
      advisedMg: food.plannedMg,
      takenMg: food.plannedMg,
      takenQuantity: null,
    })),
    reasons: [],
    flags: ['up_dose'],
    note: '',
  });
}

/**
 * Saves an edit of an up-dose, and keeps its change of step at the same time. The day is fixed,
 * since the days on this step and on the one before are counted from it.
 */
export function saveEditedUpDose(chart: PatientChart, before: Dose, edited: Dose): Decision {
  if (edited.day !== before.day) {
    const message =
      'To move an up-dose to another day, undo it on the Plan tab and record it again.';
    return refuse(message, 'givenAt');
  }

  const change = stepChangeOf(chart, before);
  if (!change || change.deviceTime === edited.deviceTime) return saveEntries(edited);
  return saveEntries(edited, { ...change, deviceTime: edited.deviceTime });
}
