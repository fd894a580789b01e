import { lowerDoseInForce } from '@smidgen/core';
import { type ReactElement } from 'react';
import { ConfirmSheet, Row, useToast } from '../../components';
import { useConfirmation } from '../../hooks/use-confirmation';
import { useShortName } from '../../hooks/use-short-name';
import { useNow } from '../../services/use-now';
import { useActions, useChart } from '../../store';

interface UnlinkRowProps {
  clinicName: string;
  onUnlinked?: () => void;
}

export function UnlinkRow({ clinicName, onUnlinked }: UnlinkRowProps): ReactElement {
  const chart = useChart();
  const now = useNow();
  const patientName = useShortName();
  const { unlink } = useActions();
  const toast = useToast();
  const { ask, sheetProps } = useConfirmation(() => unlink(chart.patient.id), announce);
  const lowerDoseWarning = lowerDoseInForce(chart, now)
    ? `${patientName} is on a lower dose, and unlinking ends it. Ask the allergist what to give next.\n\n`
    : '';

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
        message={`${lowerDoseWarning}The clinic will no longer see ${patientName}’s log or set the plan. You keep the history and the Reaction Guide, and choose a new plan before the next dose. Linking again takes a new code.`}
        confirmLabel="Unlink"
      />
    </>
  );
}
