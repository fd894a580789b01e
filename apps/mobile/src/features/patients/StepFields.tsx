import {
  STANDARD_STEPS,
  ageGroup,
  shownStepId,
  type Day,
  type PlanFormValues,
} from '@smidgen/core';
import type { ReactElement } from 'react';
import { Controller, useFormContext, useWatch } from 'react-hook-form';
import { Banner, Checkbox, DayField, SelectField } from '../../components';
import { useFormats } from '../../services/use-formats';
import { stepChoice } from './step-choice';

export function StepFields({ today }: { today: Day }): ReactElement {
  const formats = useFormats();
  const { control } = useFormContext<PlanFormValues>();
  const birthDate = useWatch({ control, name: 'birthDate' });
  const age = birthDate ? ageGroup(birthDate, today) : null;
  const steps = STANDARD_STEPS.map((step) => stepChoice(step, formats));

  return (
    <>
      {age === 'under_one' && (
        <Banner
          tone="caution"
          title="This product starts at age&nbsp;1"
          message="By the date of birth, this child is younger. Check the date, and ask the allergist before any dose."
        >
          <Controller
            control={control}
            name="birthDateConfirmed"
            render={({ field, fieldState }) => (
              <Checkbox
                label="The date of birth is right"
                checked={field.value === true}
                onChange={field.onChange}
                error={fieldState.error?.message}
              />
            )}
          />
        </Banner>
      )}
      <Controller
        control={control}
        name="stepId"
        render={({ field, fieldState }) => {
          const stepId = shownStepId({ stepId: field.value, birthDate }, today);
          return (
            <SelectField
              label="Current step"
              placeholder="Choose the step"
              options={steps}
              value={stepId}
              onChange={field.onChange}
              hint={
                age === 'one_to_three'
                  ? 'Ages 1 to 3 can start lower, so check the level on the pack.'
                  : 'The step’s number is the level on the pack.'
              }
              error={stepId === null ? fieldState.error?.message : undefined}
            />
          );
        }}
      />
      <Controller
        control={control}
        name="stepSince"
        render={({ field, fieldState }) => (
          <DayField
            label="On this step since"
            value={field.value ?? null}
            onChange={field.onChange}
            latest={today}
            error={fieldState.error?.message}
          />
        )}
      />
    </>
  );
}
