import { zodResolver } from '@hookform/resolvers/zod';
import {
  dayOf,
  editPatient,
  patientFormSchema,
  patientFormValues,
  weightUnitFor,
} from '@smidgen/core';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { SaveButton, Screen } from '../../components';
import { useSaveAndLeave } from '../../hooks/use-save-and-leave';
import { useSaveEdit } from '../../hooks/use-save-once';
import { useShortName } from '../../hooks/use-short-name';
import { useServices } from '../../services/context';
import { useNow } from '../../services/use-now';
import { DeletePatientButton } from './DeletePatientButton';
import { PatientFields } from './PatientFields';
import { PlanRows } from './PlanRows';

export function EditPatientScreen(): ReactElement {
  const { chart, save } = useSaveEdit();
  const { decimalMark, region } = useServices().locale;
  const shortName = useShortName();
  const today = dayOf(useNow());
  const form = useForm({
    resolver: zodResolver(patientFormSchema(today, decimalMark)),
    defaultValues: patientFormValues(chart.patient, weightUnitFor(region), decimalMark),
  });
  const { saveAndLeave, error, leaveSheet } = useSaveAndLeave(form);
  const { dirtyFields } = form.formState;

  const submit = form.handleSubmit(({ name, birthDate, weightKg }) => {
    const changed = {
      ...(dirtyFields.name && { name }),
      ...(dirtyFields.birthDate && { birthDate }),
      ...(dirtyFields.weight && { weightKg }),
    };
    return saveAndLeave(() => save((latest) => editPatient(latest, changed), 'Changes saved'));
  });

  return (
    <Screen title="Edit patient" subtitle={shortName}>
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
