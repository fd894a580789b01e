import {
  doseGate,
  firstName,
  ruleLabel,
  type Chart,
  type Plan,
  type SafetyResult,
} from '@smidgen/core';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button, DisclaimerLine, Group, Row, SaveButton } from '../../components';
import { useSaveAndLeave } from '../../hooks/use-save-and-leave';
import { useFormats } from '../../services/use-formats';
import { useNow } from '../../services/use-now';
import type { Outcome } from '../../store';
import { BlockBanner } from './BlockBanner';
import { CheckFrame } from './CheckFrame';
import { TRIGGER_ICONS, outcomeWords } from './rule-words';
import { Verdict } from './Verdict';

interface DeferResultProps {
  chart: Chart;
  plan: Plan;
  result: Extract<SafetyResult, { kind: 'defer' }>;
  onRecord: () => Promise<Outcome>;
  onChangeAnswers: () => void;
}

export function DeferResult({
  chart,
  plan,
  result,
  onRecord,
  onChangeAnswers,
}: DeferResultProps): ReactElement {
  const now = useNow();
  const name = firstName(chart.patient.name);
  const until = useFormats().when(result.until, now);
  const gate = doseGate(chart, now);
  const isOutlasted = doseGate(chart, result.until).kind !== 'open';
  const { saveAndLeave, error } = useSaveAndLeave(useForm(), []);

  const footer = (
    <>
      <SaveButton label="Record deferral" error={error} onPress={() => saveAndLeave(onRecord)} />
      <Button label="Change my answers" variant="text" onPress={onChangeAnswers} />
    </>
  );

  return (
    <CheckFrame plan={plan} footer={footer}>
      <Verdict
        tone="caution"
        icon="pause-circle"
        title="Defer this dose"
        message={`Waiting is part of the plan.\n${name}’s streak is safe.`}
      />
      <Group>
        {result.reasons.map((rule) => (
          <Row
            key={rule.id}
            icon={TRIGGER_ICONS[rule.trigger]}
            tone="caution"
            title={ruleLabel(rule)}
            subtitle={rule.outcome === 'defer' ? outcomeWords(rule) : 'Also noted in the log'}
          />
        ))}
      </Group>
      <Group>
        <Row
          icon="alarm-outline"
          title={`No dose until ${until}${isOutlasted ? ' at the earliest' : ''}`}
          subtitle="We’ll ask these questions again first."
        />
      </Group>
      {isOutlasted && gate.kind !== 'open' && <BlockBanner block={gate} />}
      <DisclaimerLine />
    </CheckFrame>
  );
}
