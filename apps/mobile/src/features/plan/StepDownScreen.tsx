import { zodResolver } from '@hookform/resolvers/zod';
import { CHOOSE_LOWER_STEP, activeTreatment, noteSchema, recordStepDown } from '@smidgen/core';
import { Redirect } from 'expo-router';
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
  SelectField,
  Text,
  useField,
} from '../../components';
import { patientHref } from '../../hooks/patient-routes';
import { useSaveAndLeave } from '../../hooks/use-save-and-leave';
import { useSaveOnce } from '../../hooks/use-save-once';
import { useShortName } from '../../hooks/use-short-name';
import { useFormats } from '../../services/use-formats';
import { lowerStepChoices, stepLabel, TICK_TO_CONFIRM } from './step-words';

const formSchema = z.object({
  toStepId: z.string().min(1, CHOOSE_LOWER_STEP),
  note: noteSchema,
  prescribed: z.boolean().refine(Boolean, TICK_TO_CONFIRM),
});

export function StepDownScreen(): ReactElement {
  const { chart, save } = useSaveOnce();
  const formats = useFormats();
  const name = useShortName();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { toStepId: '', note: '', prescribed: false },
  });
  const step = useField(form.control, 'toStepId');
  const prescribed = useField(form.control, 'prescribed');
  const { saveAndLeave, error, leaveSheet } = useSaveAndLeave(form, ['toStepId']);

  const treatment = activeTreatment(chart);
  if (treatment?.mode !== 'standard')
    return <Redirect href={patientHref(chart.patient.id, 'plan')} />;

  function submit(input: z.infer<typeof formSchema>): Promise<void> {
    return saveAndLeave(() =>
      save((fresh, context) => recordStepDown(fresh, input, context), 'Step down recorded'),
    );
  }

  const footer = (
    <SaveButton label="Save the lower step" error={error} onPress={form.handleSubmit(submit)} />
  );

  return (
    <Screen title="Step down" subtitle={name} footer={footer}>
      <Hero>
        <Text variant="title">{`Now on ${stepLabel(treatment.step, formats)}`}</Text>
        <Text>
          The lower dose starts at once. You can undo a slip for 24 hours. After that, going back up
          takes an up-dose in a clinic, one step at a time.
        </Text>
      </Hero>
      <Group>
        <SelectField
          asRow
          label="New step"
          options={lowerStepChoices(treatment, formats)}
          {...step}
        />
      </Group>
      <Checkbox {...prescribed} label="Our allergist prescribed this step" />
      <FormTextField control={form.control} name="note" label="Note (optional)" multiline />
      {leaveSheet}
    </Screen>
  );
}
