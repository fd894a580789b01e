import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { SECOND_DOSE_MINUTES } from '../../clinical';
import type { ActionDone } from '../../model';
import { isSameMedicine, tickId } from '../guide/reaction-action';

const ID_PREFIX = 'again-';

/** Of two parents' ticks of one step. If false, the step was done once, at the earlier time. */
export function isFurtherDose(done: ActionDone, other: ActionDone): boolean {
  const minutesApart = Math.abs(differenceInMinutes(done.doneAt, other.doneAt));
  return done.medicationKind !== null && minutesApart >= SECOND_DOSE_MINUTES;
}

/** The same on every phone and on the server. `tickTime` is in milliseconds. */
export function furtherDoseId(actionId: string, tickTime: number): string {
  return ID_PREFIX + tickId(actionId, tickTime);
}

function isSameDose(a: ActionDone, b: ActionDone): boolean {
  const areEpinephrine = a.medicationKind === 'epinephrine' && b.medicationKind === 'epinephrine';
  return (areEpinephrine || isSameMedicine(a, b)) && !isFurtherDose(a, b);
}

/**
 * A further dose that another tick already counts. A parent who had not heard of the first
 * injection ticks the second as the first, while the other ticks it as the second.
 */
export function doseCountedTwice(steps: ActionDone[]): ActionDone | undefined {
  return steps
    .filter(({ actionId }) => actionId.startsWith(ID_PREFIX))
    .findLast((dose) => steps.some((other) => other !== dose && isSameDose(dose, other)));
}
