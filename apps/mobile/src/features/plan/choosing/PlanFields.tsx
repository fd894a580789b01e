import type { Day, PlanFormValues, TreatmentMode } from '@smidgen/core';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { ChoiceList, FormTextField, useField, type Choice } from '../../../components';
import { StepFields } from './StepFields';

const MODES: Choice<TreatmentMode>[] = [
  {
    value: 'clinic',
    label: 'My clinic gave me a code',
    hint: 'Clinic mode. They set the plan and can read the log.',
  },
  {
    value: 'standard',
    label: 'My allergist isn’t on Smidgen',
    hint: 'Standard mode. Only for the prescribed peanut powder, Palforzia.',
  },
];

interface PlanFieldsProps {
  today: Day;
  /** Off where only the form's starting mode is possible. */
  asksForMode?: boolean;
}

export function PlanFields({ today, asksForMode = true }: PlanFieldsProps): ReactElement {
  const { control } = useFormContext<PlanFormValues>();
  const mode = useField(control, 'mode');

  return (
    <>
      {asksForMode && <ChoiceList label="Treatment plan" options={MODES} {...mode} />}
      {mode.value === 'clinic' && (
        <FormTextField
          control={control}
          name="code"
          label="Link code"
          hint="8 letters and digits. Each patient has their own."
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="off"
        />
      )}
      {mode.value === 'standard' && <StepFields today={today} />}
    </>
  );
}
