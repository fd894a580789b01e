import { addHours } from 'date-fns/addHours';
import { min } from 'date-fns/min';
import {
  byTime,
  saveEntries,
  type Chart,
  type Day,
  type Decision,
  type EntryKind,
  type Missed,
} from '../model';
import { dayOf, daysBetween, daysFromTo, instantOf, shiftDay, timeOnDay } from '../time';
import { currentPlan, stepCopy } from './current-plan';
import { dayStatuses } from './day-status';
import { HOLD_AFTER_DAYS, activeHold, activePause, lastRestartDay } from './holds';
import { chartAsOf, dayAdded, newEntryBase } from './log';
import { enabledReminders } from './reminders';
import { activeDeferral } from './waits';

export const MISSED_AFTER_HOURS = 4;

function firstDay(chart: Chart, now: Date): Day {
  return dayAdded(chart, now) ?? lastRestartDay(chart, now);
}

/** The day's last reminder plus four hours. A reminder sets no deadline before it was made. */
export function reminderDeadline(chart: Chart, day: Day, now: Date): Date | null {
  if (day < firstDay(chart, now)) return null;
  const deadlines = enabledReminders(chart).flatMap(({ timeOfDay, activeFrom }) => {
    const deadline = addHours(timeOnDay(day, timeOfDay, now), MISSED_AFTER_HOURS);
    return deadline > min([activeFrom, now]) ? deadline : [];
  });
  return deadlines.at(-1) ?? null;
}

function missedDeadline(chart: Chart, day: Day, now: Date): Date | null {
  const midnight = day > firstDay(chart, now) ? timeOnDay(shiftDay(day, 1), '00:00', now) : null;
  return reminderDeadline(chart, day, now) ?? midnight;
}

function hasEntryOn({ entries }: Chart, day: Day, kinds: EntryKind[]): boolean {
  return entries.some((it) => it.day === day && it.removedAt === null && kinds.includes(it.kind));
}

/** Whether the time fell between an unlink and the plan that has been chosen since. */
function hadNoPlanAt(chart: Chart, time: Date): boolean {
  const lastLinkChange = chartAsOf(chart, time).entries.findLast(
    ({ kind }) => kind === 'link' || kind === 'unlink',
  );
  if (lastLinkChange?.kind !== 'unlink') return false;

  const isLinked = currentPlan(chart)?.mode === 'clinic';
  const chosenAt = isLinked ? chart.clinicPlan?.linkedAt : chart.standardPlan?.pickedAt;
  return chosenAt ? instantOf(time) <= chosenAt : false;
}

/** Whether the day, as the log stands, has no answer and no excuse at its deadline. */
export function isMissedAt(chart: Chart, day: Day, deadline: Date): boolean {
  if (chart.logUnreadable) return false;
  if (chart.unlockedSince === null || instantOf(deadline) <= chart.unlockedSince) return false;

  if (hasEntryOn(chart, day, ['dose', 'deferral']) || hadNoPlanAt(chart, deadline)) return false;

  const then = chartAsOf(chart, deadline);
  if (activeDeferral(then, deadline) || activePause(then, deadline)) return false;

  // The third empty day is Missed even where its deadline falls in the hold that it brings on.
  const hold = activeHold(then, deadline);
  if (hold?.cause === 'no_dose') return daysBetween(hold.since, day) < HOLD_AFTER_DAYS;
  return hold === null;
}

/**
 * A day on which a deferral or a hold ended was judged by the reminders that it had then.
 * Once the app has been used since, a change of reminders must not judge it again.
 */
function wasAlreadyExcused(chart: Chart, day: Day, deadline: Date, now: Date): boolean {
  if (day >= dayOf(now)) return false;
  const status = dayStatuses(chart, now)(day);
  if (status !== 'deferred' && status !== 'held') return false;

  const timesUsed = [
    ...chart.reminders.map(({ activeFrom }) => activeFrom),
    ...chart.entries.filter(({ author }) => author === 'family').map(({ createdAt }) => createdAt),
  ];
  return timesUsed.some((time) => time > instantOf(deadline) && time <= instantOf(now));
}

/** The entry that the day gets at its deadline, past or to come, unless the log changes first. */
export function missedEntryFor(chart: Chart, day: Day, now: Date): Missed | null {
  const plan = currentPlan(chart);
  if (!plan || hasEntryOn(chart, day, ['dose', 'deferral', 'missed'])) return null;

  const deadline = missedDeadline(chart, day, now);
  if (!deadline || !isMissedAt(chart, day, deadline)) return null;
  if (wasAlreadyExcused(chart, day, deadline, now)) return null;

  // The same id on every phone and at every start, so that a day is Missed once.
  const newId = (): string => `missed-${chart.patient.id}-${day}`;
  const base = newEntryBase(chart.patient.id, { now, newId }, deadline);
  return { ...base, kind: 'missed', day, createdAt: base.deviceTime, step: stepCopy(plan.step) };
}

/** The Missed entries that have fallen due and are not in the log yet. */
export function newMissedEntries(chart: Chart, now: Date): Missed[] {
  // A deadline can pass after the next day's dose, and a dose can be deleted, so look back too.
  const restart = lastRestartDay(chart, now);
  const today = dayOf(now);
  const days = new Set([
    ...daysFromTo(restart, shiftDay(restart, HOLD_AFTER_DAYS)),
    ...daysFromTo(shiftDay(today, -HOLD_AFTER_DAYS), today),
  ]);

  return [...days]
    .filter((day) => day <= today)
    .flatMap((day) => missedEntryFor(chart, day, now) ?? [])
    .filter(({ deviceTime }) => deviceTime <= instantOf(now))
    .sort(byTime);
}

export function recordMissedDays(chart: Chart, now: Date): Decision {
  return saveEntries(...newMissedEntries(chart, now));
}
