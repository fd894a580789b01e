import { BLOCK_TITLES, dayOf, doseOn, shiftDay, type DoseBlock } from '@smidgen/core';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, DisclaimerLine, Group, Row, Screen, useGoBack } from '../../components';
import { useFormats } from '../../services/use-formats';
import { useNow } from '../../services/use-now';
import { useChart } from '../../store';
import { BLOCK_LOOKS, EXTRA_DOSE_OFFERS, blockMessage } from './block-words';
import { WaysOn } from './BlockBanner';
import { Verdict } from './Verdict';

/** What Log dose answers while no dose may be logged. */
export function BlockedScreen({ block }: { block: DoseBlock }): ReactElement {
  const { patient } = useChart();
  const goBack = useGoBack();
  const message = blockMessage(block, useFormats(), useNow());

  return (
    <Screen
      title="No dose now"
      subtitle={patient.name}
      footer={<Button label="OK" variant="tint" onPress={goBack} />}
    >
      <Verdict {...BLOCK_LOOKS[block.kind]} title={BLOCK_TITLES[block.kind]} message={message}>
        <WaysOn block={block} />
      </Verdict>
      <Corrections block={block} />
      <DisclaimerLine />
    </Screen>
  );
}

/** Ways to make the log match what really happened. */
function Corrections({ block }: { block: DoseBlock }): ReactElement | null {
  const router = useRouter();
  const { patient, entries } = useChart();
  const yesterday = shiftDay(dayOf(useNow()), -1);

  function row(title: string, subtitle: string, page: string): ReactElement {
    return (
      <Row
        icon={page.startsWith('entries') ? 'create-outline' : 'add-circle-outline'}
        title={title}
        subtitle={subtitle}
        onPress={() => router.replace(`/patients/${patient.id}/${page}`)}
      />
    );
  }

  switch (block.kind) {
    case 'already_taken':
      return (
        <Group label="Not what happened?">
          {row('See today’s entry', 'Edit it, or delete it', `entries/${block.dose.id}`)}
          {row(EXTRA_DOSE_OFFERS.second_dose, 'Record it, and see what to do', 'extra-dose')}
          {!doseOn(entries, yesterday) &&
            row(
              'Record a dose already given',
              'For yesterday',
              `log-dose?given=1&day=${yesterday}`,
            )}
        </Group>
      );
    case 'deferred':
      return (
        <Group label="Not what happened?">
          {row('See the deferral', 'Delete it if it was a mistake', `entries/${block.deferral.id}`)}
          {row(EXTRA_DOSE_OFFERS.during_deferral, 'Record it, and see what to do', 'extra-dose')}
          {row('Record a dose already given', 'From before the deferral', 'log-dose?given=1')}
        </Group>
      );
    case 'log_unreadable':
    case 'paused':
    case 'on_hold':
    case 'too_soon':
      return (
        <Group label="Not what happened?">
          {row('Record a dose already given', 'From the past 24 hours', 'log-dose?given=1')}
        </Group>
      );
    default:
      return null;
  }
}
