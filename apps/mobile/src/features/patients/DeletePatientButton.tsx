import { zodResolver } from '@hookform/resolvers/zod';
import { currentPlan, deletePatientFormSchema, firstName } from '@smidgen/core';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button, ConfirmSheet, FormTextField, showRefusal, useToast } from '../../components';
import { useActions, useChart } from '../../store';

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
  const toast = useToast();
  const { deletePatient } = useActions();
  const chart = useChart();
  const name = firstName(chart.patient.name);
  const clinic = currentPlan(chart)?.clinic;
  const places = clinic ? `all your phones and from ${clinic.name}’s portal` : 'all your phones';
  const form = useForm({
    resolver: zodResolver(deletePatientFormSchema(chart.patient)),
    defaultValues: { typedName: '' },
  });

  const submit = form.handleSubmit(async () => {
    const outcome = await deletePatient(chart.patient.id);
    if (outcome.ok) toast(`${name}’s records were deleted`);
    else showRefusal(form, outcome);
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
