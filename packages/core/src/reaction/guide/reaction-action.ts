import type { ActionDone } from '../../model';
import { instantOf } from '../../time';
import type { GuideStep } from './guide-steps';

/** Something that can be done in a reaction, and marked as done. */
export type ReactionAction = Pick<GuideStep, 'id' | 'logText' | 'medicationKind' | 'medicationId'>;

export function stepDoneAt(action: ReactionAction, time: Date): ActionDone {
  const { id, logText, medicationKind, medicationId } = action;
  return { actionId: id, text: logText, medicationKind, medicationId, doneAt: instantOf(time) };
}

export function actionOf(done: ActionDone): ReactionAction {
  const { actionId, text, medicationKind, medicationId } = done;
  return { id: actionId, logText: text, medicationKind, medicationId };
}

/** As much of a step's id as fits in the id of a tick. */
const ACTION_ID_CHARACTERS = 60;

/** Tells one tick of a step from another, alike on every phone. `tickTime` is in milliseconds. */
export function tickId(actionId: string, tickTime: number): string {
  return `${tickTime}-${actionId.slice(-ACTION_ID_CHARACTERS)}`;
}

export function tickIdOf({ actionId, doneAt }: ActionDone): string {
  return tickId(actionId, Date.parse(doneAt));
}

type GivenMedicine = Pick<ActionDone, 'medicationKind' | 'medicationId'>;

/** Two tiers can ask for one medicine under different action ids. */
export function isSameMedicine(a: GivenMedicine, b: GivenMedicine): boolean {
  if (a.medicationKind !== b.medicationKind) return false;

  const hasBothIds = a.medicationId !== null && b.medicationId !== null;
  switch (a.medicationKind) {
    case 'antihistamine':
    case 'inhaler':
      // With no id to compare, any one of the kind counts, so that none is given twice.
      return !hasBothIds || a.medicationId === b.medicationId;
    case 'other':
      return hasBothIds && a.medicationId === b.medicationId;
    // One device gives both doses of epinephrine, so only their action ids tell them apart.
    case 'epinephrine':
    case null:
      return false;
  }
}
