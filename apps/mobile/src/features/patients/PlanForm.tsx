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
import {
  Button,
  ErrorNotice,
  Screen,
  Text,
  showRefusal,
  useGoBack,
  useLeaveGuard,
  useToast,
} from '../../components';
import { useServices } from '../../services/context';
import { useNow } from '../../services/use-now';
import { useActions, useChart } from '../../store';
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
  const goBack = useGoBack();
  const toast = useToast();
  const { haptics } = useServices();
  const { record } = useActions();
  const { patient } = useChart();
  const today = dayOf(useNow());
  const form = useForm({
    resolver: zodResolver(planFormSchema(today)),
    defaultValues: { ...emptyPlanForm(today), birthDate: patient.birthDate, ...startWith },
  });
  const mode = useWatch({ control: form.control, name: 'mode' });
  const guard = useLeaveGuard(form.formState.isDirty);

  function finish(): void {
    haptics.success();
    guard.release();
    goBack();
  }

  const link = useClinicLink({
    onLinked: finish,
    onRefused: (refusal) => showRefusal(form, refusal, ['code']),
  });

  const submit = form.handleSubmit(async (choice) => {
    if (choice.mode === 'clinic') return link.begin(choice.code, patient);

    const outcome = await record(patient.id, (chart, moment) =>
      pickStandardStep(chart, choice, moment),
    );
    if (!outcome.ok) return showRefusal(form, outcome);
    toast('Step saved');
    finish();
  });

  return (
    <Screen
      title={title}
      subtitle={patient.name}
      footer={
        <>
          <ErrorNotice message={form.formState.errors.root?.message} />
          <Button label={mode === 'clinic' ? 'Find my clinic' : 'Save plan'} onPress={submit} />
        </>
      }
    >
      <Text color="quiet">{introduction}</Text>
      <FormProvider {...form}>
        <PlanFields today={today} asksForMode={startWith.mode === null} />
      </FormProvider>
      {link.sheet}
      {guard.sheet}
    </Screen>
  );
}
