import { mayHaveKeptDosing, type DoseBlock } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Button } from '../../../components';
import { useOpenScreen } from '../../../hooks/patient-routes';
import { useManualSync } from '../../../hooks/use-manual-sync';
import { useNow } from '../../../services/use-now';
import { useChart } from '../../../store';
import { CallAllergistButton } from '../../allergist/CallAllergistButton';
import { ClinicContactedButton } from '../../sync-status/ClinicContactedButton';
import { KeptDosingButton } from '../clearance/KeptDosingButton';
import { AcknowledgeButton } from './AcknowledgeButton';
import { DoseDayButtons } from './DoseDayButtons';
import { NotSyncedLine } from './NotSyncedLine';

/** The buttons that can end a block. One that only time ends has none. */
export function BlockActions({ block }: { block: DoseBlock }): ReactElement | null {
  const chart = useChart();
  const now = useNow();
  const open = useOpenScreen();
  const sync = useManualSync();

  switch (block.kind) {
    case 'reaction_open':
      return (
        <Button
          label="Back to the Reaction Guide"
          variant="danger"
          onPress={() => open('reaction')}
        />
      );
    case 'dose_in_doubt':
      return <DoseDayButtons doubt={block.doubt} />;
    case 'log_unreadable':
      return <Button label="Fetch it again" variant="card" onPress={sync} />;
    case 'server_restored':
      return (
        <>
          <CallAllergistButton />
          <ClinicContactedButton />
        </>
      );
    case 'no_plan':
      return <Button label="Choose a plan" onPress={() => open('choose-plan')} />;
    case 'paused':
      return <CallAllergistButton />;
    case 'deferred':
      return block.endsInHold ? <CallAllergistButton /> : null;
    case 'on_hold':
      return (
        <>
          {block.hold.cause === 'no_dose' && <NotSyncedLine />}
          <CallAllergistButton />
          <Button
            label="The allergist cleared the next dose"
            variant="card"
            onPress={() => open('clearance')}
          />
          {mayHaveKeptDosing(chart, now) && <KeptDosingButton />}
        </>
      );
    case 'contact_allergist':
      return (
        <>
          <NotSyncedLine />
          <CallAllergistButton />
          <AcknowledgeButton variant="card" />
        </>
      );
    default:
      return null;
  }
}
