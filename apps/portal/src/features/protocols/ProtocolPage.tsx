import type { ReactElement } from 'react';
import { formats } from '../../formats';
import { COPIES_HINT, TemplatePage } from '../templates/TemplatePage';
import { BasicsCard } from './BasicsCard';
import { newProtocol, protocolValues } from './protocol-form';
import { ProtocolEditor } from './ProtocolEditor';
import { RestartRulesCard } from './rules/RestartRulesCard';
import { RulesCard } from './rules/RulesCard';
import { RenamedFoodsCard } from './steps/RenamedFoodsCard';
import { StepsCard } from './steps/StepsCard';

export function ProtocolPage(): ReactElement {
  const { decimalMark } = formats;
  return (
    <TemplatePage path="protocols" noun="protocol">
      {({ content, version, save }) => (
        <ProtocolEditor
          latest={{
            version,
            values: content ? protocolValues(content, decimalMark) : newProtocol(decimalMark),
          }}
          savedSteps={content?.steps ?? []}
          onSave={save}
        >
          <BasicsCard hint={COPIES_HINT} />
          <StepsCard />
          <RenamedFoodsCard savedSteps={content?.steps ?? []} />
          <RulesCard />
          <RestartRulesCard />
        </ProtocolEditor>
      )}
    </TemplatePage>
  );
}
