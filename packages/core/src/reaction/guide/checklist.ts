import type { DecimalMark } from '../../amounts';
import { STANDARD_ACTION_PLAN } from '../../clinical';
import type { ActionDone, Medication } from '../../model';
import { epinephrineDoses } from './current-reaction';
import { FIRST_DOSE_ID, SECOND_DOSE_ID, guideSteps, type GuideStep } from './guide-steps';
import { otherMedicineSteps } from './other-medicines';
import { actionOf, isSameMedicine } from './reaction-action';

export interface ChecklistStep extends GuideStep {
  done: ActionDone | undefined;
  /** Doses of epinephrine are ticked in order, and undone in the reverse one. */
  isLocked: boolean;
}

export interface Checklist {
  planned: ChecklistStep[];
  /** Every other medicine that is listed or was given. */
  others: ChecklistStep[];
}

/** A tier's steps with what has been done, under that tier or a lower one. */
export function checklistOf(
  planned: GuideStep[],
  actionsDone: ActionDone[],
  medications: Medication[],
  decimalMark: DecimalMark = '.',
): Checklist {
  const others = [
    ...otherMedicineSteps(planned, medications, decimalMark),
    ...unplannedSecondDose(planned, actionsDone, medications, decimalMark),
  ];
  const matches = matchActions([...planned, ...others], actionsDone);
  const matched = [...matches.values()];
  const unlisted = actionsDone.filter((done) => done.medicationKind && !matched.includes(done));
  const doses = epinephrineDoses(actionsDone);

  function withState(step: GuideStep, done = matches.get(step)): ChecklistStep[] {
    const showsAsAnotherStep = !done && actionsDone.some(({ actionId }) => actionId === step.id);
    if (showsAsAnotherStep) return [];

    const isLocked = done
      ? doses.slice(0, -1).includes(done)
      : step.role === 'second_epinephrine' && doses.length === 0;
    return [{ ...step, done, isLocked }];
  }

  return {
    planned: planned.flatMap((step) => withState(step)),
    others: [
      ...others.flatMap((step) => withState(step)),
      ...unlisted.flatMap((done) => withState(stepOf(done), done)),
    ],
  };
}

/** Epinephrine in any tier can need a second dose, from the same kind of device. */
function unplannedSecondDose(
  planned: GuideStep[],
  actionsDone: ActionDone[],
  medications: Medication[],
  decimalMark: DecimalMark,
): GuideStep[] {
  const [first] = epinephrineDoses(actionsDone);
  if (!first || planned.some(({ id }) => id === SECOND_DOSE_ID)) return [];

  const device = medications.filter(({ id }) => id === first.medicationId);
  const steps = guideSteps(STANDARD_ACTION_PLAN, 'severe', device, decimalMark);
  return steps.filter(({ id }) => id === SECOND_DOSE_ID);
}

/** Gives each action to one step at most, so that nobody is told to give a medicine twice. */
function matchActions(steps: GuideStep[], actionsDone: ActionDone[]): Map<GuideStep, ActionDone> {
  const matches = new Map<GuideStep, ActionDone>();
  const unmatched = new Set(actionsDone);

  function match(
    candidates: GuideStep[],
    fits: (step: GuideStep, done: ActionDone) => boolean,
  ): void {
    for (const step of candidates) {
      const done = [...unmatched].find((action) => fits(step, action));
      if (!done || matches.has(step)) continue;
      matches.set(step, done);
      unmatched.delete(done);
    }
  }

  const hasSameId = (step: GuideStep, done: ActionDone): boolean => step.id === done.actionId;
  const doseSteps = [FIRST_DOSE_ID, SECOND_DOSE_ID].flatMap((doseId) =>
    steps.filter(({ id }) => id === doseId),
  );
  match(doseSteps, hasSameId);
  // Whichever device it came from, a dose of epinephrine is the first or the second.
  match(doseSteps, (_, done) => done.medicationKind === 'epinephrine');
  match(steps, hasSameId);
  match(steps, isSameMedicine);
  return matches;
}

function stepOf(done: ActionDone): GuideStep {
  return { ...actionOf(done), role: 'medication', title: done.text, medicine: '', detail: '' };
}
