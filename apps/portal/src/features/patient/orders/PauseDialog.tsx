import { pauseDosing, pauseOrderSchema } from '@smidgen/core';
import { useState, type ReactElement } from 'react';
import { DayField } from '../../../forms/DayField';
import type { PatientDialogProps } from '../patient-dialog';
import { FamilyNoteField, OrderDialog } from './OrderDialog';
import { useOrder } from './use-order';

/** Pauses dosing, or changes the pause that was in force when it opened. */
export function PauseDialog({ patient, onClose }: PatientDialogProps): ReactElement {
  const order = useOrder(patient, 'pause');
  const [pause] = useState(patient.pause);
  const { name } = patient;

  return (
    <OrderDialog
      title={pause ? `Change the pause for ${name}` : `Pause dosing for ${name}?`}
      description="Once a phone has synced, its app tells the family not to dose."
      order={order}
      schema={pauseOrderSchema}
      defaultValues={{
        resumesOn: pause?.resumesOn ?? null,
        replacesId: pause?.id ?? null,
        note: pause?.note ?? '',
      }}
      decide={pauseDosing}
      submitLabel={() => (pause ? 'Save pause' : 'Pause dosing')}
      savedMessage={pause ? 'Pause changed' : 'Dosing paused'}
      onClose={onClose}
    >
      <DayField
        name="resumesOn"
        label="Dose again on (optional)"
        hint="Left empty, the pause lasts until you resume dosing."
      />
      <FamilyNoteField shownUntil="the pause ends" />
    </OrderDialog>
  );
}
