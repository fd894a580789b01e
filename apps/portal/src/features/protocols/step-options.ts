import { stepName, type Step } from '@smidgen/core';
import { doseText } from '../../formats';
import type { Option } from '../../forms/SelectField';

export function stepOption(step: Step, index: number): Option {
  return { value: step.id, label: `${stepName(index + 1)} · ${doseText(step)}` };
}
