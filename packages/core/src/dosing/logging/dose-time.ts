import { endOfMinute } from 'date-fns/endOfMinute';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { startOfMinute } from 'date-fns/startOfMinute';
import { subHours } from 'date-fns/subHours';
import {
  refuse,
  type PatientChart,
  type Day,
  type Dose,
  type DoseFlag,
  type Entry,
  type EntryBase,
  type Refusal,
} from '../../model';
import { dayAtOffset, dayOf, inZoneOf, instantOf, timeOnDay } from '../../time';
import { usualTimeOfDay } from '../advice/time-of-day';
import { CONTACT_ALLERGIST, doseBlocks, type BlockKind } from '../blocks/dose-blocks';
import { chartAsOf, doseOn } from '../log';
import { unacknowledgedMissedDays } from '../missed/missed-days';
import { visitToday } from '../blocks/visits';

/** How far back a dose may be dated. */
export const BACKDATE_HOURS = 24;

const DINNER_TIME = '18:00';

const AFTER_MISSED_DAYS = `${CONTACT_ALLERGIST}: two days in a row were missed by then. Tap “I understand”, and save again.`;

/** Whether this is a Missed entry whose dose can still be recorded, at any time on its day. */
export function canRecordMissedDose(entry: Entry, now: Date): boolean {
  return entry.kind === 'missed' && entry.deviceTime > instantOf(subHours(now, BACKDATE_HOURS));
}

/** 24 hours before the dose is entered, or the start of a Missed day that can still be logged. */
export function earliestDoseTime(chart: PatientChart, enteredAt: Date): Date {
  const missedDayStarts = chart.entries
    .filter((entry) => canRecordMissedDose(entry, enteredAt))
    .map(({ day }) => timeOnDay(day, '00:00', enteredAt));
  return min([subHours(enteredAt, BACKDATE_HOURS), ...missedDayStarts]);
}

export function timeRefusal(givenAt: Date, now: Date, earliest: Date): Refusal | null {
  if (givenAt > now) return refuse('That time is still to come.', 'givenAt');
  if (givenAt >= earliest) return null;
  return refuse(`Only a dose from the past ${BACKDATE_HOURS} hours can be recorded.`, 'givenAt');
}

/**
 * Screens and pickers show no seconds, so a wait that ended within the dose's minute does not
 * count against it.
 */
function blocksAt(chart: PatientChart, givenAt: Date, now: Date): BlockKind[] {
  const hasUnacknowledgedDays = unacknowledgedMissedDays(chart, now) !== null;
  const minuteStart = instantOf(startOfMinute(givenAt));
  const entries = chart.entries.filter(({ kind, deviceTime }) => {
    // Missed days that have been acknowledged since no longer block the dose.
    if (kind === 'missed') return hasUnacknowledgedDays;
    // A reaction in the dose's own minute is taken to have come after it.
    return kind !== 'reaction' || deviceTime < minuteStart;
  });

  function kindsAt(time: Date): BlockKind[] {
    const chartThen = chartAsOf({ ...chart, entries }, time);
    return doseBlocks(chartThen, inZoneOf(time, now)).map(({ kind }) => kind);
  }
  const atMinuteEnd = kindsAt(min([endOfMinute(givenAt), now]));
  return kindsAt(givenAt).filter((kind) => atMinuteEnd.includes(kind));
}

/** Whether a dose at that time followed two Missed days that nobody has acknowledged. */
export function needsAcknowledgement(chart: PatientChart, givenAt: Date, now: Date): boolean {
  return blocksAt(chart, givenAt, now).includes('contact_allergist');
}

type DoseTiming = EntryBase & Pick<Dose, 'place'>;

/** Whether it was entered after its day turned Missed, unless it was simply given late that day. */
function isLoggedLate(dose: DoseTiming, entries: Entry[]): boolean {
  const missed = entries.find(({ kind, day }) => kind === 'missed' && day === dose.day);
  if (!missed || missed.deviceTime > dose.createdAt) return false;
  const dayEntered = dayAtOffset(dose.createdAt, dose.utcOffsetMinutes);
  return dose.deviceTime < missed.deviceTime || dose.day < dayEntered;
}

/**
 * Judges a dose by its own time and day. One given in a pause, in a hold or too soon has happened,
 * and the clinic needs to know of it, so it is saved, and `doseFlags` tells of it.
 */
export function checkDoseTime(
  chart: PatientChart,
  dose: DoseTiming,
  now: Date,
): { ok: true; flags: DoseFlag[] } | Refusal {
  if (doseOn(chart.entries, dose.day)) {
    return refuse('A dose is already logged for that day, and a day has only one.', 'givenAt');
  }

  // The clinic may give a dose that the family must not.
  const blocks = dose.place === 'home' ? blocksAt(chart, new Date(dose.deviceTime), now) : [];
  const flags: DoseFlag[] = isLoggedLate(dose, chart.entries) ? ['logged_late'] : [];
  if (blocks.includes('on_hold')) return { ok: true, flags: [...flags, 'during_hold'] };
  if (blocks.includes('contact_allergist')) return refuse(AFTER_MISSED_DAYS, 'givenAt');
  // A new dose can go in as an extra one. One that is already in the log must take its true time.
  if (blocks.includes('deferred') && dose.editedAt === null) {
    return refuse('The dose was deferred at that time.', 'givenAt');
  }
  return { ok: true, flags };
}

/** A first guess at when an unlogged dose was given: at the usual time, or at a later check. */
export function likelyDoseTime(chart: PatientChart, day: Day, now: Date): Date {
  const usual = timeOnDay(day, usualTimeOfDay(chart, now) ?? DINNER_TIME, now);
  const check = chart.phone?.safetyCheck;
  const guess = check?.day === day ? max([usual, check.checkedAt]) : usual;
  return min([guess, now]);
}

/** A first guess at when today's dose was given at the clinic: at the appointment. */
export function likelyOfficeDoseTime(chart: PatientChart, now: Date): Date {
  const timeOfDay = visitToday(chart, now)?.timeOfDay;
  return timeOfDay ? min([timeOnDay(dayOf(now), timeOfDay, now), now]) : now;
}
