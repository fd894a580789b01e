import { LIMITS, TRIGGER_LABELS } from '@smidgen/core';
import type { ReactElement } from 'react';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { Card } from '../../../components/cards/Card';
import { Columns, WithAside } from '../../../components/layout/Layout';
import { Notice } from '../../../components/feedback/Notice';
import { AddItemButton } from '../../../forms/AddItemButton';
import { ListItem } from '../../../forms/ListItem';
import { SelectField, optionsOf } from '../../../forms/SelectField';
import { TextField } from '../../../forms/TextField';
import { newRule, type ProtocolValues } from '../protocol-form';
import { RulesPreview } from './RulesPreview';

const OUTCOMES = optionsOf({ defer: 'Defer', reduce: 'Reduce' });

export function RulesCard({ currentStepId }: { currentStepId?: string }): ReactElement {
  const { control } = useFormContext<ProtocolValues>();
  const { fields, append, move, remove } = useFieldArray({ control, name: 'rules' });

  return (
    <WithAside aside={<RulesPreview currentStepId={currentStepId} />}>
      <Card
        title="Rules"
        hint="Asked before every dose. If several apply, the longest deferral wins, or else the largest reduction. Reductions never add up."
      >
        {fields.length === 0 && (
          <Notice tone="caution">With no rules, the family is asked nothing before a dose.</Notice>
        )}
        <div>
          {fields.map(({ id }, index) => (
            <ListItem
              key={id}
              noun="Rule"
              index={index}
              count={fields.length}
              onMove={move}
              onRemove={remove}
            >
              <RuleFields name={`rules.${index}`} />
            </ListItem>
          ))}
        </div>
        <AddItemButton
          noun="rule"
          count={fields.length}
          limit={LIMITS.rulesPerProtocol}
          onAdd={() => append(newRule())}
        />
      </Card>
    </WithAside>
  );
}

function RuleFields({ name }: { name: `rules.${number}` }): ReactElement {
  const { control } = useFormContext<ProtocolValues>();
  const outcome = useWatch({ control, name: `${name}.outcome` });

  return (
    <>
      <TextField name={`${name}.question`} label="Question" />
      <Columns shares={[4, 3, 3]}>
        <SelectField name={`${name}.trigger`} label="Trigger" options={optionsOf(TRIGGER_LABELS)} />
        <SelectField name={`${name}.outcome`} label="If yes" options={OUTCOMES} />
        {outcome === 'defer' && (
          <TextField
            name={`${name}.deferHours`}
            label="Defer for"
            suffix="hours"
            inputMode="numeric"
          />
        )}
        {outcome === 'reduce' && (
          <TextField
            name={`${name}.reducePercent`}
            label="Reduce by"
            suffix="%"
            inputMode="numeric"
          />
        )}
      </Columns>
    </>
  );
}
