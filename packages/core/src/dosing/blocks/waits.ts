import { addHours } from 'date-fns/addHours';
import type { Deferral, Instant, PatientChart } from '../../model';
import { dayOf, inZoneOf, instantOf, shiftDay, startOfDayAt } from '../../time';
import { lastIntake, type Intake } from '../intake';
import { startOfNextDay } from '../advice/time-of-day';

export const MIN_HOURS_BETWEEN_DOSES = 12;

/** A skip lasts until its day is over here too, since the family may have flown west. */
export function endOfDeferral({ day, endsAt, skipReason }: Deferral, now: Date): Instant {
  if (skipReason === null || day !== dayOf(now)) return endsAt;
  const midnight = instantOf(startOfNextDay(now));
  return endsAt > midnight ? endsAt : midnight;
}

/** The running deferral that ends last. One that a wrong clock dated ahead runs already. */
export function activeDeferral(chart: PatientChart, now: Date): Deferral | null {
  const running = chart.entries
    .filter((entry) => entry.kind === 'deferral')
    .filter((it) => it.removedAt === null && endOfDeferral(it, now) > instantOf(now))
    .sort((a, b) => Date.parse(endOfDeferral(a, now)) - Date.parse(endOfDeferral(b, now)));
  return running.at(-1) ?? null;
}

/** 12 hours later, and not on the same day, since a dose given in a deferral is that day's too. */
export function endOfWaitAfter({ deviceTime, day, utcOffsetMinutes }: Intake): Instant {
  const hoursLater = instantOf(addHours(deviceTime, MIN_HOURS_BETWEEN_DOSES));
  const nextDay = startOfDayAt(shiftDay(day, 1), utcOffsetMinutes);
  return hoursLater > nextDay ? hoursLater : nextDay;
}

/** When enough time will have passed since the last dose. Null once it has. */
export function tooSoonUntil(chart: PatientChart, now: Date): Date | null {
  const last = lastIntake(chart, now);
  if (!last) return null;
  const until = inZoneOf(endOfWaitAfter(last), now);
  return until > now ? until : null;
}
