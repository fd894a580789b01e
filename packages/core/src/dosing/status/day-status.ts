import type { Day, Dose, Entry, EntryKind, PatientChart } from '../../model';
import { dayOf, daysFromTo, shiftDay, timeOnDay } from '../../time';
import { dayAdded, entriesInForce, unfinishedDoseIds } from '../log';
import { unexcusedMissedEntries } from '../missed/missed-days';
import { recentChart } from '../outdated-entries';
import { visibleBlocks, type BlockKind } from '../blocks/dose-blocks';
import { gaveFood } from '../blocks/gaps';
import { holdAfterDaysAt } from '../blocks/hold-limits';
import { clearedDays } from '../blocks/holds';
import { daysInPeriods, keptDosingDays, noDosePeriods } from '../blocks/no-dose-periods';
import { stepChanges, withoutUndoneSteps } from '../treatment/step-changes';

const DOSED_STATUSES = ['taken', 'reduced', 'partial', 'clinic'] as const;
type DosedStatus = (typeof DOSED_STATUSES)[number];

/**
 * A day is `extra` where it has only an extra dose, and `kept_dosing` where the family said
 * afterwards that it was dosed. It is `none` where nothing can be said, as before the patient was added.
 */
export type DayStatus =
  DosedStatus | 'extra' | 'kept_dosing' | 'deferred' | 'missed' | 'held' | 'due' | 'none';

export function isDosed(status: string): status is DosedStatus {
  return DOSED_STATUSES.some((dosed) => dosed === status);
}

/** The status that a dose gives its day. */
export function dosedStatus({ place, status }: Dose, wasAllEaten: boolean): DosedStatus {
  if (!wasAllEaten) return 'partial';
  return place === 'clinic' ? 'clinic' : status;
}

/** The blocks that only the allergist can end. */
const HOLDING: BlockKind[] = ['paused', 'on_hold', 'contact_allergist', 'server_restored'];

/** While today is neither dosed nor Missed. Nobody who must not dose reads Due. */
function emptyTodayStatus(chart: PatientChart, now: Date): DayStatus {
  const blocks = visibleBlocks(recentChart(chart, now), now).map(({ kind }) => kind);
  if (blocks.some((kind) => HOLDING.includes(kind))) return 'held';
  if (blocks.includes('deferred')) return 'deferred';
  return blocks.length > 0 ? 'none' : 'due';
}

/** Returns a test for whether a day was on hold for too many days without one of the foods. */
function daysAfterBreak(chart: PatientChart, entries: Entry[], now: Date): (day: Day) => boolean {
  const added = dayAdded(chart, now) ?? dayOf(now);
  const cleared = new Set([added, ...clearedDays(entries, dayOf(now))]);
  const dosesByDay = latestDoseByDay(entries);
  const changes = stepChanges({ ...chart, entries: withoutUndoneSteps(chart.entries) });

  return (day) => {
    const limit = holdAfterDaysAt(chart, timeOnDay(day, '00:00', now));
    const daysBefore = daysFromTo(shiftDay(day, -limit), shiftDay(day, -1));
    if (day <= added || daysBefore.some((before) => cleared.has(before))) return false;
    const doses = daysBefore.flatMap((before) => dosesByDay.get(before) ?? []);
    const leftOut = doses[0]?.foods.filter(({ id }) => !doses.some((dose) => gaveFood(dose, id)));
    if (!leftOut) return true;

    // A food that the clinic dropped in those days holds nothing.
    const foods =
      changes.findLast((change) => daysBefore.includes(change.day))?.to.foods ?? leftOut;
    return leftOut.some(({ id }) => foods.some((food) => food.id === id));
  };
}

function latestDoseByDay(entries: Entry[]): Map<Day, Dose> {
  const doses = entries.filter((entry) => entry.kind === 'dose');
  return new Map(doses.map((dose) => [dose.day, dose]));
}

function daysWith(kind: EntryKind, entries: Entry[]): Set<Day> {
  return new Set(entries.filter((entry) => entry.kind === kind).map(({ day }) => day));
}

/** Reads the log once, and then gives the status of any day. */
export function dayStatuses(chart: PatientChart, now: Date): (day: Day) => DayStatus {
  const today = dayOf(now);
  const added = dayAdded(chart, now) ?? today;
  const entries = entriesInForce(chart.entries, now);
  const dosesByDay = latestDoseByDay(entries);
  const unfinishedIds = unfinishedDoseIds(chart.entries);
  const extraDoseDays = daysWith('extra_dose', entries);
  const deferralDays = daysWith('deferral', entries);
  const missedDays = new Set(unexcusedMissedEntries(entries, now).map(({ day }) => day));

  const periods = noDosePeriods(entries);
  const wasHeld = daysInPeriods(periods, ['paused', 'on_hold']);
  const wasPutOff = daysInPeriods(periods, ['deferred', 'reaction_open']);
  const keptDosingOn = keptDosingDays(entries);
  const followedBreak = daysAfterBreak(chart, entries, now);
  let statusToday: DayStatus | undefined;

  return (day) => {
    if (day > today) return 'none';
    const dose = dosesByDay.get(day);
    if (dose) return dosedStatus(dose, !unfinishedIds.has(dose.id));
    if (extraDoseDays.has(day)) return 'extra';
    if (missedDays.has(day)) return 'missed';
    if (day === today) return (statusToday ??= emptyTodayStatus(chart, now));
    if (deferralDays.has(day)) return 'deferred';
    if (wasHeld(day)) return 'held';
    if (day > added && keptDosingOn(day)) return 'kept_dosing';
    if (followedBreak(day)) return 'held';
    return wasPutOff(day) ? 'deferred' : 'none';
  };
}

/** The last seven days, today last. */
export function weekStatuses(chart: PatientChart, now: Date): { day: Day; status: DayStatus }[] {
  const statusOn = dayStatuses(chart, now);
  const today = dayOf(now);
  return daysFromTo(shiftDay(today, -6), today).map((day) => ({ day, status: statusOn(day) }));
}
