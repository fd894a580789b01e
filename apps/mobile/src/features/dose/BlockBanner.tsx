import {
  BLOCK_TITLES,
  acknowledgeMissedDays,
  mayHaveKeptDosing,
  type DoseBlock,
} from '@smidgen/core';
import type { ReactElement } from 'react';
import { Banner, Button, useToast } from '../../components';
import { useOpenPage } from '../../hooks/use-open-page';
import { useSyncOnPull } from '../../hooks/use-sync-on-pull';
import { useFormats } from '../../services/use-formats';
import { useNow } from '../../services/use-now';
import { useActions, useChart } from '../../store';
import { BLOCK_LOOKS, blockMessage } from './block-words';
import { CallClinicButton } from './CallClinicButton';
import { ClearHoldButton } from './ClearHoldButton';

/** Says why there is no dose now, until when, and what to do next. */
export function BlockBanner({ block }: { block: DoseBlock }): ReactElement {
  const message = blockMessage(block, useFormats(), useNow());
  return (
    <Banner large {...BLOCK_LOOKS[block.kind]} title={BLOCK_TITLES[block.kind]} message={message}>
      <WaysOn block={block} />
    </Banner>
  );
}

/** The buttons that can end a block. One that only time ends has none. */
export function WaysOn({ block }: { block: DoseBlock }): ReactElement | null {
  const chart = useChart();
  const now = useNow();
  const { record } = useActions();
  const open = useOpenPage();
  const sync = useSyncOnPull();
  const toast = useToast();

  async function acknowledge(): Promise<void> {
    const outcome = await record(chart.patient.id, acknowledgeMissedDays);
    if (!outcome.ok) toast(outcome.message, 'problem');
  }

  switch (block.kind) {
    case 'reaction_open':
      return (
        <Button
          label="Back to the Reaction Guide"
          variant="danger"
          onPress={() => open('reaction')}
        />
      );
    case 'log_unreadable':
      return <Button label="Fetch it again" variant="card" onPress={sync} />;
    case 'no_plan':
      return <Button label="Choose a plan" onPress={() => open('choose-plan')} />;
    case 'paused':
      return <CallClinicButton />;
    case 'on_hold':
      return (
        <>
          <CallClinicButton />
          <ClearHoldButton hold={block.hold} basis="allergist_cleared" />
          {mayHaveKeptDosing(chart, now) && (
            <ClearHoldButton hold={block.hold} basis="kept_dosing" />
          )}
        </>
      );
    case 'contact_allergist':
      return (
        <>
          <CallClinicButton />
          <Button label="I understand" variant="card" onPress={acknowledge} />
        </>
      );
    default:
      return null;
  }
}
