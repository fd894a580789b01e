import { zodResolver } from '@hookform/resolvers/zod';
import {
  earliestDoseTime,
  noteSchema,
  plannedAmounts,
  recordUpDose,
  stepName,
  type NumberedStep,
} from '@smidgen/core';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import {
  Checkbox,
  FormTextField,
  Group,
  Hero,
  SaveButton,
  Screen,
  Text,
  useField,
} from '../../components';
import { useSaveAndLeave } from '../../hooks/use-save-and-leave';
import type { SaveOnce } from '../../hooks/use-save-once';
import { useShortName } from '../../hooks/use-short-name';
import { useFormats } from '../../services/use-formats';
import { useNow } from '../../services/use-now';
import type { Decide } from '../../store';
import { GivenAtField } from '../dose/logging/GivenAtField';
import { FoodRows } from '../today/lead/DoseFigures';
import { TICK_TO_CONFIRM } from './step-words';

const formSchema = z.object({
  givenAt: z.date().nullable(),
  note: noteSchema,
  tolerated: z.boolean().refine(Boolean, TICK_TO_CONFIRM),
});

interface UpDoseFormProps extends SaveOnce {
  from: NumberedStep;
  to: NumberedStep;
}

export function UpDoseForm({ chart, save, from, to }: UpDoseFormProps): ReactElement {
  const formats = useFormats();
  const name = useShortName();
  const now = useNow();
  const newDose = formats.dose(plannedAmounts(to));
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { givenAt: null, note: '', tolerated: false },
  });
  const tolerated = useField(form.control, 'tolerated');
  const { saveAndLeave, error, leaveSheet } = useSaveAndLeave(
    form,
    ['givenAt'],
    `/patients/${chart.patient.id}`,
  );

  function submit({ givenAt, note }: z.infer<typeof formSchema>): Promise<void> {
    const decide: Decide = (fresh, context) =>
      recordUpDose(fresh, { toStepId: to.id, note, givenAt: givenAt ?? context.now }, context);
    return saveAndLeave(() => save(decide));
  }

  const footer = (
    <SaveButton
      label={`Record the ${newDose} up-dose`}
      error={error}
      onPress={form.handleSubmit(submit)}
    />
  );

  return (
    <Screen title="Up-dose" subtitle={name} footer={footer}>
      <Hero tone="clinic">
        <Text variant="title">{`From ${stepName(from.number)} to ${stepName(to.number)}`}</Text>
        <Text>
          The first dose of each step is given in a clinic, never at home. It counts as that day’s
          dose, so give no other.
        </Text>
        <FoodRows amounts={plannedAmounts(to)} />
      </Hero>
      <Group>
        <GivenAtField
          asRow
          control={form.control}
          name="givenAt"
          earliest={earliestDoseTime(chart, now)}
        />
      </Group>
      <Checkbox {...tolerated} label={`${newDose} was given in a clinic and tolerated there`} />
      <FormTextField control={form.control} name="note" label="Note (optional)" multiline />
      {leaveSheet}
    </Screen>
  );
}
