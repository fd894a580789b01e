import { millisecondsInDay } from 'date-fns/constants';
import type { Chart, Day, Dose, Entry, EntryBase, Instant, Moment } from '../model';
import { dayOf, inZoneOf, instantOf, utcOffsetOf } from '../time';

/** The fields that every new entry of the family's has. It happened now, unless `at` says when. */
export function newEntryBase(patientId: string, moment: Moment, at = moment.now): EntryBase {
  const local = inZoneOf(at, moment.now);
  return {
    id: moment.newId(),
    patientId,
    author: 'family',
    deviceTime: instantOf(local),
    day: dayOf(local),
    utcOffsetMinutes: utcOffsetOf(local),
    createdAt: instantOf(moment.now),
    editedAt: null,
    removedAt: null,
    note: '',
  };
}

/** Anything dated later than this was made under a wrong clock. */
function latestBelievable(now: Date): Instant {
  return new Date(now.getTime() + millisecondsInDay).toISOString();
}

/** The entries that count at `now`, oldest first. */
export function entriesInForce(entries: Entry[], now: Date): Entry[] {
  const present = instantOf(now);
  const believable = latestBelievable(now);

  return entries.filter((entry) => {
    // The server dated these, so they count even if the phone's clock is behind.
    if (entry.author === 'clinic' || entry.kind === 'unlink') return true;
    // A deleted reaction keeps its hold.
    if (entry.removedAt !== null && entry.kind !== 'reaction') return false;

    const waitsForItsTime =
      entry.kind === 'missed' || entry.kind === 'acknowledgement' || entry.kind === 'clearance';
    return entry.deviceTime <= (waitsForItsTime ? present : believable);
  });
}

/** The chart as it stood at an earlier time. */
export function chartAsOf(chart: Chart, time: Date): Chart {
  const instant = instantOf(time);
  return { ...chart, entries: chart.entries.filter((entry) => entry.deviceTime <= instant) };
}

/** Null where a wrong clock dated the patient far ahead. */
export function dayAdded({ patient }: Chart, now: Date): Day | null {
  if (patient.createdAt > latestBelievable(now)) return null;
  return dayOf(inZoneOf(patient.createdAt, now));
}

function isLoggedDose(entry: Entry): entry is Dose {
  return entry.kind === 'dose' && entry.removedAt === null;
}

export function doseOn(entries: Entry[], day: Day): Dose | undefined {
  return entries.filter((entry) => entry.day === day).findLast(isLoggedDose);
}

export function latestDose(entries: Entry[], now: Date): Dose | undefined {
  return entriesInForce(entries, now).findLast(isLoggedDose);
}

/** The days on which two phones, each offline, both logged a dose. */
export function doubleDoseDays(entries: Entry[]): Set<Day> {
  const dosed = new Set<Day>();
  const doubled = new Set<Day>();
  for (const { day } of entries.filter(isLoggedDose)) {
    if (dosed.has(day)) doubled.add(day);
    dosed.add(day);
  }
  return doubled;
}
