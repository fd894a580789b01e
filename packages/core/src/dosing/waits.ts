import { addHours } from 'date-fns/addHours';
import type { Chart, Deferral, Entry } from '../model';
import { inZoneOf } from '../time';
import { doseOn, entriesInForce } from './log';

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

/** An up-dose on a day already dosed at home has no dose entry, only its change of step. */
function isUpDoseOnTopOfAnother(entry: Entry, entries: Entry[]): boolean {
  if (entry.kind !== 'step_change' || entry.author !== 'family') return false;
  if (entry.to.plannedMg < entry.from.plannedMg) return false;
  const dose = doseOn(entries, entry.day);
  return dose !== undefined && !dose.flags.includes('up_dose');
}

/** An entry for each time that the patient ate the allergen, oldest first. */
export function allergenEaten(chart: Chart, now: Date): Entry[] {
  const entries = entriesInForce(chart.entries, now);
  return entries.filter(
    (entry) =>
      entry.kind === 'dose' ||
      entry.kind === 'extra_dose' ||
      isUpDoseOnTopOfAnother(entry, entries),
  );
}

/** When enough time will have passed since the last dose. Null once it has. */
export function tooSoonUntil(chart: Chart, now: Date): Date | null {
  const last = allergenEaten(chart, now).at(-1);
  if (!last) return null;
  const until = addHours(last.deviceTime, MIN_HOURS_BETWEEN_DOSES);
  return until > now ? inZoneOf(until, now) : null;
}
