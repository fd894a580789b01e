import {
  countOf,
  dayOnStep,
  joinFacts,
  lowerSteps,
  plannedAmounts,
  stepName,
  textMeasureOf,
  type ActiveTreatment,
  type FoodAmount,
  type Formats,
  type NumberedStep,
  type StepCopy,
} from '@smidgen/core';
import type { Choice } from '../../components';

export const TICK_TO_CONFIRM = 'Tick the box to confirm.';

/** Step 4 of 11, or Maintenance */
export function stepPosition({ step, lastStepNumber }: ActiveTreatment): string {
  const name = stepName(step.number);
  return step.number === null ? name : `${name} of\u00a0${lastStepNumber}`;
}

/** 2 mL of mix B · 20 mg, or with no quantity, Peanut 20 mg */
function foodTitle(amount: FoodAmount, formats: Formats): string {
  if (amount.quantity === null) return formats.foods([amount]);
  return joinFacts(formats.measure(amount), formats.amount(amount.mg));
}

export function stepTitle(step: NumberedStep, formats: Formats): string {
  const [amount, ...others] = plannedAmounts(step);
  if (!amount || others.length > 0) return countOf(step.foods.length, 'food');
  if (step.number === null) return joinFacts(stepName(null), formats.amount(amount.mg));
  return foodTitle(amount, formats);
}

/** What the title leaves out: a lone food's measure in words, the route and the step's notes. */
export function stepDetails({ foods, notes }: NumberedStep): string {
  const measures = foods.length === 1 ? foods.map(textMeasureOf) : [];
  const isSublingual = foods.every(({ route }) => route === 'sublingual');
  return joinFacts(...measures, isSublingual && 'Under the tongue', notes);
}

/** When the patient is on that step, and for how long. Empty for an earlier one. */
export function stepTiming(step: NumberedStep, treatment: ActiveTreatment, now: Date): string {
  const { steps } = treatment;
  const stepsAhead = steps.indexOf(step) - steps.indexOf(treatment.step);
  const isLast = step === steps.at(-1);

  if (stepsAhead === 0) {
    const day = dayOnStep(treatment, now);
    const hasDaysToGo = !isLast && day <= step.minDays;
    return `Now · day\u00a0${day}${hasDaysToGo ? ` of at least\u00a0${step.minDays}` : ''}`;
  }
  if (stepsAhead === 1) return 'Next, when your allergist says';
  return stepsAhead > 0 && !isLast ? `${countOf(step.minDays, 'day')} or more` : '';
}

/** As "Step 4 · 20 mg". */
export function stepLabel(step: StepCopy, formats: Formats): string {
  return `${stepName(step.number)} · ${formats.dose(plannedAmounts(step))}`;
}

export function stepChoice(step: NumberedStep, formats: Formats): Choice<string> {
  const hint = joinFacts(...plannedAmounts(step).map(formats.measure), step.notes);
  return { value: step.id, label: stepLabel(step, formats), hint };
}

/** The nearest step first. */
export function lowerStepChoices(treatment: ActiveTreatment, formats: Formats): Choice<string>[] {
  return lowerSteps(treatment)
    .reverse()
    .map((step) => stepChoice(step, formats));
}
