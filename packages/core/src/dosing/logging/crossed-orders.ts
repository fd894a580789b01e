import { linkedPlan, type Dose, type Entry, type PatientChart, type StepFood } from '../../model';
import { isWithinShare, lowestOf, ordersAfter, type Course } from '../advice/courses';
import { restartsSinceRulesChanged } from '../advice/restarts';
import { visitDoseIds } from '../intake';
import { unfinishedDoseIds } from '../log';
import { activeTreatment } from '../treatment/active-treatment';
import { withoutUndoneSteps } from '../treatment/step-changes';

function crosses(dose: Dose, orderedFoods: StepFood[], percentOfDose: number): boolean {
  return dose.foods.some(({ id, advisedMg, takenMg }) => {
    const ordered = orderedFoods.find((food) => food.id === id);
    const mg = Math.min(advisedMg, takenMg);
    return ordered ? !isWithinShare(mg, ordered, percentOfDose) : mg > 0;
  });
}

/** The step that the link began on. Null for an ended link, whose plan the chart no longer has. */
function foodsAtLink(link: Entry, chart: PatientChart): StepFood[] | null {
  const plan = linkedPlan(chart);
  if (!plan || link.deviceTime < plan.linkedAt) return null;
  const nextChange = chart.entries
    .filter((entry) => entry.kind === 'step_change')
    .find(({ author, deviceTime }) => author === 'clinic' && deviceTime > link.deviceTime);
  return (nextChange?.from ?? activeTreatment(chart)?.step)?.foods ?? null;
}

/** A phone that has not heard of a link can still record a change of the standard plan. */
function isOverruledByLink({ author, deviceTime }: Entry, chart: PatientChart): boolean {
  const plan = linkedPlan(chart);
  return plan !== null && author === 'family' && deviceTime > plan.linkedAt;
}

/**
 * The doses at home that were above the step, the lower dose or the restart rule of their time,
 * from a phone that did not have it yet, or that followed a visit which was then undone.
 */
export function dosesAboveOrder(chart: PatientChart, now: Date): Dose[] {
  const entries = withoutUndoneSteps(chart.entries).filter(({ removedAt }) => removedAt === null);
  const restarts = restartsSinceRulesChanged(chart, now);
  const crossed: Dose[] = [];
  const unfinishedIds = unfinishedDoseIds(chart.entries);
  const toleratedIds = new Set(visitDoseIds(entries, 'tolerated'));
  let stepFoods: StepFood[] | null = null;
  let orders: Course[] = [];

  for (const entry of entries) {
    if (entry.kind === 'step_change' && !isOverruledByLink(entry, chart))
      stepFoods = entry.to.foods;
    // A visit sets the step from its own time, however late it was recorded.
    if (entry.kind === 'dose' && toleratedIds.has(entry.id)) stepFoods = entry.foods;
    if (entry.kind === 'link') stepFoods = foodsAtLink(entry, chart);
    if (entry.kind === 'unlink') stepFoods = null;
    if (entry.kind === 'dose' && entry.place === 'home') {
      const foods = stepFoods ?? entry.foods;
      const courses = [...orders, ...(restarts.get(entry.id) ?? [])];
      const percentOfDose = lowestOf(courses)?.percentOfDose ?? 100;
      if (crosses(entry, foods, percentOfDose)) crossed.push(entry);
    }
    orders = ordersAfter(orders, entry, unfinishedIds);
  }
  return crossed;
}
