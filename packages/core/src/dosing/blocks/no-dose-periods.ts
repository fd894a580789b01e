import type { Day, Entry, EntryKind, Instant } from '../../model';
import { dayAtOffset, daysBetween, shiftDay, startOfDayAt } from '../../time';
import { lastDayCoveredBy, saysKeptDosing } from './gaps';
import { holdsIn, wasGivenInHold, type LoggedHold } from './holds';
import { pausesIn } from './pauses';
import { coveredDaysLookup, type Span } from './spans';
import { plannedVisits, type PlannedVisit } from './visits';

/** A time in which the log says to give no dose at home. */
export interface NoDosePeriod {
  kind: 'deferred' | 'paused' | 'on_hold' | 'reaction_open' | 'visit_today';
  from: Instant;
  /** Null while nobody has ended it. */
  until: Instant | null;
  /** Of the place where it began. */
  utcOffsetMinutes: number;
}

function periodFrom(start: Entry, kind: NoDosePeriod['kind'], until?: Instant): NoDosePeriod {
  const { deviceTime, utcOffsetMinutes } = start;
  return { kind, from: deviceTime, until: until ?? null, utcOffsetMinutes };
}

function ownPeriod(entry: Entry): NoDosePeriod | null {
  if (entry.removedAt !== null) return null;
  if (entry.kind === 'deferral') return periodFrom(entry, 'deferred', entry.endsAt);
  if (entry.kind === 'reaction' && entry.openUntil) {
    return periodFrom(entry, 'reaction_open', entry.openUntil);
  }
  return null;
}

/** The part of the visit's day for which the appointment stood. */
function visitPeriod({ appointment, start, end }: PlannedVisit): NoDosePeriod[] {
  const dayStart = startOfDayAt(appointment.day, start.utcOffsetMinutes);
  const dayEnd = startOfDayAt(shiftDay(appointment.day, 1), start.utcOffsetMinutes);
  const from = start.deviceTime > dayStart ? start.deviceTime : dayStart;
  const until = end && end.deviceTime < dayEnd ? end.deviceTime : dayEnd;
  return from < until ? [{ ...periodFrom(start, 'visit_today', until), from }] : [];
}

/** No hold lasts this long, so a wrong clock dated the reaction of one that seems to. */
const LONGEST_HOLD_DAYS = 5 * 365;

/** A reaction dated in 2000 holds dosing until it is cleared, but did not on every day since 2000. */
function holdPeriod({ start, end }: LoggedHold, firstDose: Entry | undefined): NoDosePeriod[] {
  const period = periodFrom(start, 'on_hold', end?.deviceTime);
  const lastedUntil = end ?? firstDose ?? start;
  if (daysBetween(start.day, lastedUntil.day) <= LONGEST_HOLD_DAYS) return [period];
  return end ? [{ ...period, from: startOfDayAt(end.day, end.utcOffsetMinutes) }] : [];
}

/** Oldest first, as `entries` must be. */
export function noDosePeriods(entries: Entry[]): NoDosePeriod[] {
  const firstDose = entries.find(({ kind }) => kind === 'dose');
  return [
    ...entries.map(ownPeriod).filter((period) => period !== null),
    ...pausesIn(entries).map(({ pause, end }) => periodFrom(pause, 'paused', end?.deviceTime)),
    ...holdsIn(entries).flatMap((hold) => holdPeriod(hold, firstDose)),
    ...plannedVisits(entries).flatMap(visitPeriod),
  ].sort((a, b) => (a.from < b.from ? -1 : 1));
}

/** Returns a test for whether a period of these kinds covers any part of a day. */
export function daysInPeriods(
  periods: NoDosePeriod[],
  kinds: NoDosePeriod['kind'][],
): (day: Day) => boolean {
  const spans = periods
    .filter(({ kind }) => kinds.includes(kind))
    .map(({ from, until, utcOffsetMinutes }) => ({
      from: dayAtOffset(from, utcOffsetMinutes),
      until: until && dayAtOffset(new Date(Date.parse(until) - 1), utcOffsetMinutes),
    }));
  return coveredDaysLookup(spans);
}

const ENDS_EMPTY_DAYS: EntryKind[] = ['dose', 'clearance', 'pause', 'resume'];

/** Returns a test for whether the family said "We kept dosing" of a day with no entry. */
export function keptDosingDays(entries: Entry[]): (day: Day) => boolean {
  const spans: Span[] = [];
  let lastAccountedDay: Day | null = null;
  for (const entry of entries) {
    if (saysKeptDosing(entry)) {
      const from = lastAccountedDay === null ? '' : shiftDay(lastAccountedDay, 1);
      spans.push({ from, until: lastDayCoveredBy(entry) });
    }
    if (ENDS_EMPTY_DAYS.includes(entry.kind) && !wasGivenInHold(entry)) {
      lastAccountedDay = lastDayCoveredBy(entry);
    }
  }
  return coveredDaysLookup(spans);
}
