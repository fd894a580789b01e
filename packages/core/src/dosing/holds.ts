import {
  HOLD_CAUSES,
  type Chart,
  type Day,
  type Entry,
  type EntryOf,
  type HoldCause,
} from '../model';
import { dayOf, daysBetween, shiftDay } from '../time';
import { dayAdded, entriesInForce, latestDose } from './log';

/** This many whole days with no dose put dosing on hold. */
export const HOLD_AFTER_DAYS = 3;

const ENTRY_CAUSES = ['unlinked_while_paused', ...HOLD_CAUSES] as const;
type EntryCause = HoldCause | 'unlinked_while_paused';

export interface Hold {
  /** The most serious cause, where there are several. */
  cause: EntryCause | 'no_dose' | 'dosed_after_break';
  /** The day of that cause, or the first day with no dose. */
  since: Day;
  /** What a clearance must list to lift it. A break has none: any clearance ends it. */
  keys: string[];
}

/** A pause or a hold, with the entry that began it and the one that ended it, if any has. */
export interface Stoppage {
  start: Entry;
  end: Entry | undefined;
}

function causeOf(entry: Entry): EntryCause | null {
  if (entry.kind === 'reaction') return entry.holdCause;
  if (entry.kind === 'unlink' && entry.wasPaused) return 'unlinked_while_paused';
  return null;
}

export function holdsIn(entries: Entry[]): (Stoppage & { cause: EntryCause; key: string })[] {
  const clearances = entries.filter((entry) => entry.kind === 'clearance');
  return entries.flatMap((start) => {
    const cause = causeOf(start);
    if (cause === null) return [];
    // The cause is part of the key, so a cleared reaction holds again if it turns out worse.
    const key = `${start.id}:${cause}`;
    return { start, cause, key, end: clearances.find(({ holdKeys }) => holdKeys.includes(key)) };
  });
}

export function pausesIn(entries: Entry[]): (Stoppage & { start: EntryOf<'pause'> })[] {
  const changes = entries.filter(
    ({ kind }) => kind === 'pause' || kind === 'resume' || kind === 'unlink',
  );
  return changes.flatMap((start, index) =>
    start.kind === 'pause' ? { start, end: changes[index + 1] } : [],
  );
}

export function activePause(chart: Chart, now: Date): EntryOf<'pause'> | null {
  const pauses = pausesIn(entriesInForce(chart.entries, now));
  return pauses.find(({ end }) => end === undefined)?.start ?? null;
}

/** The days from which the count of days with no dose starts again. */
export function restartDays(chart: Chart, now: Date): Day[] {
  const days = entriesInForce(chart.entries, now)
    .filter(({ kind }) => kind === 'dose' || kind === 'clearance' || kind === 'resume')
    .map(({ day }) => day);
  const added = dayAdded(chart, now);
  return added === null ? days : [added, ...days];
}

export function lastRestartDay(chart: Chart, now: Date): Day {
  return restartDays(chart, now).sort().at(-1) ?? dayOf(now);
}

function isBreakBetween(restartDay: Day, day: Day): boolean {
  return daysBetween(restartDay, day) > HOLD_AFTER_DAYS;
}

function wasGivenInHold(entry: Entry): boolean {
  return entry.kind === 'dose' && entry.flags.includes('during_hold');
}

function holdAfterBreak(chart: Chart, now: Date): Hold | null {
  const restartDay = lastRestartDay(chart, now);
  if (isBreakBetween(restartDay, dayOf(now))) {
    return { cause: 'no_dose', since: shiftDay(restartDay, 1), keys: [] };
  }

  // Only the allergist ends the hold, so it outlasts a dose that was given in spite of it.
  const dose = latestDose(chart.entries, now);
  if (!dose || !wasGivenInHold(dose)) return null;
  const entries = chart.entries.filter((entry) => !wasGivenInHold(entry));
  if (!isBreakBetween(lastRestartDay({ ...chart, entries }, now), dose.day)) return null;
  return { cause: 'dosed_after_break', since: dose.day, keys: [] };
}

export function activeHold(chart: Chart, now: Date): Hold | null {
  const standing = holdsIn(entriesInForce(chart.entries, now))
    .filter(({ end }) => end === undefined)
    .sort((a, b) => ENTRY_CAUSES.indexOf(a.cause) - ENTRY_CAUSES.indexOf(b.cause));
  const worst = standing.at(-1);
  if (!worst) return holdAfterBreak(chart, now);
  return { cause: worst.cause, since: worst.start.day, keys: standing.map(({ key }) => key) };
}
