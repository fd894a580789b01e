import { orderLowerDose } from '@smidgen/core';
import type { ReactElement } from 'react';
import type { PatientDialogProps } from '../patient-dialog';
import { EMPTY_STAGE, lowerDoseFormSchema } from './lower-dose-form';
import { LowerDoseFields } from './LowerDoseFields';
import { FamilyNoteField, OrderDialog } from './OrderDialog';
import { useOrder } from './use-order';

export function LowerDoseDialog({ patient, onClose }: PatientDialogProps): ReactElement {
  const order = useOrder(patient, 'lower-dose');
  return (
    <OrderDialog
      title={`Lower the dose for ${patient.name}`}
      description="It counts doses given, not days. Then the app goes back to the full dose."
      order={order}
      schema={lowerDoseFormSchema}
      defaultValues={{ stages: [EMPTY_STAGE], note: '' }}
      decide={orderLowerDose}
      submitLabel={() => 'Lower the dose'}
      savedMessage="Lower dose set"
      onClose={onClose}
    >
      <LowerDoseFields patient={order.patient} isRequired />
      <FamilyNoteField />
    </OrderDialog>
  );
}

export function EndLowerDoseDialog({ patient, onClose }: PatientDialogProps): ReactElement {
  const order = useOrder(patient, 'lower-dose');
  return (
    <OrderDialog
      title={`End the lower dose for ${patient.name}?`}
      description="The doses that are left of the order are cancelled."
      order={order}
      schema={lowerDoseFormSchema}
      defaultValues={{ stages: [], note: '' }}
      decide={orderLowerDose}
      submitLabel={() => 'End lower dose'}
      savedMessage="Lower dose ended"
      onClose={onClose}
    >
      <FamilyNoteField />
    </OrderDialog>
  );
}
