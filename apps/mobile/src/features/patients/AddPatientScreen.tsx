import { zodResolver } from '@hookform/resolvers/zod';
import {
  dayOf,
  emptyPlanForm,
  newPatient,
  newStandardChart,
  patientFormSchema,
  planFormSchema,
  type EpinephrineDevice,
} from '@smidgen/core';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Column, SaveButton, Screen } from '../../components';
import { useSaveAndLeave } from '../../hooks/use-save-and-leave';
import { useServices } from '../../services/context';
import { useNow } from '../../services/use-now';
import { useActions } from '../../store';
import { EpinephrinePicker } from '../medications/EpinephrinePicker';
import { PatientFields } from './PatientFields';
import { PlanFields } from './PlanFields';
import { useClinicLink } from './use-clinic-link';

const LOOK_ABOVE = 'Look over the marked fields above.';

export function AddPatientScreen(): ReactElement {
  const { clock, haptics, locale, newId } = useServices();
  const { addPatient } = useActions();
  const today = dayOf(useNow());
  // One id for every try, so that a reply lost on the way can't lead to a second patient.
  const [patientId] = useState(newId);
  const [epinephrine, setEpinephrine] = useState<EpinephrineDevice | null>(null);
  const form = useForm({
    resolver: zodResolver(patientFormSchema(today, locale.decimalMark).and(planFormSchema(today))),
    defaultValues: { ...emptyPlanForm(today), name: '', birthDate: '', weightKg: '' },
  });
  const mode = useWatch({ control: form.control, name: 'mode' });
  const patientHome = `/patients/${patientId}`;
  const { saveAndLeave, finish, error, leaveSheet } = useSaveAndLeave(
    form,
    ['code', 'birthDate'],
    patientHome,
  );
  const link = useClinicLink(finish);
  // The code's field is next to the button. The others can be scrolled out of sight.
  const hasErrorsAbove = Object.keys(form.formState.errors).some((name) => name !== 'code');

  const submit = form.handleSubmit((values) => {
    const moment = { now: clock.now(), newId };
    const patient = newPatient(patientId, values, moment.now);
    if (values.mode === 'clinic') return link.begin(values.code, patient);

    return saveAndLeave(async () => {
      const outcome = await addPatient(newStandardChart(patient, values, epinephrine, moment));
      if (outcome.ok) haptics.success();
      return outcome;
    });
  });

  // The button is not pinned, so that nobody saves without passing the step and the epinephrine.
  return (
    <Screen title="Add patient" leading="close">
      <FormProvider {...form}>
        <PatientFields today={today} />
        <PlanFields today={today} />
      </FormProvider>
      {mode === 'standard' && <EpinephrinePicker value={epinephrine} onChange={setEpinephrine} />}
      <Column gap="md" justify="flex-end" style={styles.end}>
        <SaveButton
          label={mode === 'clinic' ? 'Find my clinic' : 'Save patient'}
          error={error ?? (hasErrorsAbove ? LOOK_ABOVE : null)}
          onPress={submit}
        />
      </Column>
      {link.sheet}
      {leaveSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({ end: { flexGrow: 1 } });
