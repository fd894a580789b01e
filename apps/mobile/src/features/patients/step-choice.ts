import { stepName, type Formats, type NumberedStep } from '@smidgen/core';
import type { Choice } from '../../components';

/** As "Step 4 · 20 mg". */
export function stepLabel({ number, doseMg }: NumberedStep, formats: Formats): string {
  return `${stepName(number)} · ${formats.amount(doseMg)}`;
}

export function stepChoice(step: NumberedStep, formats: Formats): Choice<string> {
  const hint = [step.measure, step.notes].filter(Boolean).join(' · ');
  return { value: step.id, label: stepLabel(step, formats), hint };
}
