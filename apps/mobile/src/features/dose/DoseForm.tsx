import { zodResolver } from '@hookform/resolvers/zod';
import {
  doseFormSchema,
  firstName,
  fromMg,
  stepName,
  unitFor,
  type DoseFormResult,
  type DoseInput,
  type StepCopy,
} from '@smidgen/core';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { ConfirmSheet, FormTextField, SaveButton, Screen } from '../../components';
import { useSaveAndLeave } from '../../hooks/use-save-and-leave';
import { useServices } from '../../services/context';
import { useFormats } from '../../services/use-formats';
import { useChart, type Outcome } from '../../store';
import { GivenAtField } from './GivenAtField';

export interface DoseFormProps {
  title: string;
  step: StepCopy;
  /** A `givenAt` of null is now. */
  initial: { takenMg: number; givenAt: Date | null; note: string };
  /** More than this needs a confirmation. */
  advisedMgAt: (givenAt: Date) => number;
  /** An amount left as advised changes with the advice when another time is picked. */
  amountFollowsTime?: boolean;
  /** The household measure. It shows only while the amount is the step's full one. */
  measure?: string;
  /** When the entry was made, if this is an edit. */
  enteredAt?: Date;
  onSave: (input: DoseInput) => Promise<Outcome>;
  onNoteChange?: (note: string) => void;
  header?: ReactNode;
  aboveNote?: ReactNode;
  belowNote?: ReactNode;
}

/** A whole screen for a dose's amount, time and note. It closes once the dose is saved. */
export function DoseForm(props: DoseFormProps): ReactElement {
  const { step, initial, advisedMgAt, onSave, onNoteChange } = props;
  const { patient } = useChart();
  const { clock } = useServices();
  const formats = useFormats();
  const [unit] = useState(unitFor(initial.takenMg));
  const schema = doseFormSchema(unit, formats.decimalMark);
  const asTyped = (mg: number): string => formats.number(fromMg(mg, unit));
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      amount: asTyped(initial.takenMg),
      givenAt: initial.givenAt,
      note: initial.note,
    },
  });
  const { saveAndLeave, error, leaveSheet } = useSaveAndLeave(form, ['amount', 'givenAt']);
  const [unconfirmed, setUnconfirmed] = useState<DoseInput | null>(null);

  const [amount, note] = useWatch({ control: form.control, name: ['amount', 'note'] });
  const typedMg = schema.safeParse({ amount, givenAt: null, note: '' }).data?.amount;
  useEffect(() => onNoteChange?.(note), [note, onNoteChange]);

  function followTime(picked: Date, earlier: Date): void {
    if (typedMg === advisedMgAt(earlier)) form.setValue('amount', asTyped(advisedMgAt(picked)));
  }

  async function submit(values: DoseFormResult): Promise<void> {
    const givenAt = values.givenAt ?? clock.now();
    const input = { takenMg: values.amount, givenAt, note: values.note, confirmedAbove: false };
    if (input.takenMg > advisedMgAt(givenAt)) setUnconfirmed(input);
    else await saveAndLeave(() => onSave(input));
  }

  async function confirm(input: DoseInput): Promise<void> {
    setUnconfirmed(null);
    await saveAndLeave(() => onSave({ ...input, confirmedAbove: true }));
  }

  const what = typedMg === undefined ? 'dose' : formats.amount(typedMg);
  const footer = (
    <SaveButton
      label={`Save ${what} for ${firstName(patient.name)}`}
      error={error}
      onPress={form.handleSubmit(submit)}
    />
  );

  return (
    <Screen
      title={props.title}
      subtitle={`${patient.name} · ${stepName(step.number)}`}
      footer={footer}
    >
      {props.header}
      <FormTextField
        control={form.control}
        name="amount"
        label={`${step.food} protein`}
        unit={unit}
        hint={typedMg === step.plannedMg ? props.measure : undefined}
        inputMode="decimal"
        selectTextOnFocus
      />
      <GivenAtField
        control={form.control}
        name="givenAt"
        enteredAt={props.enteredAt}
        onPick={props.amountFollowsTime ? followTime : undefined}
      />
      {props.aboveNote}
      <FormTextField
        control={form.control}
        name="note"
        label="Note (optional)"
        placeholder="What it was mixed with, how it went"
        multiline
      />
      {props.belowNote}
      {leaveSheet}
      {unconfirmed && (
        <ConfirmSheet
          visible
          title="More than advised"
          message={`The advised dose is ${formats.amount(advisedMgAt(unconfirmed.givenAt))}. Save ${formats.amount(unconfirmed.takenMg)} only if that much was really given. The entry will be flagged, and you should call your allergist.`}
          confirmLabel={`Yes, ${formats.amount(unconfirmed.takenMg)} was given`}
          cancelLabel="Change the amount"
          onConfirm={() => confirm(unconfirmed)}
          onClose={() => setUnconfirmed(null)}
        />
      )}
    </Screen>
  );
}
