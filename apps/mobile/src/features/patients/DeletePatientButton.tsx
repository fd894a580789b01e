import { zodResolver } from '@hookform/resolvers/zod';
import { activeTreatment, deletePatientFormSchema, type PatientChart } from '@smidgen/core';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button, ConfirmSheet, FormTextField, showRefusal, useToast } from '../../components';
import { succeedsInTime } from '../../hooks/sync-timing';
import { useShortName } from '../../hooks/use-short-name';
import { useActions, useChart, type Outcome } from '../../store';

export function DeletePatientButton(): ReactElement {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button
        label="Delete patient"
        variant="dangerText"
        icon="trash-outline"
        onPress={() => setIsAsking(true)}
      />
      {isAsking && <DeletePatientSheet onClose={() => setIsAsking(false)} />}
    </>
  );
}

/** Once the patient is gone, the patient layout returns to the list. */
function DeletePatientSheet({ onClose }: { onClose: () => void }): ReactElement {
  const deletePatient = useDeletePatient();
  const chart = useChart();
  const name = useShortName();
  const clinic = activeTreatment(chart)?.clinic;
  const places = clinic
    ? `all your phones and from the portal at ${clinic.name}`
    : 'all your phones';
  const form = useForm({
    resolver: zodResolver(deletePatientFormSchema([name, chart.patient.name])),
    defaultValues: { typedName: '' },
  });

  const submit = form.handleSubmit(async () => {
    const outcome = await deletePatient(chart, name);
    if (!outcome.ok) showRefusal(form, outcome);
  });

  return (
    <ConfirmSheet
      visible
      title={`Delete ${name}’s records?`}
      message={`Every dose, reaction, medicine and reminder is removed from ${places}. This can’t be undone. To keep a copy, export it from History first.`}
      confirmLabel="Delete for good"
      destructive
      error={form.formState.errors.root?.message}
      onConfirm={submit}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="typedName"
        label={`Type “${name}” to confirm`}
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="off"
      />
    </ConfirmSheet>
  );
}

/** Gives a function that deletes a patient, and then says whether the server knows yet. */
function useDeletePatient(): (chart: PatientChart, name: string) => Promise<Outcome> {
  const { deletePatient, syncRecords } = useActions();
  const toast = useToast();

  return async (chart, name) => {
    const outcome = await deletePatient(chart.patient.id);
    if (!outcome.ok) return outcome;

    const copy = activeTreatment(chart)?.clinic ? 'The clinic’s copy' : 'The server’s copy';
    if (await succeedsInTime(syncRecords())) toast(`${name}’s records were deleted`);
    else toast(`Deleted from this phone. ${copy} goes at the next connection.`);
    return outcome;
  };
}
