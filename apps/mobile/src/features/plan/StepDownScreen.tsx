import { zodResolver } from '@hookform/resolvers/zod';
import { currentPlan, lowerSteps, noteSchema, recordStepDown } from '@smidgen/core';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { Banner, FormTextField, SaveButton, Screen, SelectField } from '../../components';
import { useSaveAndLeave } from '../../hooks/use-save-and-leave';
import { useSaveOnce } from '../../hooks/use-save-once';
import { useFormats } from '../../services/use-formats';
import { stepChoice, stepLabel } from '../patients/step-choice';
import { ConfirmationBox, confirmedSchema } from './ConfirmationBox';

const formSchema = z.object({
  toStepId: z.string().min(1, 'Choose a lower step.'),
  note: noteSchema,
  prescribed: confirmedSchema,
});

export function StepDownScreen(): ReactElement {
  const { chart, save } = useSaveOnce();
  const formats = useFormats();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { toStepId: '', note: '', prescribed: false },
  });
  const step = useController({ control: form.control, name: 'toStepId' });
  const { saveAndLeave, error, leaveSheet } = useSaveAndLeave(form, ['toStepId']);

  const plan = currentPlan(chart);
  if (plan?.mode !== 'standard') return <Redirect href={`/patients/${chart.patient.id}/plan`} />;

  const options = lowerSteps(plan)
    .reverse()
    .map((lower) => stepChoice(lower, formats));

  function submit(input: z.infer<typeof formSchema>): Promise<void> {
    return saveAndLeave(() =>
      save((fresh, moment) => recordStepDown(fresh, input, moment), 'Step down recorded'),
    );
  }

  const footer = (
    <SaveButton label="Save the lower step" error={error} onPress={form.handleSubmit(submit)} />
  );

  return (
    <Screen title="Record a step down" subtitle={chart.patient.name} footer={footer}>
      <Banner
        large
        icon="arrow-down-circle"
        title={`Now on ${stepLabel(plan.step, formats)}`}
        message="The lower dose starts at once. Going back up takes an up-dose in a clinic, one step at a time."
      />
      <SelectField
        label="New step"
        options={options}
        value={step.field.value}
        onChange={step.field.onChange}
        error={step.fieldState.error?.message}
      />
      <ConfirmationBox
        control={form.control}
        name="prescribed"
        label="Our allergist prescribed this step"
      />
      <FormTextField control={form.control} name="note" label="Note (optional)" multiline />
      {leaveSheet}
    </Screen>
  );
}
