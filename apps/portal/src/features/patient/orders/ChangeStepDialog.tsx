import { changeStep, noteSchema, plannedAmounts, type ClinicStepChange } from '@smidgen/core';
import type { ReactElement } from 'react';
import { formats } from '../../../formats';
import type { PatientDialogProps } from '../patient-dialog';
import { readinessText } from '../patient-words';
import { FamilyNoteField, OrderDialog } from './OrderDialog';
import { chosenFoods, confirmedStep, stepFormSchema, stepValues } from './step-form';
import { StepFields } from './StepFields';
import { useOrder } from './use-order';

export function ChangeStepDialog({ patient: latest, onClose }: PatientDialogProps): ReactElement {
  const order = useOrder(latest, 'step');
  const { patient } = order;
  const schema = stepFormSchema
    .extend({ note: noteSchema })
    .transform(({ note, ...step }) => ({ ...confirmedStep(patient.plan, step), note }));

  function submitLabel(change: ClinicStepChange | undefined): string {
    const foods = change ? chosenFoods(patient.plan, change) : [];
    return foods.length === 1
      ? `Change to ${formats.dose(plannedAmounts({ foods }))}`
      : 'Change step';
  }

  return (
    <OrderDialog
      title={`Change step for ${patient.name}`}
      description={`${readinessText(patient)} If the dose was given at the clinic, use Record visit.`}
      isWide
      order={order}
      schema={schema}
      defaultValues={{ ...stepValues(patient.plan, ''), note: '' }}
      decide={changeStep}
      submitLabel={submitLabel}
      savedMessage="Step changed"
      onClose={onClose}
    >
      <StepFields patient={patient} label="New step" />
      <FamilyNoteField />
    </OrderDialog>
  );
}
