import type { Day, Dose, WholeLogChart } from '../../model';
import { dayOf, daysBetween } from '../../time';
import { entriesInForce, firstDayOfLog } from '../log';
import type { ActiveTreatment, NumberedStep } from './active-treatment';

/** A patient's progress through the steps, by what is in the log. */
export interface TreatmentProgress {
  /** The day of the first dose in the log. Null before there is one. */
  since: Day | null;
  /** How far a lone food's dose has risen since then, if it has. */
  rise: { fromMg: number; toMg: number; days: number } | null;
  earlierSteps: NumberedStep[];
  /** Whether the log has a dose on each of them. A patient can join on any step. */
  areEarlierStepsLogged: boolean;
  laterSteps: NumberedStep[];
}

function riseSince(first: Dose, step: NumberedStep, today: Day): TreatmentProgress['rise'] {
  const [food, ...otherFoods] = step.foods;
  const start = first.foods.find(({ id, name }) => id === food?.id && name === food.name);
  if (!food || !start || otherFoods.length > 0) return null;

  const days = daysBetween(first.day, today);
  const hasRisen = start.plannedMg < food.plannedMg && days > 0;
  return hasRisen ? { fromMg: start.plannedMg, toMg: food.plannedMg, days } : null;
}

export function treatmentProgress(
  chart: WholeLogChart,
  { steps, step }: ActiveTreatment,
  now: Date,
): TreatmentProgress {
  const firstDay = firstDayOfLog(chart, now);
  const doses = entriesInForce(chart.entries, now)
    .filter((entry) => entry.kind === 'dose')
    .filter(({ day }) => day >= firstDay);
  const [first] = doses;
  const dosedStepNumbers = new Set(doses.map(({ stepNumber }) => stepNumber));
  const wasDosed = ({ number }: NumberedStep): boolean => dosedStepNumbers.has(number);

  const index = steps.indexOf(step);
  // The standard protocol's step 0 is only for the youngest, and most patients never take it.
  const earlierSteps = steps.slice(0, index).filter((it) => it.number !== 0 || wasDosed(it));

  return {
    since: first?.day ?? null,
    rise: first ? riseSince(first, step, dayOf(now)) : null,
    earlierSteps,
    areEarlierStepsLogged: earlierSteps.every(wasDosed),
    laterSteps: steps.slice(index + 1),
  };
}
