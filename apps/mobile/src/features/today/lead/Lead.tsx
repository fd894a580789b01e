import { BLOCK_TITLES, type TodayLead } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Button, useDelayTouches } from '../../../components';
import { useOpenScreen } from '../../../hooks/patient-routes';
import { useShortName } from '../../../hooks/use-short-name';
import { useFormats } from '../../../services/use-formats';
import { CallAllergistButton } from '../../allergist/CallAllergistButton';
import { BLOCK_LOOKS, blockMessage } from '../../dose/blocks/block-words';
import { BlockActions } from '../../dose/blocks/BlockActions';
import { OneDoseButton } from '../../dose/logging/OneDoseButton';
import { CONCERN_TITLES } from './dose-words';
import { DosedHero } from './DosedHero';
import { DueHero } from './DueHero';
import { NoDoseHero } from './NoDoseHero';

export function Lead({ lead, now }: { lead: TodayLead; now: Date }): ReactElement {
  const formats = useFormats();
  const name = useShortName();
  const open = useOpenScreen();
  // A sync can swap one hero for another, which moves everything below it.
  useDelayTouches(lead.kind === 'blocked' ? lead.block.kind : lead.kind);

  switch (lead.kind) {
    case 'due':
      return <DueHero treatment={lead.treatment} now={now} />;
    case 'dosed':
      return <DosedHero treatment={lead.treatment} dose={lead.dose} now={now} />;
    case 'dose_concern':
      return (
        <NoDoseHero
          tone="warning"
          title={CONCERN_TITLES[lead.concern]}
          message={`${lead.doubledDay ? 'If both were given, call' : 'Call'} your allergist for advice. Watch ${name} closely, and keep epinephrine within reach.`}
          now={now}
        >
          <CallAllergistButton />
          {lead.doubledDay && <OneDoseButton day={lead.doubledDay} />}
          <Button label="Open the Reaction Guide" variant="card" onPress={() => open('reaction')} />
        </NoDoseHero>
      );
    case 'blocked': {
      const { block } = lead;
      return (
        <NoDoseHero
          tone={BLOCK_LOOKS[block.kind].tone}
          title={BLOCK_TITLES[block.kind]}
          message={blockMessage(block, formats, now)}
          showsAftercare={block.kind !== 'reaction_open' && block.kind !== 'on_hold'}
          now={now}
        >
          <BlockActions block={block} />
        </NoDoseHero>
      );
    }
  }
}
