import { zodResolver } from '@hookform/resolvers/zod';
import {
  addMedication,
  editMedication,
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
import { ConfirmSheet, IconButton, SaveButton, Screen } from '../../components';
import { useSaveAndLeave } from '../../hooks/use-save-and-leave';
import { useSaveOnce } from '../../hooks/use-save-once';
import { useServices } from '../../services/context';
import type { Decide } from '../../store';
import { MedicationFields, emptyMedication } from './MedicationFields';

/** Adds a medicine of the family's own, or edits the one that the route names. */
export function MedicationFormScreen(): ReactElement {
  const { chart, save } = useSaveOnce();
  const { medicationId } = useLocalSearchParams<{ medicationId?: string }>();
  const { locale } = useServices();
  const [deleting, setDeleting] = useState(false);

  const stored = chart.ownMedications.find(({ id }) => id === medicationId);
  const hasEpinephrine = medicationInForce(medicationsOf(chart), 'epinephrine') !== null;
  const form = useForm({
    resolver: zodResolver(medicationFormSchema(locale.decimalMark)),
    defaultValues: stored
      ? medicationFormValues(stored, locale.decimalMark)
      : emptyMedication(hasEpinephrine ? 'antihistamine' : 'epinephrine'),
  });
  const { saveAndLeave, error, leaveSheet } = useSaveAndLeave(form);

  function submit(details: MedicationDetails): Promise<void> {
    const decide: Decide = (fresh, moment) =>
      stored
        ? editMedication(fresh, { ...details, id: stored.id })
        : addMedication(fresh, details, moment);
    return saveAndLeave(() => save(decide, 'Medicine saved'));
  }

  function remove(id: string): Promise<void> {
    const decide: Decide = (fresh, moment) => removeMedication(fresh, id, moment);
    setDeleting(false);
    return saveAndLeave(() => save(decide, 'Medicine deleted'));
  }

  return (
    <Screen
      title={stored ? 'Edit medicine' : 'Add a medicine'}
      subtitle={chart.patient.name}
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
        <SaveButton label="Save medicine" error={error} onPress={form.handleSubmit(submit)} />
      }
    >
      <MedicationFields control={form.control} />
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
      {leaveSheet}
    </Screen>
  );
}
