import { zodResolver } from '@hookform/resolvers/zod';
import { doseGate, noteSchema, recordExtraDose } from '@smidgen/core';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button, ErrorNotice, FormTextField, Screen } from '../../components';
import { useNow } from '../../services/use-now';
import type { Decide } from '../../store';
import { ExtraDoseAdvice } from './ExtraDoseAdvice';
import { GivenAtField } from './GivenAtField';
import { useSaveAndLeave } from './use-save-and-leave';
import { useSaveOnce } from './use-save-once';

const formSchema = z.object({ givenAt: z.date().nullable(), note: noteSchema });

/** For a second dose in a day, or one given during a deferral. */
export function ExtraDoseScreen(): ReactElement {
  const { chart, save } = useSaveOnce();
  const wasDeferred = doseGate(chart, useNow()).kind === 'deferred';
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { givenAt: null, note: '' },
  });
  const { saveAndLeave, error, leaveSheet } = useSaveAndLeave(form, ['givenAt']);

  function submit({ givenAt, note }: z.infer<typeof formSchema>): Promise<void> {
    const circumstance = wasDeferred ? 'during_deferral' : 'second_dose';
    const decide: Decide = (fresh, moment) =>
      recordExtraDose(fresh, { circumstance, note, givenAt: givenAt ?? moment.now }, moment);
    return saveAndLeave(() => save(decide, 'Added to the log and flagged'));
  }

  const footer = (
    <>
      <ErrorNotice message={error} />
      <Button label="Add to the log" onPress={form.handleSubmit(submit)} />
    </>
  );

  return (
    <Screen
      title={wasDeferred ? 'Dose given anyway' : 'Extra dose'}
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
