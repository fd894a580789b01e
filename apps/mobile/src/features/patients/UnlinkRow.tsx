import { type ReactElement } from 'react';
import { ConfirmSheet, Row, useToast } from '../../components';
import { useConfirmation } from '../../hooks/use-confirmation';
import { useShortName } from '../../hooks/use-short-name';
import { useActions, useChart } from '../../store';

interface UnlinkRowProps {
  clinicName: string;
  onUnlinked?: () => void;
}

export function UnlinkRow({ clinicName, onUnlinked }: UnlinkRowProps): ReactElement {
  const { patient } = useChart();
  const patientName = useShortName();
  const { unlink } = useActions();
  const toast = useToast();
  const { ask, sheetProps } = useConfirmation(() => unlink(patient.id), announce);

  function announce(): void {
    toast(`Unlinked from ${clinicName}`);
    onUnlinked?.();
  }

  return (
    <>
      <Row
        icon="unlink-outline"
        title="Unlink from the clinic"
        subtitle="They stop seeing the log"
        onPress={ask}
      />
      <ConfirmSheet
        {...sheetProps}
        title={`Unlink from ${clinicName}?`}
        message={`They will no longer see ${patientName}’s log or set the plan. You keep the history and the Reaction Guide, and choose a new plan before the next dose. Linking again takes a new code.`}
        confirmLabel="Unlink"
      />
    </>
  );
}
