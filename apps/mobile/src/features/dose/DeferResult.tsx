import { firstName, ruleLabel, type Plan, type SafetyResult } from '@smidgen/core';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button, DisclaimerLine, ErrorNotice, Group, Row } from '../../components';
import { useFormats } from '../../services/use-formats';
import { useNow } from '../../services/use-now';
import { useChart, type Outcome } from '../../store';
import { CheckFrame } from './CheckFrame';
import { TRIGGER_ICONS, outcomeWords } from './rule-words';
import { useSaveAndLeave } from './use-save-and-leave';
import { Verdict } from './Verdict';

interface DeferResultProps {
  plan: Plan;
  result: Extract<SafetyResult, { kind: 'defer' }>;
  onRecord: () => Promise<Outcome>;
  onChangeAnswers: () => void;
}

export function DeferResult({
  plan,
  result,
  onRecord,
  onChangeAnswers,
}: DeferResultProps): ReactElement {
  const name = firstName(useChart().patient.name);
  const until = useFormats().when(result.until, useNow());
  const { saveAndLeave, error } = useSaveAndLeave(useForm(), []);

  const footer = (
    <>
      <ErrorNotice message={error} />
      <Button label="Record deferral" onPress={() => saveAndLeave(onRecord)} />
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
          title={`No dose until ${until}`}
          subtitle="We’ll ask these questions again first."
        />
      </Group>
      <DisclaimerLine />
    </CheckFrame>
  );
}
