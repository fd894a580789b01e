import { LIMITS, countOf } from '@smidgen/core';
import type { ReactElement } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { Card } from '../../../components/cards/Card';
import { Columns, WithAside } from '../../../components/layout/Layout';
import { AddItemButton } from '../../../forms/AddItemButton';
import { ListItem } from '../../../forms/ListItem';
import { SelectField } from '../../../forms/SelectField';
import { TextField } from '../../../forms/TextField';
import type { ProtocolValues } from '../protocol-form';
import { BREAK_LENGTHS, RestartPreview } from './RestartPreview';

const HOLD_OPTIONS = BREAK_LENGTHS.filter((days) => days >= LIMITS.minHoldAfterDays).map(
  (days) => ({
    value: String(days),
    label: `${countOf(days, 'day')} with no dose`,
  }),
);

export function RestartRulesCard({ currentStepId }: { currentStepId?: string }): ReactElement {
  const { control } = useFormContext<ProtocolValues>();
  const { fields, append, move, remove } = useFieldArray({ control, name: 'restartRules' });

  return (
    <WithAside aside={<RestartPreview currentStepId={currentStepId} />}>
      <Card
        title="Restart rules"
        hint="They count whole days with no dose, for any reason. With several foods, the longest gap counts. No rule ends a hold."
      >
        <Columns shares={[1, 1]}>
          <SelectField name="holdAfterDays" label="Hold dosing after" options={HOLD_OPTIONS} />
        </Columns>
        <div>
          {fields.map(({ id }, index) => (
            <ListItem
              key={id}
              noun="Restart rule"
              index={index}
              count={fields.length}
              onMove={move}
              onRemove={remove}
            >
              <RestartRuleFields name={`restartRules.${index}`} />
            </ListItem>
          ))}
        </div>
        <AddItemButton
          noun="restart rule"
          count={fields.length}
          limit={LIMITS.maxHoldAfterDays - 1}
          onAdd={() => append({ afterDays: '', percentOfDose: '', doseCount: '' })}
        />
      </Card>
    </WithAside>
  );
}

function RestartRuleFields({ name }: { name: string }): ReactElement {
  return (
    <Columns shares={[1, 1, 1]}>
      <TextField
        name={`${name}.afterDays`}
        label="After at least"
        suffix="days"
        inputMode="numeric"
      />
      <TextField
        name={`${name}.percentOfDose`}
        label="Share of the dose"
        suffix="%"
        inputMode="numeric"
      />
      <TextField name={`${name}.doseCount`} label="For" suffix="doses" inputMode="numeric" />
    </Columns>
  );
}
