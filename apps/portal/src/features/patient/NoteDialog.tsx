import { zodResolver } from '@hookform/resolvers/zod';
import { clinicNoteSchema } from '@smidgen/core';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import type { DialogProps } from '../../components/Dialog';
import { FormDialog } from '../../forms/FormDialog';
import { LongTextField } from '../../forms/TextField';

export function NoteField(): ReactElement {
  return <LongTextField name="note" label="Note for the family (optional)" />;
}

interface Props extends DialogProps {
  submitLabel: string;
  onSubmit: (body: { note: string }) => Promise<void>;
}

/** Confirms something that goes into the patient's log. */
export function NoteDialog(props: Props): ReactElement {
  const form = useForm({ defaultValues: { note: '' }, resolver: zodResolver(clinicNoteSchema) });
  return (
    <FormDialog {...props} form={form}>
      <NoteField />
    </FormDialog>
  );
}
