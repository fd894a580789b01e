import { zodResolver } from '@hookform/resolvers/zod';
import { firstName, patientContactSchema } from '@smidgen/core';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { saveContact } from '../../api/patient-changes';
import { FormDialog } from '../../forms/FormDialog';
import { TextField } from '../../forms/TextField';
import type { PatientDialogProps } from './patient-dialog';

export function ContactDialog({ patient, onClose }: PatientDialogProps): ReactElement {
  const { chartNumber, parentName, parentPhone } = patient;
  const form = useForm({
    defaultValues: { chartNumber, parentName, parentPhone },
    resolver: zodResolver(patientContactSchema),
  });
  return (
    <FormDialog
      title={`${firstName(patient.name)}’s details`}
      description="They are for your clinic alone, and are never sent to the family."
      submitLabel="Save"
      form={form}
      onSubmit={(contact) => saveContact(patient.linkId, contact)}
      onClose={onClose}
    >
      <TextField name="chartNumber" label="Chart number" />
      <TextField name="parentName" label="Parent’s name" />
      <TextField name="parentPhone" label="Parent’s phone" type="tel" />
    </FormDialog>
  );
}
