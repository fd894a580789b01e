import {
  advisedAmounts,
  earliestEditedTime,
  editDose,
  takenAmounts,
  type Dose,
} from '@smidgen/core';
import { useState, type ReactElement } from 'react';
import { useNow } from '../../../services/use-now';
import { useChart, useRecordsAtOpening } from '../../../store';
import { DoseDraftProvider } from '../DoseDraftProvider';
import { DoseForm } from './DoseForm';
import type { DoseFormOptions } from './use-dose-form';

/** Only what differs from the entry as it was opened is saved, so another phone's edit is kept. */
export function EditDoseScreen(props: { dose: Dose }): ReactElement {
  const [dose] = useState(props.dose);
  const openedOn = useRecordsAtOpening(dose.patientId);
  const earliest = earliestEditedTime(useChart(), dose, useNow());

  const decide: DoseFormOptions['decide'] = (chart, input, context) => ({
    ...editDose(chart, { ...input, entryId: dose.id }, context),
    openedOn,
  });

  return (
    <DoseDraftProvider initialNote={dose.note}>
      <DoseForm
        title="Edit dose"
        defaultTime={new Date(dose.deviceTime)}
        earliestEditedTime={earliest}
        prefilledAmounts={takenAmounts(dose)}
        adviceAt={() => ({ ...dose, amounts: advisedAmounts(dose) })}
        decide={decide}
        savedMessage="Dose changed"
      />
    </DoseDraftProvider>
  );
}
