import { zodResolver } from '@hookform/resolvers/zod';
import { dayOf, editPatient, patientFormSchema, patientFormValues } from '@smidgen/core';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import {
  Button,
  ErrorNotice,
  Screen,
  showRefusal,
  useGoBack,
  useLeaveGuard,
  useToast,
} from '../../components';
import { useServices } from '../../services/context';
import { useNow } from '../../services/use-now';
import { useActions, useChart } from '../../store';
import { DeletePatientSheet } from './DeletePatientSheet';
import { PatientFields } from './PatientFields';
import { PlanRows } from './PlanRows';

export function EditPatientScreen(): ReactElement {
  const goBack = useGoBack();
  const toast = useToast();
  const { haptics, locale } = useServices();
  const { record } = useActions();
  const { patient } = useChart();
  const today = dayOf(useNow());
  const [deleting, setDeleting] = useState(false);
  const form = useForm({
    resolver: zodResolver(patientFormSchema(today, locale.decimalMark)),
    defaultValues: patientFormValues(patient, locale.decimalMark),
  });
  const guard = useLeaveGuard(form.formState.isDirty);

  const submit = form.handleSubmit(async (details) => {
    const outcome = await record(patient.id, (chart) => editPatient(chart, details));
    if (!outcome.ok) return showRefusal(form, outcome);
    haptics.success();
    toast('Changes saved');
    guard.release();
    goBack();
  });

  return (
    <Screen
      title="Edit patient"
      subtitle={patient.name}
      footer={
        <>
          <ErrorNotice message={form.formState.errors.root?.message} />
          <Button label="Save changes" onPress={submit} />
        </>
      }
    >
      <FormProvider {...form}>
        <PatientFields today={today} />
      </FormProvider>
      <PlanRows />
      <Button
        label="Delete patient"
        variant="dangerText"
        icon="trash-outline"
        onPress={() => setDeleting(true)}
      />
      {deleting && <DeletePatientSheet onClose={() => setDeleting(false)} />}
      {guard.sheet}
    </Screen>
  );
}
