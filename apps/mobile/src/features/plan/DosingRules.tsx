import { HOLD_AFTER_DAYS, MIN_HOURS_BETWEEN_DOSES, type DosingRule } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Group, Row } from '../../components';
import { TRIGGER_ICONS, outcomeWords } from '../dose/rule-words';

/** The plan's own questions, and then the rules that hold for everyone. */
export function DosingRules({ rules }: { rules: DosingRule[] }): ReactElement {
  return (
    <Group label="Dosing rules">
      {rules.map((rule) => (
        <Row
          key={rule.id}
          icon={TRIGGER_ICONS[rule.trigger]}
          tone="caution"
          title={rule.question}
          subtitle={outcomeWords(rule)}
        />
      ))}
      <Row
        icon="time-outline"
        title="One dose a day"
        subtitle={`At least ${MIN_HOURS_BETWEEN_DOSES} hours apart`}
      />
      <Row
        icon="call-outline"
        title="Two missed days in a row"
        subtitle="Contact your allergist first"
      />
      <Row
        icon="hand-left-outline"
        title={`${HOLD_AFTER_DAYS} days with no dose, a moderate or severe reaction, or any epinephrine`}
        subtitle="On hold until your allergist clears it"
      />
    </Group>
  );
}
