import { addMinutes } from 'date-fns/addMinutes';
import type { PatientChart } from '../../model';
import { inZoneOf } from '../../time';
import type { ActiveTreatment } from '../treatment/active-treatment';
import { lastIntake } from '../intake';

export interface Aftercare {
  givenAt: Date;
  watchUntil: Date;
  /** No bed until then. */
  restUntil: Date;
  noExerciseUntil: Date;
}

/** The times that follow the last dose, for as long as any is still to come. */
export function aftercare(
  chart: PatientChart,
  treatment: ActiveTreatment,
  now: Date,
): Aftercare | null {
  const last = lastIntake(chart, now);
  if (!last) return null;

  const givenAt = inZoneOf(last.deviceTime, now);
  const ends = {
    watchUntil: addMinutes(givenAt, treatment.protocol.watchMinutes),
    restUntil: addMinutes(givenAt, treatment.protocol.restMinutes),
    noExerciseUntil: addMinutes(givenAt, treatment.noExerciseMinutes),
  };
  return Object.values(ends).some((end) => end > now) ? { givenAt, ...ends } : null;
}
