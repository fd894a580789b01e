import { zodResolver } from '@hookform/resolvers/zod';
import {
  actionPlanInForce,
  earliestReactionStart,
  editReaction,
  holdCauseOf,
  medicationsOf,
  pastReactionSchema,
  pastReactionTier,
  planAfter,
  recentMedicines,
  recordPastReaction,
  treatmentChoices,
} from '@smidgen/core';
import type { PastReaction, Reaction } from '@smidgen/core';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import {
  Banner,
  DatePickerField,
  FormTextField,
  Group,
  SaveButton,
  Screen,
  useField,
} from '../../../components';
import { useSaveAndLeave } from '../../../hooks/use-save-and-leave';
import { useSaveEdit } from '../../../hooks/use-save-once';
import { useShortName } from '../../../hooks/use-short-name';
import { useFormats } from '../../../services/use-formats';
import { useNow } from '../../../services/use-now';
import type { Decide } from '../../../store';
import { tierReason } from '../guide-words';
import { OutcomeChoice } from '../OutcomeChoice';
import { SymptomsField } from '../symptoms/SymptomsField';
import { TreatmentList } from './TreatmentList';
import { useTreatments } from './use-treatments';

/** With `stored`, it edits that reaction. */
export function PastReactionForm({ stored }: { stored?: Reaction }): ReactElement {
  const { chart, save } = useSaveEdit();
  const patientName = useShortName();
  const now = useNow();
  const { decimalMark } = useFormats();
  const form = useForm({
    resolver: zodResolver(pastReactionSchema),
    defaultValues: formValues(stored, now),
  });
  const { saveAndLeave, error, leaveSheet } = useSaveAndLeave(form);
  const { control } = form;
  const treatments = useTreatments(control);
  const { startedAt, actionsDone } = treatments;
  const symptoms = useField(control, 'symptoms');
  const outcome = useField(control, 'outcome');

  const { plan } = actionPlanInForce(chart);
  const tier = pastReactionTier(chart, { startedAt, symptoms: symptoms.value }, stored);
  const givenEarlier = recentMedicines(chart.entries, startedAt, stored?.id);
  const holds = tier !== null && holdCauseOf({ tier, actionsDone }) !== null;

  function submit(input: PastReaction): Promise<void> {
    const decide: Decide = (fresh, context) =>
      stored
        ? editReaction(fresh, { ...input, entryId: stored.id }, context)
        : recordPastReaction(fresh, input, context);
    return saveAndLeave(() => save(decide, 'Reaction saved'));
  }

  return (
    <Screen
      title={stored ? 'Edit reaction' : 'Record a reaction'}
      subtitle={patientName}
      footer={
        <SaveButton
          label={tier ? `Save ${tier} reaction` : 'Save reaction'}
          error={error}
          onPress={form.handleSubmit(submit)}
        />
      }
    >
      <Group>
        <DatePickerField
          asRow
          label="Started"
          mode="datetime"
          value={startedAt}
          minimumDate={earliestReactionStart(now, stored)}
          maximumDate={now}
          onChange={treatments.moveStart}
        />
        <SymptomsField
          plan={planAfter(givenEarlier, plan)}
          value={symptoms.value}
          hint={tier ? tierReason(plan, symptoms.value, tier, givenEarlier) : undefined}
          onChange={symptoms.onChange}
        />
      </Group>
      <TreatmentList
        choices={treatmentChoices(medicationsOf(chart), stored?.actionsDone ?? [], decimalMark)}
        treatments={treatments}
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
