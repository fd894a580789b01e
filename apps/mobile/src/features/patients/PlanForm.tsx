import { zodResolver } from '@hookform/resolvers/zod';
import {
  dayOf,
  emptyPlanForm,
  pickStandardStep,
  planFormSchema,
  type PlanFormValues,
} from '@smidgen/core';
import type { ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { SaveButton, Screen, Text } from '../../components';
import { useSaveAndLeave } from '../../hooks/use-save-and-leave';
import { useSaveOnce } from '../../hooks/use-save-once';
import { useNow } from '../../services/use-now';
import type { Decide } from '../../store';
import { PlanFields } from './PlanFields';
import { useClinicLink } from './use-clinic-link';

interface PlanFormProps {
  title: string;
  introduction: string;
  /** Without a mode, the user chooses one. */
  startWith: PlanFormValues;
}

/** Links the route's patient to a clinic, or picks their standard step. */
export function PlanForm({ title, introduction, startWith }: PlanFormProps): ReactElement {
  const { chart, save } = useSaveOnce();
  const { patient } = chart;
  const today = dayOf(useNow());
  const form = useForm({
    resolver: zodResolver(planFormSchema(today)),
    defaultValues: { ...emptyPlanForm(today), birthDate: patient.birthDate, ...startWith },
  });
  const mode = useWatch({ control: form.control, name: 'mode' });
  const { saveAndLeave, finish, error, leaveSheet } = useSaveAndLeave(form, ['code']);
  const link = useClinicLink(finish);

  const submit = form.handleSubmit((choice) => {
    if (choice.mode === 'clinic') return link.begin(choice.code, patient);

    const decide: Decide = (fresh, moment) => pickStandardStep(fresh, choice, moment);
    return saveAndLeave(() => save(decide, 'Step saved'));
  });

  return (
    <Screen
      title={title}
      subtitle={patient.name}
      footer={
        <SaveButton
          label={mode === 'clinic' ? 'Find my clinic' : 'Save plan'}
          error={error}
          onPress={submit}
        />
      }
    >
      <Text color="quiet">{introduction}</Text>
      <FormProvider {...form}>
        <PlanFields today={today} asksForMode={startWith.mode === null} />
      </FormProvider>
      {link.sheet}
      {leaveSheet}
    </Screen>
  );
}
