import { zodResolver } from '@hookform/resolvers/zod';
import { clinicNoteSchema, firstName, stepName, type LinkedPatient } from '@smidgen/core';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { actOnPatient } from '../../api/patients';
import { useToast } from '../../components/Toast';
import { formats } from '../../formats';
import { FormDialog } from '../../forms/FormDialog';
import { SelectField } from '../../forms/SelectField';
import { stepOption } from '../protocols/step-options';
import { DoseComparison } from './DoseComparison';
import { NoteField } from './NoteDialog';
import { stepProgress } from './step-progress';

const NO_STEP = 'Choose a step.';
const schema = clinicNoteSchema.extend({ stepId: z.string().min(1, NO_STEP) });

export function ChangeStepDialog({
  patient,
  onClose,
}: {
  patient: LinkedPatient;
  onClose: () => void;
}): ReactElement {
  const { linkId, plan, step: from } = patient;
  const toast = useToast();
  const form = useForm({ defaultValues: { stepId: '', note: '' }, resolver: zodResolver(schema) });
  const stepId = useWatch({ control: form.control, name: 'stepId' });
  const to = plan.protocol.steps.find(({ id }) => id === stepId);
  const otherSteps = plan.protocol.steps
    .map(stepOption)
    .filter(({ value }) => value !== plan.stepId);

  async function change({ note }: { note: string }): Promise<void> {
    if (!to) throw new Error(NO_STEP);
    const doses = { fromMg: from.plannedMg, toMg: to.doseMg };
    await actOnPatient(linkId, 'step', { version: plan.version, stepId, note, ...doses });
    toast('Step changed');
  }

  return (
    <FormDialog
      title={`Change step for ${firstName(patient.name)}`}
      description={`${stepName(from.number)} · ${stepProgress(patient)}. The app announces the change before the next dose.`}
      submitLabel={to ? `Change to ${formats.amount(to.doseMg)}` : 'Change step'}
      form={form}
      onSubmit={change}
      onClose={onClose}
    >
      <SelectField name="stepId" label="New step" options={otherSteps} />
      {to && <DoseComparison from={{ ...from, doseMg: from.plannedMg }} to={to} />}
      <NoteField />
    </FormDialog>
  );
}
