import type { Entry, PatientChart } from '../../model';
import { inZoneOf } from '../../time';
import { countedDoses, entriesInForce, unfinishedDoseIds } from '../log';
import { activeTreatment, isLowerStep } from '../treatment/active-treatment';
import { lowestOf, ordersAfter, type Course, type LowerDose } from './courses';
import { runningRestarts } from './restarts';

function runningOrders(chart: PatientChart, entries: Entry[]): Course[] {
  const unfinishedIds = unfinishedDoseIds(chart.entries);
  let orders: Course[] = [];
  for (const entry of entries) orders = ordersAfter(orders, entry, unfinishedIds);
  return orders;
}

/** What the orders alone call for, also while a restart rule cuts more. */
export function orderedLowerDose(chart: PatientChart, now: Date): LowerDose | null {
  return lowestOf(runningOrders(chart, entriesInForce(chart.entries, now)));
}

/** The temporary lower dose for the next dose, by an order or by a restart rule. */
export function lowerDoseInForce(chart: PatientChart, now: Date): LowerDose | null {
  const entries = entriesInForce(chart.entries, now);
  return lowestOf([...runningOrders(chart, entries), ...runningRestarts(chart, entries, now)]);
}

/** Whether a family that doses on while logging is locked must give less than it is used to. */
export function isLoweredWhileLocked(chart: PatientChart, now: Date): boolean {
  const treatment = activeTreatment(chart);
  if (treatment?.mode !== 'clinic') return false;

  const last = countedDoses(chart.entries).findLast(({ place }) => place === 'home');
  if (last && isLowerStep(treatment.step, { number: last.stepNumber, foods: last.foods }))
    return true;

  // The days that could not be logged are no break, so they bring no restart rule.
  if (chart.lockedSince === null) return orderedLowerDose(chart, now) !== null;
  return lowerDoseInForce(chart, inZoneOf(chart.lockedSince, now)) !== null;
}
