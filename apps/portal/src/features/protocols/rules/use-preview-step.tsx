import type { Step } from '@smidgen/core';
import { useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Hint } from '../../../components/layout/Text';
import { formats } from '../../../formats';
import { Select } from '../../../forms/SelectField';
import { stepFormSchema, type ProtocolValues } from '../protocol-form';
import { stepOption } from '../step-options';

const typedStepSchema = stepFormSchema(formats.decimalMark);

interface PreviewStep {
  /** Undefined until a step is filled in. */
  step: Step | undefined;
  picker: ReactElement;
}

/** The step that a preview is worked out on, among those that are complete. */
export function usePreviewStep(currentStepId: string | undefined): PreviewStep {
  const { control } = useFormContext<ProtocolValues>();
  const [stepId, setStepId] = useState(currentStepId);
  const steps = useWatch({ control, name: 'steps' }).map(
    (typed) => typedStepSchema.safeParse(typed).data,
  );

  const step = steps.find((it) => it && it.id === stepId) ?? steps.find(Boolean);
  if (!step) return { step, picker: <Hint>Fill in a step to see the result.</Hint> };

  const options = steps.flatMap((it, index) => (it ? stepOption(it, index) : []));
  const picker = (
    <Select
      label="Try it on"
      options={options}
      value={step.id}
      onPick={({ value }) => setStepId(value)}
    />
  );
  return { step, picker };
}
