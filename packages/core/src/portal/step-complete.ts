import { currentPlan } from '../dosing';
import type { ClinicPlan, Day } from '../model';
import { shiftDay } from '../time';

/** The first day after the step's interval. Null where there is no next step to move to. */
export function stepCompleteOn(clinicPlan: ClinicPlan): Day | null {
  const plan = currentPlan({ clinicPlan, standardPlan: null });
  if (!plan || plan.step.number === plan.lastStepNumber) return null;
  return shiftDay(plan.stepSince, plan.step.minDays);
}
