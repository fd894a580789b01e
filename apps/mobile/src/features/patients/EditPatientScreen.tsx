import { zodResolver } from '@hookform/resolvers/zod';
import { dayOf, editPatient, patientFormSchema, patientFormValues } from '@smidgen/core';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { SaveButton, Screen } from '../../components';
import { useSaveAndLeave } from '../../hooks/use-save-and-leave';
import { useSaveOnce } from '../../hooks/use-save-once';
import { useFormats } from '../../services/use-formats';
import { useNow } from '../../services/use-now';
import { DeletePatientButton } from './DeletePatientButton';
import { PatientFields } from './PatientFields';
import { PlanRows } from './PlanRows';

export function EditPatientScreen(): ReactElement {
  const { chart, save } = useSaveOnce();
  const { decimalMark } = useFormats();
  const today = dayOf(useNow());
  const form = useForm({
    resolver: zodResolver(patientFormSchema(today, decimalMark)),
    defaultValues: patientFormValues(chart.patient, decimalMark),
  });
  const { saveAndLeave, error, leaveSheet } = useSaveAndLeave(form);

  const submit = form.handleSubmit((details) =>
    saveAndLeave(() => save((latest) => editPatient(latest, details), 'Changes saved')),
  );

  return (
    <Screen title="Edit patient" subtitle={chart.patient.name}>
      <FormProvider {...form}>
        <PatientFields today={today} />
      </FormProvider>
      <SaveButton label="Save changes" error={error} onPress={submit} />
      <PlanRows />
      <DeletePatientButton />
      {leaveSheet}
    </Screen>
  );
}
