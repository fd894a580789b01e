import { zodResolver } from '@hookform/resolvers/zod';
import type { DecideOrder } from '@smidgen/core';
import { nanoid } from 'nanoid';
import type { ReactElement } from 'react';
import { useForm, useWatch, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import type { DialogProps } from '../../../components/dialogs/Dialog';
import { useToast } from '../../../components/feedback/Toast';
import { FormDialog } from '../../../forms/FormDialog';
import { LongTextField } from '../../../forms/TextField';
import { patientNow } from '../../../patient-time';
import { useSession } from '../../session/session-context';
import { OrderPreview } from './OrderPreview';
import type { PendingOrder } from './use-order';

interface Props<Values extends FieldValues, Order> extends DialogProps {
  order: PendingOrder<Order>;
  /** Turns what was typed into the order. */
  schema: z.ZodType<Order, Values>;
  defaultValues: DefaultValues<Values>;
  decide: DecideOrder<Order>;
  /** The order is undefined while the form is incomplete. */
  submitLabel: (order: Order | undefined) => string;
  savedMessage: string;
}

/** A form for an order. It runs the server's own decision, to show its result before Save. */
export function OrderDialog<Values extends FieldValues, Order>({
  order: { patient, save },
  schema,
  defaultValues,
  decide,
  submitLabel,
  savedMessage,
  children,
  ...dialog
}: Props<Values, Order>): ReactElement {
  const toast = useToast();
  const form = useForm({ defaultValues, resolver: zodResolver(schema) });
  const typed = schema.safeParse(useWatch({ control: form.control })).data;
  const now = patientNow(patient);
  const decision = typed && decide(patient.chart, typed, { now, newId: nanoid });

  async function submit(order: Order): Promise<void> {
    await save(order);
    toast(savedMessage);
  }

  return (
    <FormDialog {...dialog} submitLabel={submitLabel(typed)} form={form} onSubmit={submit}>
      {children}
      {decision?.ok && <OrderPreview patient={patient} changes={decision.changes} now={now} />}
    </FormDialog>
  );
}

export function FamilyNoteField({
  shownUntil = 'it is read',
}: {
  shownUntil?: string;
}): ReactElement {
  const { name } = useSession().staff;
  return (
    <LongTextField
      name="note"
      label="Note for the family (optional)"
      hint={`Signed ${name}. Each phone shows it until ${shownUntil}. A note never changes the dose.`}
    />
  );
}
