import { zodResolver } from '@hookform/resolvers/zod';
import {
  actionPlanInForce,
  earliestReactionStart,
  editReaction,
  holdCauseOf,
  medicationsOf,
  pastReactionSchema,
  pastReactionTier,
  recordPastReaction,
  treatmentChoices,
} from '@smidgen/core';
import type { PastReaction, Reaction } from '@smidgen/core';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Banner, DateTimeField, FormTextField, SaveButton, Screen } from '../../components';
import { useSaveAndLeave } from '../../hooks/use-save-and-leave';
import { useSaveOnce } from '../../hooks/use-save-once';
import { useNow } from '../../services/use-now';
import type { Decide } from '../../store';
import { tierReason } from './guide-words';
import { OutcomeChoice } from './OutcomeChoice';
import { SymptomsField } from './SymptomsField';
import { TreatmentList } from './TreatmentList';

/** With `stored`, it edits that reaction. */
export function PastReactionForm({ stored }: { stored?: Reaction }): ReactElement {
  const { chart, save } = useSaveOnce();
  const now = useNow();
  const form = useForm({
    resolver: zodResolver(pastReactionSchema),
    defaultValues: formValues(stored, now),
  });
  const { saveAndLeave, error, leaveSheet } = useSaveAndLeave(form);
  const { control } = form;
  const { field: startedAt } = useController({ control, name: 'startedAt' });
  const { field: symptoms } = useController({ control, name: 'symptoms' });
  const { field: actionsDone } = useController({ control, name: 'actionsDone' });
  const { field: outcome } = useController({ control, name: 'outcome' });

  const { plan } = actionPlanInForce(chart);
  const tier = pastReactionTier(plan, symptoms.value, stored);
  const holds = tier !== null && holdCauseOf({ tier, actionsDone: actionsDone.value }) !== null;

  function submit(input: PastReaction): Promise<void> {
    const decide: Decide = (fresh, moment) =>
      stored
        ? editReaction(fresh, { ...input, entryId: stored.id }, moment)
        : recordPastReaction(fresh, input, moment);
    return saveAndLeave(() => save(decide, 'Reaction saved'));
  }

  return (
    <Screen
      title={stored ? 'Edit reaction' : 'Record a reaction'}
      subtitle={chart.patient.name}
      footer={
        <SaveButton
          label={tier ? `Save ${tier} reaction` : 'Save reaction'}
          error={error}
          onPress={form.handleSubmit(submit)}
        />
      }
    >
      <DateTimeField
        label="Started"
        mode="datetime"
        value={startedAt.value}
        minimumDate={earliestReactionStart(now, stored)}
        maximumDate={now}
        onChange={startedAt.onChange}
      />
      <SymptomsField
        plan={plan}
        value={symptoms.value}
        hint={tier ? tierReason(plan, symptoms.value, tier) : undefined}
        onChange={symptoms.onChange}
      />
      <TreatmentList
        choices={treatmentChoices(medicationsOf(chart), stored?.actionsDone ?? [])}
        value={actionsDone.value}
        startedAt={startedAt.value}
        onChange={actionsDone.onChange}
      />
      <OutcomeChoice value={outcome.value} onChange={outcome.onChange} />
      <FormTextField control={control} name="note" label="Note (optional)" multiline />
      {holds && !stored?.holdCause && (
        <Banner tone="caution" message="This puts dosing on hold until the allergist clears it." />
      )}
      {stored?.holdCause && <Banner message="Changing this reaction doesn’t lift its hold." />}
      {leaveSheet}
    </Screen>
  );
}

function formValues(stored: Reaction | undefined, now: Date): PastReaction {
  if (!stored) return { startedAt: now, symptoms: [], actionsDone: [], outcome: null, note: '' };
  const { deviceTime, symptoms, actionsDone, outcome, note } = stored;
  return { startedAt: new Date(deviceTime), symptoms, actionsDone, outcome, note };
}
