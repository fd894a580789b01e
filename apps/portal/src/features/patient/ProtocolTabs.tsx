import type { ReactElement, ReactNode } from 'react';
import { savePlanPart } from '../../api/patients';
import { formats } from '../../formats';
import { BasicsCard } from '../protocols/BasicsCard';
import { protocolValues } from '../protocols/protocol-form';
import { ProtocolEditor } from '../protocols/ProtocolEditor';
import { RestartRulesCard } from '../protocols/rules/RestartRulesCard';
import { RulesCard } from '../protocols/rules/RulesCard';
import { RenamedFoodsCard } from '../protocols/steps/RenamedFoodsCard';
import { StepsCard } from '../protocols/steps/StepsCard';
import { ownCopyHint } from './patient-words';
import { usePatient } from './use-patient';

export function ProtocolTab(): ReactElement {
  const { name, plan } = usePatient();
  return (
    <PatientProtocolEditor>
      <BasicsCard hint={ownCopyHint(name)} />
      <StepsCard currentStepId={plan.stepId} />
      <RenamedFoodsCard savedSteps={plan.protocol.steps} />
    </PatientProtocolEditor>
  );
}

export function RulesTab(): ReactElement {
  const { plan } = usePatient();
  return (
    <PatientProtocolEditor>
      <RulesCard currentStepId={plan.stepId} />
      <RestartRulesCard currentStepId={plan.stepId} />
    </PatientProtocolEditor>
  );
}

function PatientProtocolEditor({ children }: { children: ReactNode }): ReactElement {
  const { linkId, plan } = usePatient();
  return (
    <ProtocolEditor
      latest={{ version: plan.version, values: protocolValues(plan.protocol, formats.decimalMark) }}
      savedSteps={plan.protocol.steps}
      currentStepId={plan.stepId}
      onSave={(protocol, version) => savePlanPart(linkId, 'protocol', { protocol, version })}
    >
      {children}
    </ProtocolEditor>
  );
}
