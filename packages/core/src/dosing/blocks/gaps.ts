import type { Day, Entry, PatientChart } from '../../model';
import { dayOf, daysBetween, inZoneOf, shiftDay } from '../../time';
import { dayAdded, entriesInForce } from '../log';
import { activeTreatment } from '../treatment/active-treatment';

/** Whole days in a row with no dose. */
export interface Gap {
  days: number;
  /** The first of them. */
  since: Day;
  /** The foods that were left out while others were given. Empty where nothing was given. */
  foods: string[];
}

function latestOf(days: (Day | null)[]): Day | null {
  let latest: Day | null = null;
  for (const day of days) {
    if (day !== null && (latest === null || day > latest)) latest = day;
  }
  return latest;
}

export function gaveFood(entry: Entry, foodId: string): boolean {
  if (entry.kind !== 'dose') return false;
  return entry.foods.some(({ id, takenMg }) => id === foodId && takenMg > 0);
}

/** When the clinic added the food, or else when a link or an unlink brought in today's plan. */
function dayFoodJoined({ clinicPlan }: PatientChart, foodId: string, now: Date): Day | null {
  if (!clinicPlan) return null;
  if (clinicPlan.unlinkedAt) return dayOf(inZoneOf(clinicPlan.unlinkedAt, now));
  return clinicPlan.foodAddedOn[foodId] ?? dayOf(inZoneOf(clinicPlan.linkedAt, now));
}

interface GapFacts {
  /** The gap ends as this day begins. */
  day: Day;
  doses: Entry[];
  /** Other days after which the count starts again. */
  resetDays: Day[];
}

/** Each food is counted by itself, so that daily milk never hides a week without peanut. */
export function longestGap(
  chart: PatientChart,
  { day, doses, resetDays }: GapFacts,
  now: Date,
): Gap {
  const lastReset = latestOf([dayAdded(chart, now), ...resetDays]);
  const lastDosed = latestOf([lastReset, ...doses.map((dose) => dose.day)]) ?? day;
  const foods = (activeTreatment(chart)?.step.foods ?? []).map(({ id, name }) => {
    const givenDays = doses.filter((dose) => gaveFood(dose, id)).map((dose) => dose.day);
    const lastDay = latestOf([lastReset, dayFoodJoined(chart, id, now), ...givenDays]);
    return { name, lastDay: lastDay ?? lastDosed };
  });

  const [lastDay = lastDosed] = [lastDosed, ...foods.map((food) => food.lastDay)].sort();
  const leftOut = foods.filter((food) => food.lastDay === lastDay && lastDay < lastDosed);
  return {
    days: Math.max(0, daysBetween(lastDay, day) - 1),
    since: shiftDay(lastDay, 1),
    foods: leftOut.map(({ name }) => name),
  };
}

/**
 * The days with no dose, for any reason, just before that day. A release or a resume does not
 * shorten it. "We kept dosing" does.
 */
export function gapBefore(chart: PatientChart, day: Day, now: Date): Gap {
  const entries = entriesInForce(chart.entries, now).filter((entry) => entry.day <= day);
  const doses = entries.filter((entry) => entry.kind === 'dose' && entry.day < day);
  const resetDays = entries.filter(saysKeptDosing).map(lastDayCoveredBy);
  return longestGap(chart, { day, doses, resetDays }, now);
}

export function saysKeptDosing(entry: Entry): boolean {
  return entry.kind === 'clearance' && entry.basis === 'kept_dosing';
}

/** Days with no dose are counted after this one. "We kept dosing" says nothing of its own day. */
export function lastDayCoveredBy(entry: Entry): Day {
  return saysKeptDosing(entry) ? shiftDay(entry.day, -1) : entry.day;
}
