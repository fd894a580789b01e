import {
  STANDARD_STEPS,
  ageGroup,
  shownStepId,
  type Day,
  type PlanFormValues,
} from '@smidgen/core';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Banner, Checkbox, DayField, Group, SelectField, useField } from '../../../components';
import { useFormats } from '../../../services/use-formats';
import { stepChoice } from '../step-words';

export function StepFields({ today }: { today: Day }): ReactElement {
  const formats = useFormats();
  const { control } = useFormContext<PlanFormValues>();
  const birthDate = useWatch({ control, name: 'birthDate' });
  const confirmed = useField(control, 'birthDateConfirmed');
  const step = useField(control, 'stepId');
  const since = useField(control, 'stepSince');
  const stepId = shownStepId({ stepId: step.value, birthDate }, today);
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
          <Checkbox label="The date of birth is right" {...confirmed} />
        </Banner>
      )}
      <Group>
        <SelectField
          asRow
          label="Current step"
          options={steps}
          value={stepId}
          onChange={step.onChange}
          hint={
            age === 'one_to_three'
              ? 'Check the pack: ages 1 to 3 can start lower'
              : 'The level on the pack'
          }
          error={stepId === null ? step.error : undefined}
        />
        <DayField asRow label="On this step since" latest={today} {...since} />
      </Group>
    </>
  );
}
