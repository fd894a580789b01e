import { numberedSteps, stepCopy, type ClinicPlan, type StepCopy } from '@smidgen/core';
import { ApiError } from '../errors';

export function stepOf({ protocol, stepId }: Pick<ClinicPlan, 'protocol' | 'stepId'>): StepCopy {
  const step = numberedSteps(protocol).find(({ id }) => id === stepId);
  if (!step) throw new ApiError(400, 'invalid_input', 'Choose a step of this protocol.', 'stepId');
  return stepCopy(step);
}
