import type { Day, PlanFormValues, PlanMode } from '@smidgen/core';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { ChoiceList, FormTextField, type Choice } from '../../components';
import { StepFields } from './StepFields';

const MODES: Choice<PlanMode>[] = [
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
  const { field: mode, fieldState } = useController({ control, name: 'mode' });

  return (
    <>
      {asksForMode && (
        <ChoiceList
          label="Treatment plan"
          options={MODES}
          value={mode.value}
          onChange={mode.onChange}
          error={fieldState.error?.message}
        />
      )}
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
