import { min } from 'date-fns/min';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import {
  byTime,
  saveEntries,
  type Day,
  type Decision,
  type Instant,
  type Missed,
  type PatientChart,
  type Reminder,
} from '../../model';
import {
  dayOf,
  daysFromTo,
  inZoneOf,
  instantOf,
  shiftDay,
  timeOnDay,
  utcOffsetOf,
} from '../../time';
import { entriesInForce, isLogIncomplete, newEntryBase } from '../log';
import { possibleHoldEnds, wasOnHoldAt } from '../blocks/hold-limits';
import { holdAfterDays, unclearedGap } from '../blocks/holds';
import { noDosePeriods } from '../blocks/no-dose-periods';
import type { Span } from '../blocks/spans';
import { activeTreatment, stepCopy } from '../treatment/active-treatment';
import { laterDeadline, scheduledDeadline } from './deadlines';
import { delayedBy, delayedByLog, type Deadline } from './delays';
import { chartAsFamilyKnewIt } from './late-orders';
import { accountedDays } from './missed-days';

/** A deadline can pass after the next day's dose, and a dose can be deleted a day later. */
const LOOK_BACK_DAYS = 3;

/** From the last unlink until the plan that was chosen after it. */
function timeWithoutPlan(chart: PatientChart): Span[] {
  const from = chart.entries.findLast(({ kind }) => kind === 'unlink')?.deviceTime;
  if (!from) return [];
  const mode = activeTreatment(chart)?.mode;
  if (!mode) return [{ from, until: null }];
  const until = mode === 'clinic' ? chart.clinicPlan?.linkedAt : chart.standardPlan?.pickedAt;
  return until ? [{ from, until }] : [];
}

/** Where a hold ended that day with no clearance, the part of the day that was still on hold. */
function timeInLapsedHold(chart: PatientChart, day: Day, now: Date): Span[] {
  return possibleHoldEnds(chart)
    .map((end) => inZoneOf(end, now))
    .filter((end) => dayOf(end) === day && wasOnHoldAt(chart, subMilliseconds(end, 1)))
    .map((end) => ({ from: instantOf(timeOnDay(day, '00:00', now)), until: instantOf(end) }));
}

/** The blocks that have no entry in the log: a lock, a time with no plan, and a hold that lapsed. */
function unloggedBlocks(chart: PatientChart, day: Day, now: Date): Span[] {
  const { lockedSince, unlockedSince } = chart;
  const lock = lockedSince ? [{ from: lockedSince, until: unlockedSince }] : [];
  return [...lock, ...timeWithoutPlan(chart), ...timeInLapsedHold(chart, day, now)];
}

/**
 * When this phone last began to allow logging, or null while it does not allow it. Earlier locks are
 * not stored, so no day before then is called Missed.
 */
function usableSince(chart: PatientChart): Instant | null {
  const { unlockedSince, phone } = chart;
  if (unlockedSince === null || isLogIncomplete(chart) || phone?.restoreChanges.length) return null;
  const holdEnd = phone?.restoreHoldEndedAt;
  return holdEnd && holdEnd > unlockedSince ? holdEnd : unlockedSince;
}

function wasOnHold(chart: PatientChart, { day, deviceTime }: Deadline, now: Date): boolean {
  const time = inZoneOf(min([deviceTime, timeOnDay(day, '23:59', now)]), now);
  return wasOnHoldAt(chart, time);
}

function missedByLog(chart: PatientChart, day: Day, now: Date): Missed | null {
  const { patient } = chart;
  const since = usableSince(chart);
  const treatment = activeTreatment(chart);
  if (!treatment || since === null) return null;
  if (chart.entries.some((entry) => entry.kind === 'missed' && entry.day === day)) return null;

  const entries = entriesInForce(chart.entries, now);
  const scheduled = accountedDays(entries)(day) ? null : scheduledDeadline(chart, day, now);
  if (!scheduled) return null;

  // The child may be in either place, so a deferral or a hold that took up the day in one excuses it.
  const inBothPlaces = [scheduled.atHome, scheduled.here];
  if (inBothPlaces.map(delayedBy(noDosePeriods(entries))).includes(null)) return null;

  const delay = delayedByLog(entries, unloggedBlocks(chart, day, now));
  const deviceTime = delay(laterDeadline(scheduled));
  if (deviceTime === null || deviceTime <= since) return null;
  const deadline = { ...laterDeadline(scheduled), deviceTime };
  if (wasOnHold(chart, deadline, now)) return null;

  // The same id on every phone and at every start, so that a day is Missed once.
  const newId = (): string => `missed-${patient.id}-${day}`;
  return {
    ...newEntryBase(patient.id, { now, newId }),
    ...deadline,
    kind: 'missed',
    createdAt: deviceTime,
    step: stepCopy(treatment.step),
  };
}

/** The entry that the day gets at its deadline, past or to come, unless the log changes first. */
export function missedEntryFor(chart: PatientChart, day: Day, now: Date): Missed | null {
  // The dose must have been allowed, and the family must have known that.
  return missedByLog(chart, day, now) && missedByLog(chartAsFamilyKnewIt(chart, now), day, now);
}

/** The reminders as they stood then, without those that were made, moved or switched since. */
function remindersAt({ reminders }: PatientChart, time: Instant): Reminder[] {
  return reminders
    .filter(({ activeFrom }) => activeFrom <= time)
    .map((it) => (it.removedAt && it.removedAt > time ? { ...it, removedAt: null } : it));
}

/**
 * The deadline in the entry's own time zone, by the reminders of its time. Neither travel nor a
 * later change of reminders makes it wrong.
 */
function realDeadline(chart: PatientChart, missed: Missed, now: Date): Deadline {
  const reminders = remindersAt(chart, missed.deviceTime);
  const scheduled = scheduledDeadline({ ...chart, reminders }, missed.day, now);
  if (!scheduled) return missed;
  // A reminder that was moved since may have set the deadline.
  if (!scheduled.followsReminder && reminders.length < chart.reminders.length) return missed;

  const { atHome, here } = scheduled;
  const summerTimeShift = here.utcOffsetMinutes - utcOffsetOf(inZoneOf(missed.deviceTime, now));
  const deadline = [atHome, here].find(
    ({ utcOffsetMinutes }) => utcOffsetMinutes === missed.utcOffsetMinutes + summerTimeShift,
  );
  return deadline && deadline.deviceTime > missed.deviceTime ? deadline : missed;
}

/**
 * A phone can make an entry before it hears of a moved reminder, a lock or an unlink. This moves
 * the entry to the real deadline, or removes it. It never moves one back, so phones can't disagree
 * for ever. Null where the entry is right.
 */
function corrected(chart: PatientChart, missed: Missed, now: Date): Missed | null {
  const deadline = realDeadline(chart, missed, now);
  const deviceTime = delayedBy(unloggedBlocks(chart, missed.day, now))(deadline);
  if (deviceTime === null) return { ...missed, removedAt: instantOf(now) };
  if (deviceTime === missed.deviceTime) return null;
  return { ...missed, ...deadline, deviceTime, createdAt: deviceTime };
}

/** The days that lead up to a hold, and the last few. No other day can still turn Missed. */
function daysToJudge(chart: PatientChart, now: Date): Day[] {
  const today = dayOf(now);
  const lastDosed = shiftDay(unclearedGap(chart, now).since, -1);
  const days = new Set([
    ...daysFromTo(lastDosed, shiftDay(lastDosed, holdAfterDays(chart))),
    ...daysFromTo(shiftDay(today, -LOOK_BACK_DAYS), today),
  ]);
  return [...days].filter((day) => day <= today);
}

/** Adds the Missed entries that have fallen due, and corrects those that were made too early. */
export function recordMissedDays(chart: PatientChart, now: Date): Decision {
  const days = daysToJudge(chart, now);
  const added = days
    .flatMap((day) => missedEntryFor(chart, day, now) ?? [])
    .filter(({ deviceTime }) => deviceTime <= instantOf(now));
  const corrections = chart.entries
    .filter((entry) => entry.kind === 'missed')
    .filter(({ day, removedAt }) => removedAt === null && days.includes(day))
    .flatMap((missed) => corrected(chart, missed, now) ?? []);
  return saveEntries(...[...added, ...corrections].sort(byTime));
}
