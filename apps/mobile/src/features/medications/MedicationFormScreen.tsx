import { zodResolver } from '@hookform/resolvers/zod';
import {
  addMedication,
  editMedication,
  emptyMedicationValues,
  medicationFormSchema,
  medicationFormValues,
  medicationInForce,
  medicationProblem,
  medicationsOf,
  removeMedication,
  type MedicationDetails,
} from '@smidgen/core';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Banner, ConfirmSheet, IconButton, SaveButton, Screen } from '../../components';
import { useSaveAndLeave } from '../../hooks/use-save-and-leave';
import { useSaveEdit } from '../../hooks/use-save-once';
import { useShortName } from '../../hooks/use-short-name';
import { useServices } from '../../services/context';
import type { Decide } from '../../store';
import { MedicationFields } from './MedicationFields';

/** Adds a medicine of the family's own, or edits the one that the route names. */
export function MedicationFormScreen(): ReactElement {
  const { chart, save } = useSaveEdit();
  const patientName = useShortName();
  const { medicationId } = useLocalSearchParams<{ medicationId?: string }>();
  const { locale } = useServices();
  const [deleting, setDeleting] = useState(false);

  const stored = chart.ownMedications.find(({ id }) => id === medicationId);
  const problem = stored && medicationProblem(stored, locale.decimalMark);
  const hasEpinephrine = medicationInForce(medicationsOf(chart), 'epinephrine') !== null;
  const form = useForm({
    resolver: zodResolver(medicationFormSchema(locale.decimalMark)),
    defaultValues: stored
      ? medicationFormValues(stored, locale.decimalMark)
      : emptyMedicationValues(hasEpinephrine ? 'antihistamine' : 'epinephrine'),
  });
  const { saveAndLeave, error, leaveSheet } = useSaveAndLeave(form);

  function submit(details: MedicationDetails): Promise<void> {
    const decide: Decide = (fresh, context) =>
      stored
        ? editMedication(fresh, { ...details, id: stored.id })
        : addMedication(fresh, details, context);
    return saveAndLeave(() => save(decide, 'Medicine saved'));
  }

  function remove(id: string): Promise<void> {
    const decide: Decide = (fresh, context) => removeMedication(fresh, id, context);
    setDeleting(false);
    return saveAndLeave(() => save(decide, 'Medicine deleted'));
  }

  return (
    <Screen
      title={stored ? 'Edit medicine' : 'Add a medicine'}
      subtitle={patientName}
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
      {problem && (
        <Banner tone="warning" title="What was saved needs correcting" message={problem.message} />
      )}
      <MedicationFields form={form} />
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
