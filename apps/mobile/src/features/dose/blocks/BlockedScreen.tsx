import { BLOCK_TITLES, type DoseBlock } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Button, DisclaimerLine, Screen, useGoBack } from '../../../components';
import { useShortName } from '../../../hooks/use-short-name';
import { useFormats } from '../../../services/use-formats';
import { useNow } from '../../../services/use-now';
import { ResultCard } from '../ResultCard';
import { BLOCK_LOOKS, blockMessage } from './block-words';
import { BlockActions } from './BlockActions';
import { Corrections } from './Corrections';
import { VisitQuestion } from './VisitQuestion';

/** What Log dose shows while no dose may be logged. */
export function BlockedScreen({ block }: { block: DoseBlock }): ReactElement {
  const name = useShortName();
  const goBack = useGoBack();
  const message = blockMessage(block, useFormats(), useNow());

  return (
    <Screen
      title="No dose now"
      subtitle={name}
      footer={<Button label="OK" variant="tint" onPress={goBack} />}
    >
      <ResultCard {...BLOCK_LOOKS[block.kind]} title={BLOCK_TITLES[block.kind]} message={message}>
        <BlockActions block={block} />
      </ResultCard>
      {block.kind === 'visit_today' && <VisitQuestion />}
      <Corrections block={block} />
      <DisclaimerLine />
    </Screen>
  );
}
