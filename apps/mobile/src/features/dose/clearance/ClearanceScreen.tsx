import { zodResolver } from '@hookform/resolvers/zod';
import {
  activeHold,
  activeTreatment,
  clearanceFormSchema,
  recordAllergistClearance,
  type ClearanceFormResult,
  type ClearanceFormValues,
} from '@smidgen/core';
import { useState, type ReactElement } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import {
  Banner,
  FormTextField,
  SaveButton,
  Screen,
  SegmentedChoice,
  SelectField,
  useField,
} from '../../../components';
import { useSaveAndLeave } from '../../../hooks/use-save-and-leave';
import { useSaveOnce } from '../../../hooks/use-save-once';
import { useShortName } from '../../../hooks/use-short-name';
import { useFormats } from '../../../services/use-formats';
import { useNow } from '../../../services/use-now';
import type { Decide } from '../../../store';
import { lowerStepChoices } from '../../plan/step-words';
import { BlockedScreen } from '../blocks/BlockedScreen';
import { EMPTY_STAGE, StageFields } from './StageFields';

const ANSWERS = [
  { value: false, label: 'No' },
  { value: true, label: 'Yes', tone: 'caution' },
] as const;

/** For a family whose allergist has ended a hold in person or by phone. */
export function ClearanceScreen(): ReactElement {
  const { chart, save } = useSaveOnce();
  const formats = useFormats();
  const name = useShortName();
  const now = useNow();
  // A reaction that syncs while this is open is not one that the allergist cleared.
  const [holdKeys] = useState(() => activeHold(chart, now)?.keys ?? []);
  const form = useForm<ClearanceFormValues, unknown, ClearanceFormResult>({
    resolver: zodResolver(clearanceFormSchema),
    defaultValues: { isLower: null, stages: [], toStepId: null, note: '' },
  });
  const { control } = form;
  const isLower = useField(control, 'isLower');
  const toStep = useField(control, 'toStepId');
  const stages = useFieldArray({ control, name: 'stages' });
  const { saveAndLeave, error, leaveSheet } = useSaveAndLeave(form, ['toStepId']);

  const treatment = activeTreatment(chart);
  if (!treatment) return <BlockedScreen block={{ kind: 'no_plan' }} />;
  const isStandard = treatment.mode === 'standard';

  function answer(wasOrdered: boolean): void {
    if (wasOrdered === isLower.value) return;
    isLower.onChange(wasOrdered);
    form.setValue('toStepId', wasOrdered && isStandard ? '' : null);
    stages.replace(wasOrdered && !isStandard ? [EMPTY_STAGE] : []);
  }

  function submit(values: ClearanceFormResult): Promise<void> {
    const decide: Decide = (fresh, context) =>
      recordAllergistClearance(fresh, { ...values, holdKeys }, context);
    return saveAndLeave(() => save(decide, 'Clearance saved to the log'));
  }

  const footer = (
    <SaveButton label="Save the clearance" error={error} onPress={form.handleSubmit(submit)} />
  );

  return (
    <Screen title="Cleared to dose" subtitle={name} footer={footer}>
      <Banner
        large
        tone="clinic"
        title="Only the allergist can clear it"
        message="Save this only if they know what happened and said to go on."
      />
      <SegmentedChoice
        label={`Did they order a lower ${isStandard ? 'step' : 'dose'}?`}
        options={ANSWERS}
        value={isLower.value}
        onChange={answer}
        error={isLower.error}
      />
      {toStep.value !== null && (
        <SelectField label="New step" options={lowerStepChoices(treatment, formats)} {...toStep} />
      )}
      {stages.fields.length > 0 && (
        <StageFields control={control} stages={stages} foods={treatment.step.foods} />
      )}
      <FormTextField control={control} name="note" label="Note (optional)" multiline />
      {leaveSheet}
    </Screen>
  );
}
