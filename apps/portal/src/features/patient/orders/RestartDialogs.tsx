import { releaseHold, resumeDosing } from '@smidgen/core';
import { useState, type ReactElement } from 'react';
import type { PatientDialogProps } from '../patient-dialog';
import { lowerDoseFormSchema } from './lower-dose-form';
import { LowerDoseFields } from './LowerDoseFields';
import { FamilyNoteField, OrderDialog } from './OrderDialog';
import { useOrder } from './use-order';
import { lastDoseSentence } from '../patient-words';

export function ResumeDialog({ patient, onClose }: PatientDialogProps): ReactElement {
  const order = useOrder(patient, 'resume');
  return (
    <OrderDialog
      title={`Resume dosing for ${patient.name}?`}
      description={lastDoseSentence(patient)}
      order={order}
      schema={lowerDoseFormSchema}
      defaultValues={{ stages: [], note: '' }}
      decide={resumeDosing}
      submitLabel={() => 'Resume dosing'}
      savedMessage="Pause ended"
      onClose={onClose}
    >
      <LowerDoseFields patient={order.patient} />
      <FamilyNoteField />
    </OrderDialog>
  );
}

export function ReleaseDialog({ patient, onClose }: PatientDialogProps): ReactElement {
  const order = useOrder(patient, 'release-hold');
  // A hold that arrives while the dialog is open was not seen, so it is not released.
  const [holdKeys] = useState(patient.hold?.holdKeys ?? []);
  return (
    <OrderDialog
      title={`Release the hold for ${patient.name}?`}
      description={lastDoseSentence(patient)}
      order={order}
      schema={lowerDoseFormSchema.transform((values) => ({ ...values, holdKeys }))}
      defaultValues={{ stages: [], note: '' }}
      decide={releaseHold}
      submitLabel={() => 'Release hold'}
      savedMessage="Hold released"
      onClose={onClose}
    >
      <LowerDoseFields patient={order.patient} />
      <FamilyNoteField />
    </OrderDialog>
  );
}
