import {
  dayOf,
  joinFacts,
  mayHaveBegunAtClinic,
  plannedAmounts,
  recordOfficeDose,
  type ActiveTreatment,
  type PatientChart,
} from '@smidgen/core';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button, Group, Hero, SaveButton, Screen, showRefusal, Text } from '../../components';
import { useShortName } from '../../hooks/use-short-name';
import { useNow } from '../../services/use-now';
import { useActions, useChart, usePatientLocal, type Decide, type Outcome } from '../../store';
import { stepPosition } from '../plan/step-words';
import { FoodRows } from '../today/lead/DoseFigures';
import { GivenAtField } from './logging/GivenAtField';

/** Whether this phone has yet to ask if the clinic gave today's dose. */
export function useAsksFirstDose(chart: PatientChart): boolean {
  const now = useNow();
  const { noOfficeDoseOn } = usePatientLocal(chart.patient.id);
  return noOfficeDoseOn !== dayOf(now) && mayHaveBegunAtClinic(chart, now);
}

interface FirstDoseQuestionProps {
  treatment: ActiveTreatment;
  leading: 'none' | 'close';
  save: (decide: Decide, savedMessage: string) => Promise<Outcome>;
}

export function FirstDoseQuestion({
  treatment,
  leading,
  save,
}: FirstDoseQuestionProps): ReactElement {
  const { patient } = useChart();
  const { setPatientLocal } = useActions();
  const name = useShortName();
  const today = dayOf(useNow());
  const form = useForm<{ givenAt: Date | null }>({ defaultValues: { givenAt: null } });

  const submit = form.handleSubmit(async ({ givenAt }) => {
    const decide: Decide = (chart, context) =>
      recordOfficeDose(chart, { givenAt: givenAt ?? context.now }, context);
    const outcome = await save(decide, `${name}’s dose is recorded`);
    if (!outcome.ok) showRefusal(form, outcome, ['givenAt']);
  });

  const footer = (
    <>
      <SaveButton
        label="Yes, it was given at the clinic"
        error={form.formState.errors.root?.message}
        onPress={submit}
      />
      <Button
        label="No, not at the clinic"
        variant="tint"
        onPress={() => setPatientLocal(patient.id, { noOfficeDoseOn: today })}
      />
    </>
  );

  return (
    <Screen
      title="Today’s dose"
      subtitle={joinFacts(name, stepPosition(treatment))}
      leading={leading}
      footer={footer}
    >
      <Hero tone="clinic">
        <Text variant="title">Was it given at the clinic?</Text>
        <Text>
          A step often begins with a dose at the clinic. That is the day’s dose, so there is no
          other at home.
        </Text>
        <FoodRows amounts={plannedAmounts(treatment.step)} />
      </Hero>
      <Group>
        <GivenAtField asRow control={form.control} name="givenAt" />
      </Group>
    </Screen>
  );
}
