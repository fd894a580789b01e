import { zodResolver } from '@hookform/resolvers/zod';
import { clinicDetailsSchema, type ClinicDetails } from '@smidgen/core';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { saveClinic } from '../../api/clinic';
import { FormDialog } from '../../forms/FormDialog';
import { TextField } from '../../forms/TextField';

export function ClinicDetailsDialog({
  clinic,
  onClose,
}: {
  clinic: ClinicDetails;
  onClose: () => void;
}): ReactElement {
  const form = useForm({ defaultValues: clinic, resolver: zodResolver(clinicDetailsSchema) });
  return (
    <FormDialog
      title="Clinic details"
      description="Families see this name in the app, and tap this number to call you."
      submitLabel="Save"
      form={form}
      onSubmit={saveClinic}
      onClose={onClose}
    >
      <TextField name="name" label="Name" />
      <TextField name="phone" label="Phone" type="tel" />
      <TextField
        name="alertEmail"
        label="Alert email (optional)"
        type="email"
        hint="Mailed when a family logs epinephrine or a severe reaction. The mail names no patient, and families never see this address."
      />
    </FormDialog>
  );
}
