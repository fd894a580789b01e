import { addHours } from 'date-fns/addHours';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { min } from 'date-fns/min';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import { groupBy } from '../group-by';
import {
  isLoggedDose,
  saveEntries,
  type Day,
  type Decision,
  type Dose,
  type Entry,
  type EntryBase,
  type EntryOf,
  type Instant,
  type PatientChart,
  type RuleContext,
} from '../model';
import { dayAtOffset, dayOf, inZoneOf, instantOf, utcOffsetOf } from '../time';
import { endOfWaitAfter } from './blocks/waits';

/** Two clocks that differ by no more than this are both taken to be right. */
const TOLERANCE_HOURS = 1;

/** Dated in the future, each of these would count as that day's dose or block it. */
type DayEntry = EntryOf<'dose' | 'extra_dose' | 'deferral'>;

/** What the server's clock has read. */
export interface ServerTimes {
  atLastSync: Instant | null;
  /** Null for an entry that is not sent yet. */
  atArrivalOf: (entry: Entry) => Instant | null;
}

function isDayEntry(entry: Entry): entry is DayEntry {
  if (entry.author !== 'family' || entry.removedAt !== null) return false;
  return entry.kind === 'dose' || entry.kind === 'extra_dose' || entry.kind === 'deferral';
}

/** Later by more than two right clocks can differ. */
export function isWellAfter(time: Instant | Date, other: Instant | Date): boolean {
  return new Date(time) > addHours(other, TOLERANCE_HOURS);
}

function datedAt(time: Date): Pick<EntryBase, 'deviceTime' | 'day' | 'utcOffsetMinutes'> {
  return { deviceTime: instantOf(time), day: dayOf(time), utcOffsetMinutes: utcOffsetOf(time) };
}

function movedBack(entry: DayEntry, aheadMs: number, now: Date): DayEntry {
  const earlier = (time: Instant): Date => inZoneOf(subMilliseconds(time, aheadMs), now);
  const times = {
    ...datedAt(earlier(entry.deviceTime)),
    createdAt: instantOf(earlier(entry.createdAt)),
  };

  switch (entry.kind) {
    case 'dose': {
      const flags = [...new Set([...entry.flags, 'clock_ahead' as const])];
      return { ...entry, ...times, flags, originalTime: entry.originalTime ?? entry.deviceTime };
    }
    case 'deferral':
      return { ...entry, ...times, endsAt: instantOf(earlier(entry.endsAt)) };
    case 'extra_dose':
      return { ...entry, ...times };
  }
}

/**
 * These entries all existed by `seenAt`. If the newest is dated later, it is moved back to then.
 * An older entry that would then come after it had the same wrong clock, and is moved as far.
 */
function movedBackTo(entries: DayEntry[], seenAt: Instant | Date, now: Date): DayEntry[] {
  const newestFirst = [...entries].sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1));
  const [newest] = newestFirst;
  if (!newest) return [];

  const aheadMs = differenceInMilliseconds(newest.createdAt, seenAt);
  const moved: DayEntry[] = [];
  for (const entry of newestFirst) {
    if (!isWellAfter(entry.createdAt, moved.at(-1)?.createdAt ?? seenAt)) break;
    moved.push(movedBack(entry, aheadMs, now));
  }
  return moved;
}

function originalDayOf({ originalTime, utcOffsetMinutes }: Dose): Day | null {
  return originalTime && dayAtOffset(originalTime, utcOffsetMinutes);
}

/** A dose that the server had before its original day began was not given on that day. */
function withoutDisprovedTime(entry: DayEntry, arrival: Instant | null): DayEntry {
  if (entry.kind !== 'dose' || arrival === null) return entry;
  const originalDay = originalDayOf(entry);
  const isDisproved = originalDay && dayAtOffset(arrival, entry.utcOffsetMinutes) < originalDay;
  return isDisproved ? { ...entry, originalTime: null } : entry;
}

/**
 * No entry was made in the future, or after the server received it. One that says so came from a
 * clock that was ahead, and is moved back.
 */
export function correctClockAheadEntries(
  chart: PatientChart,
  { atLastSync, atArrivalOf }: ServerTimes,
  now: Date,
): Decision {
  // If this phone's clock is behind, correct entries would seem to be in the future.
  if (atLastSync === null || isWellAfter(atLastSync, now)) return saveEntries();
  // While this clock may still be ahead, moving today's dose would make it offer another.
  const mayStillBeAhead = isWellAfter(now, atLastSync);

  const entries = chart.entries.filter(isDayEntry);
  const pushes = groupBy(entries, (entry) => atArrivalOf(entry) ?? undefined);
  const sent = [...pushes].flatMap(([arrival, pushed]) => {
    const isInFuture = pushed.some(({ createdAt }) => isWellAfter(createdAt, now));
    return isInFuture || !mayStillBeAhead ? movedBackTo(pushed, arrival, now) : [];
  });

  const pending = entries.filter((entry) => atArrivalOf(entry) === null);
  const unsent = movedBackTo(pending, now, now);
  // These were all made since the last sync. If they don't fit, it is this clock that is behind.
  const isBehind = unsent.some(({ createdAt }) => isWellAfter(atLastSync, createdAt));
  const moved = isBehind ? sent : [...sent, ...unsent];

  const corrected = entries
    .map((entry) => moved.find(({ id }) => id === entry.id) ?? entry)
    .map((entry) => withoutDisprovedTime(entry, atArrivalOf(entry)));
  return saveEntries(...corrected.filter((entry) => !entries.includes(entry)));
}

/** A dose that was moved back, and the day on which it may really have been given. */
export interface DoseInDoubt {
  dose: Dose;
  originalDay: Day;
}

/**
 * Offline, a phone can't tell a clock that was ahead from one that was set back for a while. So when
 * the day first given to a moved dose comes, the family is asked, unless it has dosed since.
 */
export function doseInDoubt(chart: PatientChart, now: Date): DoseInDoubt | null {
  const dose = chart.entries.findLast(isLoggedDose);
  const day = dose && originalDayOf(dose);
  if (!dose?.originalTime || !day || dayOf(now) < day) return null;

  const waitEnd = endOfWaitAfter({ ...dose, deviceTime: dose.originalTime, day });
  return instantOf(now) < waitEnd ? { dose, originalDay: day } : null;
}

/** The family's answer: the dose was given on its original day, or on the one that it was moved to. */
export function confirmDoseDay(chart: PatientChart, day: Day, { now }: RuleContext): Decision {
  const dose = doseInDoubt(chart, now)?.dose;
  if (!dose?.originalTime) return saveEntries();
  if (day === dose.day) return saveEntries({ ...dose, originalTime: null });

  const time = inZoneOf(min([dose.originalTime, now]), now);
  return saveEntries({ ...dose, ...datedAt(time), createdAt: instantOf(time), originalTime: null });
}
