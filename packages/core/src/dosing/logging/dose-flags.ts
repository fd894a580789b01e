import { millisecondsInMinute, minutesInHour } from 'date-fns/constants';
import sortedIndex from 'lodash/sortedIndex.js';
import sortedLastIndex from 'lodash/sortedLastIndex.js';
import {
  LIMITS,
  type Dose,
  type DoseFlag,
  type Entry,
  type Instant,
  type PatientChart,
} from '../../model';
import { daysBetween } from '../../time';
import { intakesIn, wasGivenAtHome, type Intake } from '../intake';
import { lastDayCoveredBy } from '../blocks/gaps';
import { noDosePeriods, type NoDosePeriod } from '../blocks/no-dose-periods';
import { MIN_HOURS_BETWEEN_DOSES } from '../blocks/waits';
import { dosesAboveOrder } from './crossed-orders';

/** What a dose's own phone noted, and what only the whole log can tell. */
export type LogFlag = DoseFlag | 'above_order' | 'during_deferral' | 'on_visit_day';

/** Whether each flag means that a reaction is more likely, so that the allergist should know. */
const IS_WARNING: Record<LogFlag, boolean> = {
  above_order: true,
  above_advised: true,
  too_soon: true,
  during_hold: true,
  during_pause: true,
  during_deferral: true,
  on_visit_day: true,
  told_to_defer: true,
  unchecked: false,
  up_dose: false,
  logged_late: false,
  clock_ahead: false,
};

export function isWarningFlag(flag: LogFlag): boolean {
  return IS_WARNING[flag];
}

/** These depend on other entries, which the dose's phone may not have had. */
const TIMING_FLAGS: readonly LogFlag[] = ['during_pause', 'during_hold', 'too_soon'];

/** Screens and pickers show no seconds, so times are compared by the minute. */
function minuteOf(instant: Instant): number {
  return Math.floor(Date.parse(instant) / millisecondsInMinute);
}

/** Returns a lookup of the doses in a period, without those in its first and last minute. */
function dosesByPeriod(doses: Dose[]): (period: NoDosePeriod) => Dose[] {
  const minutes = doses.map(({ deviceTime }) => minuteOf(deviceTime));
  return ({ from, until }) => {
    const start = sortedLastIndex(minutes, minuteOf(from));
    const end = until === null ? doses.length : sortedIndex(minutes, minuteOf(until));
    return doses.slice(start, end);
  };
}

function dosesTooSoon(entries: Entry[]): Intake[] {
  const shortestMinutes = MIN_HOURS_BETWEEN_DOSES * minutesInHour;
  return intakesIn(entries).filter((intake, index, intakes) => {
    const before = intakes[index - 1];
    return before && minuteOf(intake.deviceTime) - minuteOf(before.deviceTime) < shortestMinutes;
  });
}

/**
 * A hold for days with no dose depends on the protocol of its time, so the phone's word stands,
 * unless the log shows that there was no break.
 */
function dosesAfterBreak(entries: Entry[]): Entry[] {
  let lastSettled: Entry | undefined;
  return entries.filter((entry) => {
    if (entry.kind === 'clearance' || entry.kind === 'resume') lastSettled = entry;
    if (entry.kind !== 'dose') return false;

    const daysSince = lastSettled
      ? daysBetween(lastDayCoveredBy(lastSettled), entry.day)
      : Infinity;
    if (entry.flags.includes('during_hold') && daysSince > LIMITS.minHoldAfterDays) return true;
    if (entry.foods.every(({ takenMg }) => takenMg > 0)) lastSettled = entry;
    return false;
  });
}

/**
 * The flags of each dose that is not removed, by its id. A chart with a slice of the log
 * must begin `RECENT_DOSES` doses early, and hold the `ALWAYS_LOADED_KINDS`.
 */
export function doseFlags(chart: PatientChart, now: Date): Map<string, LogFlag[]> {
  const { entries } = chart;
  const kept = entries.filter(({ removedAt }) => removedAt === null);
  const doses = kept.filter((entry) => entry.kind === 'dose');
  // The clinic may give a dose that the family must not.
  const homeDoses = doses.filter(({ place }) => place === 'home');
  const periods = noDosePeriods(entries);
  const dosesIn = dosesByPeriod(homeDoses);
  const dosesWhile = (kind: NoDosePeriod['kind']): Dose[] =>
    periods.filter((period) => period.kind === kind).flatMap(dosesIn);

  const flags = new Map<string, LogFlag[]>(
    doses.map((dose) => [dose.id, dose.flags.filter((flag) => !TIMING_FLAGS.includes(flag))]),
  );
  function add(flag: LogFlag, flagged: Entry[]): void {
    for (const { id } of new Set(flagged)) flags.get(id)?.push(flag);
  }

  add('above_order', dosesAboveOrder(chart, now));
  add('during_pause', dosesWhile('paused'));
  add('during_hold', [...dosesWhile('on_hold'), ...dosesAfterBreak(kept)]);
  add('during_deferral', dosesWhile('deferred'));
  add('on_visit_day', dosesWhile('visit_today'));
  add('too_soon', dosesTooSoon(kept).filter(wasGivenAtHome));
  return flags;
}
