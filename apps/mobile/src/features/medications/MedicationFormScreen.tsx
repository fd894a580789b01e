import { zodResolver } from '@hookform/resolvers/zod';
import {
  addMedication,
  editMedication,
  firstName,
  medicationFormSchema,
  medicationFormValues,
  medicationInForce,
  medicationsOf,
  removeMedication,
  type MedicationDetails,
} from '@smidgen/core';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button, ConfirmSheet, ErrorNotice, IconButton, Screen } from '../../components';
import { useGoBack, useLeaveGuard, useToast } from '../../components';
import { useServices } from '../../services/context';
import { useActions, useChart, type Decide } from '../../store';
import { MedicationFields, emptyMedication } from './MedicationFields';

/** Adds a medicine of the family's own, or edits the one that the route names. */
export function MedicationFormScreen(): ReactElement {
  const chart = useChart();
  const { medicationId } = useLocalSearchParams<{ medicationId?: string }>();
  const { locale, haptics } = useServices();
  const { record } = useActions();
  const toast = useToast();
  const goBack = useGoBack();
  // Kept from the start, so that the screen stays as it is while it slides away after a delete.
  const [stored] = useState(() => chart.ownMedications.find(({ id }) => id === medicationId));
  const [deleting, setDeleting] = useState(false);

  const hasEpinephrine = medicationInForce(medicationsOf(chart), 'epinephrine') !== null;
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(medicationFormSchema(locale.decimalMark)),
    defaultValues: stored
      ? medicationFormValues(stored, locale.decimalMark)
      : emptyMedication(hasEpinephrine ? 'antihistamine' : 'epinephrine'),
  });
  const guard = useLeaveGuard(formState.isDirty);

  async function saveAndLeave(decide: Decide, confirmation: string): Promise<void> {
    const saved = await record(chart.patient.id, decide);
    setDeleting(false);
    if (!saved.ok) return setError('root', { message: saved.message });
    haptics.success();
    toast(confirmation);
    guard.release();
    goBack();
  }

  function save(details: MedicationDetails): Promise<void> {
    const decide: Decide = (fresh, moment) =>
      stored
        ? editMedication(fresh, { ...details, id: stored.id })
        : addMedication(fresh, details, moment);
    return saveAndLeave(decide, 'Medicine saved');
  }

  function remove(id: string): Promise<void> {
    return saveAndLeave((fresh, moment) => removeMedication(fresh, id, moment), 'Medicine deleted');
  }

  return (
    <Screen
      title={stored ? 'Edit medicine' : 'Add a medicine'}
      subtitle={firstName(chart.patient.name)}
      actions={
        stored && (
          <IconButton
            icon="trash-outline"
            label="Delete medicine"
            onPress={() => setDeleting(true)}
          />
        )
      }
      footer={
        <>
          <ErrorNotice message={formState.errors.root?.message} />
          <Button label="Save medicine" onPress={handleSubmit(save)} />
        </>
      }
    >
      <MedicationFields control={control} />
      {stored && (
        <ConfirmSheet
          visible={deleting}
          title={`Delete ${stored.name}?`}
          message="The Reaction Guide will no longer show it."
          confirmLabel="Delete"
          destructive
          onConfirm={() => remove(stored.id)}
          onClose={() => setDeleting(false)}
        />
      )}
      {guard.sheet}
    </Screen>
  );
}
