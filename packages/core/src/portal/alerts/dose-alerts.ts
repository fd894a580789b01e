import { daysInWeek } from 'date-fns/constants';
import {
  countedDoses,
  doseFlags,
  doubleDoseDays,
  isAboveAdvice,
  unexcusedMissedEntries,
  wasGivenAtHome,
  type LogFlag,
} from '../../dosing';
import { RECENT_DAYS, type Day, type Deferral, type Dose, type Entry } from '../../model';
import { countOf, dayAtOffset, dayOf, daysFromTo, shiftDay } from '../../time';
import {
  isUnreviewed,
  isWithinDays,
  unlessReviewed,
  type AlertFacts,
  type PatientAlert,
} from './alert';
import type { ReviewableKind } from './reviews';

const DEFERRED_DAYS_IN_A_ROW = 2;

function recentEntries({ chart }: AlertFacts, now: Date): Entry[] {
  return chart.entries
    .filter(isWithinDays(RECENT_DAYS, now))
    .filter(({ removedAt }) => removedAt === null);
}

export function doseAlerts(facts: AlertFacts, now: Date): (PatientAlert | null)[] {
  const recent = recentEntries(facts, now);
  const doses = countedDoses(recent);
  const extras = recent.filter((entry) => entry.kind === 'extra_dose');
  const doubleDays = doubleDoseDays(doses);
  const flags = doseFlags(facts.chart, now);
  const flagged = (...wanted: LogFlag[]): Dose[] =>
    doses.filter(({ id }) => flags.get(id)?.some((flag) => wanted.includes(flag)));

  const crossed = flagged('above_order', 'during_pause', 'on_visit_day');
  const doubled = [
    ...doses.filter(({ day }) => doubleDays.has(day)),
    ...extras.filter(({ circumstance }) => circumstance === 'second_dose'),
  ];
  const excessive = doses.filter(wasGivenAtHome).filter(isAboveAdvice);
  const againstAdvice = [
    ...flagged('told_to_defer', 'during_deferral', 'during_hold'),
    // The second of two doses in a day has its own alert.
    ...flagged('too_soon').filter(({ day }) => !doubleDays.has(day)),
    ...extras.filter(({ circumstance }) => circumstance === 'during_deferral'),
  ];

  const alert = (kind: ReviewableKind, causes: Entry[], label: string): PatientAlert | null =>
    unlessReviewed(facts, causes, { kind, label, tone: 'moderate' });
  return [
    alert('crossed_order', crossed, 'A dose crossed an order'),
    alert('double_dose', doubled, 'Two doses logged in one day'),
    alert('excess_dose', excessive, 'More than the advised dose'),
    alert('against_advice', againstAdvice, 'Dosed against advice'),
  ];
}

export function missedAlert(facts: AlertFacts, now: Date): PatientAlert | null {
  // Reviewed days of this week count too, so that a second missed day does not read as a first.
  const isThisWeek = isWithinDays(daysInWeek, now);
  const missed = unexcusedMissedEntries(facts.chart.entries, now)
    .filter(isWithinDays(RECENT_DAYS, now))
    .filter((entry) => isThisWeek(entry) || isUnreviewed(facts, 'missed', entry));
  const label = `${countOf(missed.length, 'day')} missed`;
  return unlessReviewed(facts, missed, { kind: 'missed', label, tone: 'routine' });
}

/** `days` are in order. */
function runsOf(days: Day[]): Day[][] {
  const runs: Day[][] = [];
  for (const day of days) {
    const run = runs.at(-1);
    if (run?.at(-1) === shiftDay(day, -1)) run.push(day);
    else runs.push([day]);
  }
  return runs;
}

function endDayOf({ endsAt, utcOffsetMinutes }: Deferral): Day {
  return dayAtOffset(endsAt, utcOffsetMinutes);
}

export function deferredAlert(facts: AlertFacts, now: Date): PatientAlert | null {
  const today = dayOf(now);
  const deferrals = recentEntries(facts, now).filter((entry) => entry.kind === 'deferral');
  const covering = (day: Day): Deferral[] =>
    deferrals.filter((deferral) => deferral.day <= day && day <= endDayOf(deferral));

  // Today's dose can still be given, unless a deferral lasts until tomorrow.
  const isTodayOver = deferrals.some((deferral) => endDayOf(deferral) > today);
  const days = daysFromTo(shiftDay(today, -RECENT_DAYS), shiftDay(today, isTodayOver ? 0 : -1));
  const deferred = days.filter(
    (day) => covering(day).length > 0 && facts.status.statusOn(day) === 'deferred',
  );
  const run = runsOf(deferred).findLast(({ length }) => length >= DEFERRED_DAYS_IN_A_ROW);
  if (!run) return null;

  const label = `${countOf(run.length, 'day')} deferred in a row`;
  return unlessReviewed(facts, run.flatMap(covering), { kind: 'deferred', label, tone: 'routine' });
}

/** A hold that the family lifts leaves the list, so the clinic is told that it did. */
export function holdLiftedAlert(facts: AlertFacts, now: Date): PatientAlert | null {
  const claims = recentEntries(facts, now)
    .filter((entry) => entry.kind === 'clearance')
    .filter(({ author }) => author === 'family');
  const label =
    claims.at(-1)?.basis === 'kept_dosing'
      ? 'Family says it kept dosing'
      : 'Family says a hold was cleared';
  return unlessReviewed(facts, claims, { kind: 'hold_lifted', label, tone: 'routine' });
}
