import {
  amountAt,
  plannedAmount,
  textMeasureOf,
  type FoodAmount,
  type ReducedAmount,
} from '../../amounts';
import type { DosingRule, LowerDoseProgress, Trigger } from '../../model';
import { listText } from '../../text';
import { countOf, type Formats } from '../../time';
import type { LowerDoseCause } from './courses';
import type { DoseAdvice } from './dose-advice';

/** Lower dose 1 of 2 */
export function lowerDoseLabel({ doseNumber, doseCount }: LowerDoseProgress): string {
  return `Lower dose ${doseNumber} of ${doseCount}`;
}

const SHARE_WORDS = new Map([
  [25, 'A quarter'],
  [50, 'Half'],
  [75, 'Three quarters'],
]);

function shareText(percentOfDose: number): string {
  return SHARE_WORDS.get(percentOfDose) ?? `${percentOfDose}%`;
}

const TRIGGER_WORDS: Record<Trigger, string> = {
  illness: 'illness',
  vaccination: 'a vaccination',
  dental: 'dental work',
  exercise: 'exercise',
  asthma: 'an asthma flare',
  other: 'a Yes in the check',
};

/** For the middle of a sentence: illness and dental work */
export function reasonsText(reasons: DosingRule[]): string {
  return listText([...new Set(reasons.map(({ trigger }) => TRIGGER_WORDS[trigger]))]);
}

function lowerDoseReason(cause: LowerDoseCause): string {
  if (cause.kind === 'order') return 'as ordered';
  const missing = cause.foods.join(' or ') || 'dose';
  return `after ${countOf(cause.daysWithoutDose, 'day')} with no ${missing}`;
}

/** Half of the full 2 mL, for illness. Empty at the full dose. */
export function reductionText(advice: DoseAdvice, formats: Formats): string {
  const { reduction, lowerDose, amounts } = advice;
  if (!reduction) return '';

  const hasSeveral = amounts.length > 1;
  const share = shareText(reduction.percentOfDose);
  const fullAmounts = amounts.map(({ food }) => formats.quantity(plannedAmount(food)));
  const reason =
    lowerDose && reduction.cause === 'lower_dose'
      ? lowerDoseReason(lowerDose.cause)
      : `for ${reasonsText(advice.reasons)}`;
  return `${share} of the full ${hasSeveral ? 'dose' : listText(fullAmounts)}, ${reason}`;
}

/** Then back to 2 mL; or with a stage to come, Then 1.5 mL. Empty with no lower dose. */
export function afterLowerDoseText({ lowerDose, amounts }: DoseAdvice, formats: Formats): string {
  if (!lowerDose) return '';

  const { thenPercent } = lowerDose;
  const isFull = thenPercent === 100;
  if (amounts.length > 1) {
    return isFull ? 'Then back to the full dose' : `Then ${thenPercent}% of the full dose`;
  }
  const next = amounts.map(({ food }) => formats.quantity(amountAt(food, thenPercent)));
  return `${isFull ? 'Then back to' : 'Then'} ${listText(next)}`;
}

/** What else it takes to measure an amount: a measure in free text, or that it was rounded down. */
export function measuringText(amount: FoodAmount | ReducedAmount): string {
  const text = textMeasureOf(amount.food);
  if (!('measuring' in amount)) return text;
  if (amount.measuring === 'rounded_down') return 'Rounded down';
  return text && `${shareText(amount.percentOfDose)} of “${text}”`;
}

/** The foods whose reduced amount is less than the smallest that can be measured. */
export function unmeasurableAmounts({ reduction }: DoseAdvice): ReducedAmount[] {
  return reduction?.amounts.filter(({ measuring }) => measuring === 'too_small') ?? [];
}
