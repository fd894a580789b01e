import { zodResolver } from '@hookform/resolvers/zod';
import { noteSchema, recordUpDose, stepName, type NumberedStep } from '@smidgen/core';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Banner, FormTextField, SaveButton, Screen } from '../../components';
import { useSaveAndLeave } from '../../hooks/use-save-and-leave';
import type { SaveOnce } from '../../hooks/use-save-once';
import { useFormats } from '../../services/use-formats';
import type { Decide } from '../../store';
import { GivenAtField } from '../dose/GivenAtField';
import { ConfirmationBox, confirmedSchema } from './ConfirmationBox';

const formSchema = z.object({
  givenAt: z.date().nullable(),
  note: noteSchema,
  tolerated: confirmedSchema,
});

interface UpDoseFormProps extends SaveOnce {
  from: NumberedStep;
  to: NumberedStep;
}

export function UpDoseForm({ chart, save, from, to }: UpDoseFormProps): ReactElement {
  const formats = useFormats();
  const newDose = formats.amount(to.doseMg);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { givenAt: null, note: '', tolerated: false },
  });
  const { saveAndLeave, error, leaveSheet } = useSaveAndLeave(form, ['givenAt']);

  function submit({ givenAt, note }: z.infer<typeof formSchema>): Promise<void> {
    const decide: Decide = (fresh, moment) =>
      recordUpDose(fresh, { toStepId: to.id, note, givenAt: givenAt ?? moment.now }, moment);
    return saveAndLeave(() => save(decide, `The daily dose is now ${newDose}`));
  }

  const footer = (
    <SaveButton
      label={`Record the ${newDose} up-dose`}
      error={error}
      onPress={form.handleSubmit(submit)}
    />
  );

  return (
    <Screen title="Record an up-dose" subtitle={chart.patient.name} footer={footer}>
      <Banner
        large
        icon="arrow-up-circle"
        title={`${stepName(to.number)}: from ${formats.amount(from.doseMg)} to ${newDose}`}
        message="The first dose of each step is given in a clinic, never at home. It counts as that day’s dose, so give no other."
      />
      <ConfirmationBox
        control={form.control}
        name="tolerated"
        label={`${newDose} was given in a clinic and tolerated there`}
      />
      <GivenAtField control={form.control} name="givenAt" />
      <FormTextField control={form.control} name="note" label="Note (optional)" multiline />
      {leaveSheet}
    </Screen>
  );
}
