import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { SECOND_DOSE_MINUTES } from '../../clinical';
import type { ActionDone } from '../../model';

/** As much of a step's id as fits in the id of its further dose. */
const ACTION_ID_CHARACTERS = 60;

/** Of two parents' ticks of one step. If false, the step was done once, at the earlier time. */
export function isFurtherDose(done: ActionDone, earlier: ActionDone): boolean {
  const minutesApart = differenceInMinutes(done.doneAt, earlier.doneAt);
  return done.medicationKind !== null && minutesApart >= SECOND_DOSE_MINUTES;
}

/** The same on every phone and on the server. `tickTime` is in milliseconds. */
export function furtherDoseId(actionId: string, tickTime: number): string {
  return `again-${tickTime}-${actionId.slice(-ACTION_ID_CHARACTERS)}`;
}
