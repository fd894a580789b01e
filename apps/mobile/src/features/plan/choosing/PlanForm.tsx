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
import { Introduction, SaveButton, Screen } from '../../../components';
import { patientHref } from '../../../hooks/patient-routes';
import { useSaveAndLeave } from '../../../hooks/use-save-and-leave';
import { useSaveOnce } from '../../../hooks/use-save-once';
import { useShortName } from '../../../hooks/use-short-name';
import { useNow } from '../../../services/use-now';
import type { Decide } from '../../../store';
import { PlanFields } from './PlanFields';
import { useClinicLink } from './use-clinic-link';

interface PlanFormProps {
  title: string;
  question: string;
  introduction: string;
  /** Without a mode, the user chooses one. */
  startWith: PlanFormValues;
}

/** Links the route's patient to a clinic, or picks their standard step. */
export function PlanForm({
  title,
  question,
  introduction,
  startWith,
}: PlanFormProps): ReactElement {
  const { chart, save } = useSaveOnce();
  const { patient } = chart;
  const name = useShortName();
  const today = dayOf(useNow());
  const form = useForm({
    resolver: zodResolver(planFormSchema(today)),
    defaultValues: { ...emptyPlanForm(today), birthDate: patient.birthDate, ...startWith },
  });
  const mode = useWatch({ control: form.control, name: 'mode' });
  const { saveAndLeave, finish, leaveFor, error, leaveSheet } = useSaveAndLeave(form, ['code']);
  const link = useClinicLink((outcome) => {
    if (outcome.ok) leaveFor(patientHref(patient.id, 'first-dose', { after: 'link' }));
    else finish(outcome);
  });

  const submit = form.handleSubmit((choice) => {
    if (choice.mode === 'clinic') return link.begin(choice.code, patient);

    const decide: Decide = (fresh, context) => pickStandardStep(fresh, choice, context);
    return saveAndLeave(() => save(decide, 'Step saved'));
  });

  return (
    <Screen
      title={title}
      subtitle={name}
      footer={
        <SaveButton
          label={mode === 'clinic' ? 'Find my clinic' : 'Save plan'}
          error={error}
          onPress={submit}
        />
      }
    >
      <Introduction picture="signpost" title={question} message={introduction} />
      <FormProvider {...form}>
        <PlanFields today={today} asksForMode={startWith.mode === null} />
      </FormProvider>
      {link.sheet}
      {leaveSheet}
    </Screen>
  );
}
