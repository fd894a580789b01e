import { RECENT_DAYS, type Chart, type Day, type Entry, type Missed } from '../model';
import { dayOf, instantOf, shiftDay } from '../time';
import { holdsIn, pausesIn } from './holds';
import { entriesInForce } from './log';
import { deferralEnd } from './waits';

/**
 * The Missed entries that stand. One that a phone made before it knew of a dose, a deferral,
 * a pause or a hold stays in the log and counts for nothing.
 */
export function standingMissed(allEntries: Entry[], now: Date): Missed[] {
  const entries = entriesInForce(allEntries, now);
  const answeredDays = new Set(
    entries.filter(({ kind }) => kind === 'dose' || kind === 'deferral').map(({ day }) => day),
  );
  const deferrals = entries
    .filter((entry) => entry.kind === 'deferral')
    .map((deferral) => ({ from: deferral.deviceTime, until: instantOf(deferralEnd(deferral)) }));
  const stoppages = [...pausesIn(entries), ...holdsIn(entries)].map(({ start, end }) => ({
    from: start.deviceTime,
    until: end?.deviceTime,
  }));
  const rests = [...deferrals, ...stoppages];

  function fellInARest({ deviceTime }: Missed): boolean {
    return rests.some(({ from, until }) => from <= deviceTime && (!until || deviceTime < until));
  }

  return entries
    .filter((entry) => entry.kind === 'missed')
    .filter((missed) => !answeredDays.has(missed.day) && !fellInARest(missed));
}

/** The latest two Missed days in a row, unless something since has acknowledged them. */
export function unacknowledgedMissedDays(chart: Chart, now: Date): [Day, Day] | null {
  const oldestDay = shiftDay(dayOf(now), -RECENT_DAYS);
  const missed = standingMissed(chart.entries, now).filter(({ day }) => day > oldestDay);
  const second = missed.findLast(({ day }) => missed.some((it) => it.day === shiftDay(day, -1)));
  if (!second) return null;

  const acknowledged = entriesInForce(chart.entries, now)
    .filter(({ kind }) => kind === 'acknowledgement' || kind === 'clearance' || kind === 'resume')
    .some(({ deviceTime }) => deviceTime >= second.deviceTime);
  return acknowledged ? null : [shiftDay(second.day, -1), second.day];
}
