import {
  amountFieldsSchema,
  earliestDoseTime,
  extraDoseCircumstance,
  recordExtraDose,
  type DoseFormResult,
} from '@smidgen/core';
import { useEffectEvent, useLayoutEffect, type ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { FormTextField, SaveButton, Screen, showRefusal } from '../../../components';
import { useShortName } from '../../../hooks/use-short-name';
import { useFormats } from '../../../services/use-formats';
import { useNow } from '../../../services/use-now';
import type { Decide } from '../../../store';
import { useDoseDraft } from '../dose-draft';
import { ExtraDoseAdvice } from './ExtraDoseAdvice';
import { GivenAtField } from './GivenAtField';

/** An extra dose has no amounts of its own, so any from the dose form go into its note. */
function useAmountsAsNote(): void {
  const { form } = useDoseDraft();
  const formats = useFormats();
  const moveAmounts = useEffectEvent(() => {
    const { amounts, givenAt, note } = form.getValues();
    const typed = amountFieldsSchema(formats.decimalMark).safeParse(amounts).data ?? [];
    const parts = [formats.dose(typed), note].filter(Boolean);
    form.reset({ amounts: [], givenAt, note: parts.join('. ') });
  });
  useLayoutEffect(() => moveAmounts(), []);
}

/** For a second dose in a day, or one given during a deferral. */
export function ExtraDoseScreen(): ReactElement {
  const { chart, form, saveAndLeave } = useDoseDraft();
  const { control } = form;
  const now = useNow();
  const name = useShortName();
  const { errors } = useFormState({ control });
  const pickedTime = useWatch({ control, name: 'givenAt' });
  const circumstance = extraDoseCircumstance(chart, pickedTime ?? now, now);
  useAmountsAsNote();

  async function submit({ givenAt, note }: DoseFormResult): Promise<void> {
    const decide: Decide = (fresh, context) =>
      recordExtraDose(fresh, { note, givenAt: givenAt ?? context.now }, context);
    const outcome = await saveAndLeave(decide, 'Added to the log and flagged');
    if (!outcome.ok) showRefusal(form, outcome, ['givenAt']);
  }

  const footer = (
    <SaveButton
      label="Add to the log"
      error={errors.root?.message}
      onPress={form.handleSubmit(submit)}
    />
  );

  return (
    <Screen
      title={circumstance === 'during_deferral' ? 'Dose given anyway' : 'Extra dose'}
      subtitle={name}
      footer={footer}
    >
      <ExtraDoseAdvice title="A reaction is more likely" />
      <GivenAtField control={control} name="givenAt" earliest={earliestDoseTime(chart, now)} />
      <FormTextField
        control={control}
        name="note"
        label="Note (optional)"
        placeholder="How much was given"
        multiline
      />
    </Screen>
  );
}
