import { BLOCK_TITLES, type DoseBlock } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Button, DisclaimerLine, Screen, useGoBack } from '../../components';
import { useFormats } from '../../services/use-formats';
import { useNow } from '../../services/use-now';
import { useChart } from '../../store';
import { BLOCK_LOOKS, blockMessage } from './block-words';
import { WaysOn } from './BlockBanner';
import { Corrections } from './Corrections';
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
