import { zodResolver } from '@hookform/resolvers/zod';
import { dayOf, editPatient, patientFormSchema, patientFormValues } from '@smidgen/core';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { Button, ErrorNotice, Screen } from '../../components';
import { useSaveAndLeave } from '../../hooks/use-save-and-leave';
import { useSaveOnce } from '../../hooks/use-save-once';
import { useFormats } from '../../services/use-formats';
import { useNow } from '../../services/use-now';
import { DeletePatientSheet } from './DeletePatientSheet';
import { PatientFields } from './PatientFields';
import { PlanRows } from './PlanRows';

export function EditPatientScreen(): ReactElement {
  const { chart, save } = useSaveOnce();
  const { decimalMark } = useFormats();
  const today = dayOf(useNow());
  const [deleting, setDeleting] = useState(false);
  const form = useForm({
    resolver: zodResolver(patientFormSchema(today, decimalMark)),
    defaultValues: patientFormValues(chart.patient, decimalMark),
  });
  const { saveAndLeave, error, leaveSheet } = useSaveAndLeave(form, []);

  const submit = form.handleSubmit((details) =>
    saveAndLeave(() => save((latest) => editPatient(latest, details), 'Changes saved')),
  );

  return (
    <Screen title="Edit patient" subtitle={chart.patient.name}>
      <FormProvider {...form}>
        <PatientFields today={today} />
      </FormProvider>
      <ErrorNotice message={error} />
      <Button label="Save changes" onPress={submit} />
      <PlanRows />
      <Button
        label="Delete patient"
        variant="dangerText"
        icon="trash-outline"
        onPress={() => setDeleting(true)}
      />
      {deleting && <DeletePatientSheet onClose={() => setDeleting(false)} />}
      {leaveSheet}
    </Screen>
  );
}
