import { zodResolver } from '@hookform/resolvers/zod';
import {
  dayOf,
  emptyPlanForm,
  findSamePatient,
  newPatient,
  newStandardChart,
  patientFormSchema,
  planFormSchema,
  weightUnitFor,
  type EpinephrineDevice,
} from '@smidgen/core';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Card, Column, Group, Introduction, SaveButton, Screen } from '../../components';
import { patientHref } from '../../hooks/patient-routes';
import { useEmergencyNumber } from '../../hooks/use-emergency-number';
import { useSaveAndLeave } from '../../hooks/use-save-and-leave';
import { useServices } from '../../services/context';
import { useNow } from '../../services/use-now';
import { useActions, useCharts } from '../../store';
import { EpinephrinePicker } from '../medications/EpinephrinePicker';
import { EmergencyNumberRow } from '../reaction/EmergencyNumberRow';
import { PatientFields } from './PatientFields';
import { PlanFields } from '../plan/choosing/PlanFields';
import { SamePatientQuestion } from './SamePatientQuestion';
import { useClinicLink } from '../plan/choosing/use-clinic-link';

const LOOK_ABOVE = 'Look over the marked fields above.';

export function AddPatientScreen(): ReactElement {
  const { clock, haptics, locale, newId } = useServices();
  const { addPatient, setPreferences } = useActions();
  const today = dayOf(useNow());
  // One id for every try, so that a reply lost on the way can't lead to a second patient.
  const [patientId] = useState(newId);
  const others = useCharts()
    .map(({ patient }) => patient)
    .filter(({ id }) => id !== patientId);
  const isFirstPatient = others.length === 0;
  const emergencyNumber = useEmergencyNumber();
  const [epinephrine, setEpinephrine] = useState<EpinephrineDevice | null>(null);
  const form = useForm({
    resolver: zodResolver(patientFormSchema(today, locale.decimalMark).and(planFormSchema(today))),
    defaultValues: {
      ...emptyPlanForm(today),
      name: '',
      birthDate: '',
      weight: { text: '', unit: weightUnitFor(locale.region) },
    },
  });
  const [mode, name, birthDate] = useWatch({
    control: form.control,
    name: ['mode', 'name', 'birthDate'],
  });
  const samePatient = findSamePatient({ name, birthDate }, others);
  const [isSomeoneElse, setIsSomeoneElse] = useState(false);
  const { saveAndLeave, finish, leaveFor, error, leaveSheet } = useSaveAndLeave(
    form,
    ['code', 'birthDate'],
    patientHref(patientId, 'first-dose'),
  );
  const link = useClinicLink(finish);
  // The code's field is next to the button. The others can be scrolled out of sight.
  const hasErrorsAbove = Object.keys(form.formState.errors).some((field) => field !== 'code');

  const submit = form.handleSubmit((values) => {
    // The first patient's form shows the number, so saving it confirms the number too.
    if (isFirstPatient) void setPreferences({ emergencyNumber });
    const context = { now: clock.now(), newId };
    const patient = newPatient(patientId, values, context.now);
    if (values.mode === 'clinic') return link.begin(values.code, patient);

    return saveAndLeave(async () => {
      const outcome = await addPatient(newStandardChart(patient, values, epinephrine, context));
      if (outcome.ok) haptics.success();
      return outcome;
    });
  });

  // The button is not pinned, so that nobody saves without passing the step and the epinephrine.
  return (
    <Screen title="Add patient" leading="close">
      <Introduction
        picture="sprout"
        title="Who is in treatment?"
        message="Each person has one plan and one log, however many foods they take."
      />
      <FormProvider {...form}>
        <PatientFields today={today} />
        <PlanFields today={today} />
      </FormProvider>
      {mode === 'standard' && (
        <Card>
          <EpinephrinePicker value={epinephrine} onChange={setEpinephrine} />
        </Card>
      )}
      {isFirstPatient && (
        <Group>
          <EmergencyNumberRow />
        </Group>
      )}
      <Column gap="md" justify="flex-end" style={styles.end}>
        {samePatient && !isSomeoneElse ? (
          <SamePatientQuestion
            patient={samePatient}
            onOpen={() => leaveFor(`/patients/${samePatient.id}`)}
            onAddAnother={() => setIsSomeoneElse(true)}
          />
        ) : (
          <SaveButton
            label={mode === 'clinic' ? 'Find my clinic' : 'Save patient'}
            error={error ?? (hasErrorsAbove ? LOOK_ABOVE : null)}
            onPress={submit}
          />
        )}
      </Column>
      {link.sheet}
      {leaveSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({ end: { flexGrow: 1 } });
