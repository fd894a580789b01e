import { addHours } from 'date-fns/addHours';
import isEqual from 'fast-deep-equal';
import { plannedAmounts, reducedAmount, type FoodAmount, type ReducedAmount } from '../../amounts';
import type { PatientChart, Dose, Entry, StepCopy, StepFood } from '../../model';
import { dayOf, inZoneOf, instantOf } from '../../time';
import { chartAsOf, doseOn, entriesInForce } from '../log';
import type { ActiveTreatment } from '../treatment/active-treatment';
import { earlierStep } from '../treatment/step-changes';
import type { LowerDose } from './courses';
import { lowerDoseInForce } from './lower-dose';
import { resultInForce } from './safety-check';
import type { SafetyResult } from './safety-result';
import { startOfNextDay } from './time-of-day';

/** A step's dose is "the usual" once it has been given in full at home this many times. */
const USUAL_AFTER_DOSES = 3;

/** The one reduction that applies to a dose. */
interface Reduction {
  cause: 'check' | 'lower_dose';
  percentOfDose: number;
  /** The advice's `amounts`, with the formula's figure and how each can be measured. */
  amounts: ReducedAmount[];
}

/** What the plan, the clinic's orders and the safety check say of a dose. */
export interface DoseAdvice extends Pick<
  Dose,
  'stepNumber' | 'place' | 'questionCount' | 'reasons' | 'flags'
> {
  /** What to give of each food. */
  amounts: FoodAmount[];
  /** Null at the step's full dose. */
  reduction: Reduction | null;
  /** Set even where the check reduces more, since the dose still counts as a lower dose. */
  lowerDose: LowerDose | null;
  /** Whether a screen may call it "the usual". */
  isUsual: boolean;
}

/** The step's full dose, at home. */
export function fullDoseAdvice(step: StepCopy): DoseAdvice {
  return {
    stepNumber: step.number,
    amounts: plannedAmounts(step),
    reduction: null,
    lowerDose: null,
    isUsual: false,
    place: 'home',
    questionCount: null,
    reasons: [],
    flags: [],
  };
}

export function officeDoseAdvice(step: StepCopy): DoseAdvice {
  return { ...fullDoseAdvice(step), place: 'clinic' };
}

/** The larger of the two. Each is a share of the full dose, so they never multiply. */
function largerReduction(
  step: StepCopy,
  lowerDose: LowerDose | null,
  result: SafetyResult | null,
): Reduction | null {
  const byLowerDose = lowerDose?.percentOfDose ?? 100;
  const byCheck = result?.kind === 'reduce' ? 100 - result.percent : 100;
  const percentOfDose = Math.min(byLowerDose, byCheck);
  if (percentOfDose === 100) return null;
  return {
    cause: byCheck < byLowerDose ? 'check' : 'lower_dose',
    percentOfDose,
    amounts: step.foods.map((food) => reducedAmount(food, 100 - percentOfDose)),
  };
}

function plannedMgByFood({ foods }: { foods: StepFood[] }): Record<string, number> {
  return Object.fromEntries(foods.map(({ id, plannedMg }) => [id, plannedMg]));
}

function isUsualDose(step: StepCopy, entries: Entry[]): boolean {
  const planned = plannedMgByFood(step);
  const doses = entries.filter((entry) => entry.kind === 'dose');
  const lastOtherIndex = doses.findLastIndex((dose) => !isEqual(plannedMgByFood(dose), planned));
  const fullDoses = doses
    .slice(lastOtherIndex + 1)
    .filter(({ status, place }) => status === 'taken' && place === 'home');
  return fullDoses.length >= USUAL_AFTER_DOSES;
}

function adviceOn(
  step: StepCopy,
  chart: PatientChart,
  result: SafetyResult | null,
  time: Date,
): DoseAdvice {
  const full = fullDoseAdvice(step);
  const lowerDose = lowerDoseInForce(chart, time);
  const reduction = largerReduction(step, lowerDose, result);
  return {
    ...full,
    amounts: reduction?.amounts ?? full.amounts,
    reduction,
    lowerDose,
    isUsual: reduction === null && isUsualDose(step, entriesInForce(chart.entries, time)),
    reasons: result && result.kind !== 'proceed' ? result.reasons : [],
    flags: result?.kind === 'defer' ? ['told_to_defer'] : [],
  };
}

/** For a dose given now: the current step, less the larger of a lower dose and the check's cut. */
export function currentDoseAdvice(
  chart: PatientChart,
  treatment: ActiveTreatment,
  now: Date,
): DoseAdvice {
  return adviceOn(treatment.step, chart, resultInForce(chart, now), now);
}

/** For today's dose, or once that is logged, for tomorrow's, which will have its own check. */
export function nextDoseAdvice(
  chart: PatientChart,
  treatment: ActiveTreatment,
  now: Date,
): DoseAdvice {
  if (!doseOn(chart.entries, dayOf(now))) return currentDoseAdvice(chart, treatment, now);
  return adviceOn(treatment.step, chart, null, startOfNextDay(now));
}

function isBetween(time: Date, now: Date): (entry: Entry) => boolean {
  const [from, to] = [instantOf(time), instantOf(now)];
  return ({ deviceTime }) => deviceTime > from && deviceTime <= to;
}

/** People recall a time only roughly, so a reduction from up to this long after it applies too. */
const RECALL_MARGIN_HOURS = 1;

function resultAround(chart: PatientChart, time: Date): SafetyResult | null {
  const soonAfter = resultInForce(chart, addHours(time, RECALL_MARGIN_HOURS));
  return resultInForce(chart, time) ?? (soonAfter?.kind === 'reduce' ? soonAfter : null);
}

/** For a dose recorded afterwards: by the step, the orders and any result at its own time. */
export function givenDoseAdvice(
  chart: PatientChart,
  treatment: ActiveTreatment,
  givenAt: Date,
  now: Date,
): DoseAdvice {
  const time = inZoneOf(givenAt, now);
  const cameLater = isBetween(time, now);
  const chartThen = { ...chart, entries: chart.entries.filter((entry) => !cameLater(entry)) };
  const step = earlierStep(chartAsOf(chart, now).entries, time) ?? treatment.step;
  const advice = adviceOn(step, chartThen, resultAround(chart, time), time);
  return { ...advice, flags: ['unchecked', ...advice.flags] };
}

/** A check applies to today and to the current step, and not to a dose dated before either. */
export function checkedDoseAdvice(
  chart: PatientChart,
  treatment: ActiveTreatment,
  givenAt: Date,
  now: Date,
): DoseAdvice {
  const isToday = dayOf(inZoneOf(givenAt, now)) === dayOf(now);
  if (!isToday || earlierStep(chartAsOf(chart, now).entries, givenAt)) {
    return givenDoseAdvice(chart, treatment, givenAt, now);
  }
  const questionCount = treatment.protocol.rules.length;
  return { ...currentDoseAdvice(chart, treatment, now), questionCount };
}
