import type { ReactElement } from 'react';
import { Button, ConfirmSheet } from '../../components';
import { useConfirmation } from '../../hooks/use-confirmation';
import { useActions, useChart } from '../../store';

/** Ends the hold that follows a restore from backup. */
export function ClinicContactedButton(): ReactElement {
  const { patient } = useChart();
  const { confirmClinicContacted } = useActions();
  const { ask, sheetProps } = useConfirmation(() => confirmClinicContacted(patient.id));

  return (
    <>
      <Button label="We checked with the clinic" variant="card" onPress={ask} />
      <ConfirmSheet
        {...sheetProps}
        title="Did the clinic check the plan?"
        message="Confirm only if they say that what this phone now shows is right. If they changed anything, wait until it shows here."
        confirmLabel="Yes, they checked it"
      />
    </>
  );
}
