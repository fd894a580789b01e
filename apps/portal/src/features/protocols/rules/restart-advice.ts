import {
  CONTACT_ALLERGIST,
  lowerDoseLabel,
  plannedAmounts,
  reducedAmount,
  restartRuleAfter,
  type Protocol,
  type Step,
} from '@smidgen/core';
import { formats } from '../../../formats';

type RestartTerms = Pick<Protocol, 'restartRules' | 'holdAfterDays'>;

function doseAfter(terms: RestartTerms, step: Step, daysWithoutDose: number): string {
  const rule = restartRuleAfter(terms, daysWithoutDose);
  if (!rule) return `The full ${formats.dose(plannedAmounts(step))}`;

  const amounts = step.foods.map((food) => reducedAmount(food, 100 - rule.percentOfDose));
  const measures = amounts.map(formats.reducedMeasure).filter(Boolean).join('; ');
  const label = lowerDoseLabel({ ...rule, doseNumber: 1 });
  return `${label}: ${formats.dose(amounts)}${measures && ` (${measures})`}`;
}

/** What a family is told after that many whole days with no dose. */
export function restartAdvice(terms: RestartTerms, step: Step, daysWithoutDose: number): string {
  const dose = doseAfter(terms, step, daysWithoutDose);
  if (daysWithoutDose >= terms.holdAfterDays) return `On hold. ${dose}, once it is released.`;
  if (daysWithoutDose < 2) return `${dose}.`;
  return `${dose}. If two of the days were Missed, first “${CONTACT_ALLERGIST}”.`;
}
