import { addHours } from 'date-fns/addHours';
import type { Chart, Deferral, Entry } from '../model';
import { inZoneOf } from '../time';
import { entriesInForce } from './log';

export const MIN_HOURS_BETWEEN_DOSES = 12;

export function deferralEnd(deferral: Deferral): Date {
  return addHours(deferral.deviceTime, deferral.deferHours);
}

/** The running deferral that ends last. */
export function activeDeferral(chart: Chart, now: Date): Deferral | null {
  const running = entriesInForce(chart.entries, now)
    .filter((entry) => entry.kind === 'deferral')
    .filter((deferral) => deferralEnd(deferral) > now)
    .sort((a, b) => deferralEnd(a).getTime() - deferralEnd(b).getTime());
  return running.at(-1) ?? null;
}

export function wasEaten(entry: Entry): boolean {
  return entry.kind === 'dose' || entry.kind === 'extra_dose';
}

/** When enough time will have passed since the last dose. Null once it has. */
export function tooSoonUntil(chart: Chart, now: Date): Date | null {
  const last = entriesInForce(chart.entries, now).findLast(wasEaten);
  if (!last) return null;
  const until = addHours(last.deviceTime, MIN_HOURS_BETWEEN_DOSES);
  return until > now ? inZoneOf(until, now) : null;
}
