import { addMinutes } from 'date-fns/addMinutes';
import type { Chart } from '../model';
import { inZoneOf } from '../time';
import type { Plan } from './current-plan';
import { allergenEaten } from './waits';

export interface Aftercare {
  givenAt: Date;
  watchUntil: Date;
  /** No bed until then. */
  restUntil: Date;
  noExerciseUntil: Date;
}

/** The times that follow the last dose, for as long as any is still to come. */
export function aftercare(chart: Chart, plan: Plan, now: Date): Aftercare | null {
  const last = allergenEaten(chart, now).at(-1);
  if (!last) return null;

  const givenAt = inZoneOf(last.deviceTime, now);
  const ends = {
    watchUntil: addMinutes(givenAt, plan.protocol.watchMinutes),
    restUntil: addMinutes(givenAt, plan.protocol.restMinutes),
    noExerciseUntil: addMinutes(givenAt, plan.noExerciseMinutes),
  };
  return Object.values(ends).some((end) => end > now) ? { givenAt, ...ends } : null;
}
