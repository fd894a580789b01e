import { zodResolver } from '@hookform/resolvers/zod';
import { extraDoseCircumstance, noteSchema, recordExtraDose } from '@smidgen/core';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormTextField, SaveButton, Screen } from '../../components';
import { useSaveAndLeave } from '../../hooks/use-save-and-leave';
import { useSaveOnce } from '../../hooks/use-save-once';
import { useNow } from '../../services/use-now';
import type { Decide } from '../../store';
import { ExtraDoseAdvice } from './ExtraDoseAdvice';
import { GivenAtField } from './GivenAtField';

const formSchema = z.object({ givenAt: z.date().nullable(), note: noteSchema });
type FormValues = z.infer<typeof formSchema>;

/** For a second dose in a day, or one given during a deferral. */
export function ExtraDoseScreen({ initial }: { initial?: FormValues }): ReactElement {
  const { chart, save } = useSaveOnce();
  const now = useNow();
  const circumstance = extraDoseCircumstance(chart, initial?.givenAt ?? now, now);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: initial ?? { givenAt: null, note: '' },
  });
  const { saveAndLeave, error, leaveSheet } = useSaveAndLeave(form, ['givenAt']);

  function submit({ givenAt, note }: FormValues): Promise<void> {
    const decide: Decide = (fresh, moment) =>
      recordExtraDose(fresh, { note, givenAt: givenAt ?? moment.now }, moment);
    return saveAndLeave(() => save(decide, 'Added to the log and flagged'));
  }

  const footer = (
    <SaveButton label="Add to the log" error={error} onPress={form.handleSubmit(submit)} />
  );

  return (
    <Screen
      title={circumstance === 'during_deferral' ? 'Dose given anyway' : 'Extra dose'}
      subtitle={chart.patient.name}
      footer={footer}
    >
      <ExtraDoseAdvice title="A reaction is more likely" />
      <GivenAtField control={form.control} name="givenAt" />
      <FormTextField
        control={form.control}
        name="note"
        label="Note (optional)"
        placeholder="How much was given"
        multiline
      />
      {leaveSheet}
    </Screen>
  );
}
