import { undoVisit, undoableVisit } from '@smidgen/core';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { dayText, patientNow } from '../../../patient-time';
import type { PatientDialogProps } from '../patient-dialog';
import { OrderDialog } from './OrderDialog';
import { useOrder } from './use-order';

export function UndoVisitDialog({ patient, onClose }: PatientDialogProps): ReactElement | null {
  const order = useOrder(patient, 'undo-visit');
  const [visit] = useState(() => undoableVisit(patient.chart, patientNow(patient)));
  if (!visit) return null;

  return (
    <OrderDialog
      title={`Undo ${patient.name}’s visit on ${dayText(visit.day)}?`}
      description="Its dose, its note and the next visit that it set are removed, and the step and its foods go back. You can then record it again."
      order={order}
      schema={z.object({ visitId: z.string() })}
      defaultValues={{ visitId: visit.id }}
      decide={undoVisit}
      submitLabel={() => 'Undo visit'}
      savedMessage="Visit undone"
      onClose={onClose}
    />
  );
}
