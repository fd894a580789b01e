import { millisecondsInDay } from 'date-fns/constants';
import {
  isLoggedDose,
  RECENT_DAYS,
  type Day,
  type Dose,
  type Entry,
  type EntryBase,
  type EntryOf,
  type Instant,
  type PatientChart,
  type RuleContext,
} from '../model';
import { dayOf, inZoneOf, instantOf, shiftDay, utcOffsetOf } from '../time';

/** The fields that every new entry of the family's has. It happened now, unless `at` says when. */
export function newEntryBase(patientId: string, context: RuleContext, at = context.now): EntryBase {
  const local = inZoneOf(at, context.now);
  return {
    id: context.newId(),
    patientId,
    author: 'family',
    authorName: context.authorName ?? null,
    deviceTime: instantOf(local),
    day: dayOf(local),
    utcOffsetMinutes: utcOffsetOf(local),
    createdAt: instantOf(context.now),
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

  const repeats = repeatedOfficeDoses(entries);
  return entries.filter((entry) => {
    if (repeats.has(entry.id)) return false;
    // A deleted reaction keeps its hold.
    if (entry.removedAt !== null && entry.kind !== 'reaction') return false;
    // The server dated these, so they count even if the phone's clock is behind.
    if (entry.author === 'clinic' || entry.kind === 'unlink') return true;

    const waitsForItsTime =
      entry.kind === 'missed' || entry.kind === 'acknowledgement' || entry.kind === 'clearance';
    return entry.deviceTime <= (waitsForItsTime ? present : believable);
  });
}

/** The chart as it stood at an earlier time. */
export function chartAsOf(chart: PatientChart, time: Date): PatientChart {
  const instant = instantOf(time);
  return { ...chart, entries: chart.entries.filter((entry) => entry.deviceTime <= instant) };
}

/** Null where a wrong clock dated the patient far ahead. */
export function dayAdded({ patient }: PatientChart, now: Date): Day | null {
  if (patient.createdAt > latestBelievable(now)) return null;
  return dayOf(inZoneOf(patient.createdAt, now));
}

/** An entry dated long before the patient was added came from a wrong clock. */
export function earliestBelievableDay(chart: PatientChart, now: Date): Day {
  const added = dayAdded(chart, now);
  return added === null ? '' : shiftDay(added, -RECENT_DAYS);
}

/** The first believable day with an entry. */
export function firstDayOfLog(chart: PatientChart, now: Date): Day {
  const today = dayOf(now);
  const earliest = earliestBelievableDay(chart, now);
  const days = chart.entries.map(({ day }) => day).filter((day) => day >= earliest);
  return days.reduce((first, day) => (day < first ? day : first), today);
}

export function isOfficeDose(entry: Entry): entry is Dose {
  return isLoggedDose(entry) && entry.place === 'clinic';
}

/**
 * A day has one dose at the clinic, however many people record it. The clinic's own record stands,
 * or else the first that was made. This gives that record by the id of each of the others.
 */
export function repeatedOfficeDoses(entries: Entry[]): Map<string, Dose> {
  const officeDoses = entries
    .filter(isOfficeDose)
    .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
  const keptByDay = new Map<Day, Dose>();
  for (const dose of officeDoses) {
    if (dose.author === 'clinic' || !keptByDay.has(dose.day)) keptByDay.set(dose.day, dose);
  }

  const repeats = new Map<string, Dose>();
  for (const dose of officeDoses) {
    const kept = keptByDay.get(dose.day);
    if (kept && kept !== dose) repeats.set(dose.id, kept);
  }
  return repeats;
}

/** Each dose that was given, once, in the order of `entries`. */
export function countedDoses(entries: Entry[]): Dose[] {
  const repeats = repeatedOfficeDoses(entries);
  return entries.filter(isLoggedDose).filter(({ id }) => !repeats.has(id));
}

export function doseOn(entries: Entry[], day: Day): Dose | undefined {
  return countedDoses(entries.filter((entry) => entry.day === day)).at(-1);
}

export function latestDose(entries: Entry[], now: Date): Dose | undefined {
  return entriesInForce(entries, now).findLast(isLoggedDose);
}

/** The days on which two phones, each offline, both logged a dose. */
export function doubleDoseDays(entries: Entry[]): Set<Day> {
  const dosed = new Set<Day>();
  const doubled = new Set<Day>();
  for (const { day } of countedDoses(entries)) {
    if (dosed.has(day)) doubled.add(day);
    dosed.add(day);
  }
  return doubled;
}

/** Whether this phone lacks entries that it could not read. */
export function isLogIncomplete({ phone }: PatientChart): boolean {
  return phone !== undefined && (phone.logUnreadable || phone.needsUpdate);
}

type DoseAnswer = EntryOf<'dose_outcome'>;

/**
 * The answers to "How did it go?" that nobody has changed, by the id of the dose's record that
 * counts. A dose has several where two phones each answered before hearing from the other.
 */
export function doseAnswers(entries: Entry[]): Map<string, DoseAnswer[]> {
  const doses = entries.filter((entry) => entry.kind === 'dose');
  const duplicates = doses.filter(({ duplicateOf }) => duplicateOf !== null);
  const keptIds = new Map(duplicates.map(({ id, duplicateOf }) => [id, duplicateOf]));
  const repeats = repeatedOfficeDoses(doses);

  const answers = new Map<string, DoseAnswer[]>();
  for (const entry of entries) {
    if (entry.kind !== 'dose_outcome' || entry.removedAt !== null) continue;
    const keptId = keptIds.get(entry.doseId) ?? entry.doseId;
    const doseId = repeats.get(keptId)?.id ?? keptId;
    const ofDose = answers.get(doseId) ?? [];
    ofDose.push(entry);
    answers.set(doseId, ofDose);
  }
  return answers;
}

/** Whoever saw that a dose was not all eaten outweighs whoever saw nothing wrong. */
export function countedAnswer(answers: DoseAnswer[] = []): DoseAnswer | undefined {
  return answers.findLast(isUnfinished) ?? answers.at(-1);
}

function isUnfinished({ outcome }: DoseAnswer): boolean {
  return outcome !== 'fine';
}

/** The ids of the doses that were spat out or eaten in part. `entries` include the removed ones. */
export function unfinishedDoseIds(entries: Entry[]): Set<string> {
  const unfinished = [...doseAnswers(entries)].filter(([, answers]) => answers.some(isUnfinished));
  return new Set(unfinished.map(([doseId]) => doseId));
}
