import type { LinkedPatient } from '@smidgen/core';

/** Day 10 of at least 14 */
export function stepProgress({ dayOnStep, plan }: LinkedPatient): string {
  const minDays = plan.protocol.steps.find(({ id }) => id === plan.stepId)?.minDays;
  return `Day ${dayOnStep} of at least ${minDays}`;
}
