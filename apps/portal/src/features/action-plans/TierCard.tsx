import {
  LIMITS,
  TIER_LABELS,
  TIER_TONES,
  type Medication,
  type PlanAction,
  type TierLevel,
} from '@smidgen/core';
import { nanoid } from 'nanoid';
import type { ReactElement } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { Badge } from '../../components/status/Badge';
import { Card } from '../../components/cards/Card';
import { Columns, WithAside } from '../../components/layout/Layout';
import { AddItemButton } from '../../forms/AddItemButton';
import { ListItem } from '../../forms/ListItem';
import { LongTextField, TextField } from '../../forms/TextField';
import type { ActionPlanValues } from './action-plan-form';
import { ActionTypeField } from './ActionTypeField';
import { TierPreview } from './TierPreview';

const HINTS: Record<TierLevel, string> = {
  mild: 'Choose a medication as an action’s type, and the guide adds its name and dose.',
  moderate: 'A moderate reaction puts dosing on hold until it is cleared.',
  severe: 'Epinephrine and the emergency call always come first, whatever the order here.',
};

function newAction(): PlanAction {
  return {
    id: nanoid(),
    text: '',
    detail: '',
    role: 'instruction',
    medicationKind: null,
    medicationId: null,
  };
}

interface Props {
  tier: TierLevel;
  medications: Medication[];
}

export function TierCard({ tier, medications }: Props): ReactElement {
  const { control } = useFormContext<ActionPlanValues>();
  const { fields, append, move, remove } = useFieldArray({ control, name: `actions.${tier}` });

  return (
    <WithAside aside={<TierPreview tier={tier} medications={medications} />}>
      <Card
        title={`Actions for a ${TIER_LABELS[tier].toLowerCase()} reaction`}
        hint={HINTS[tier]}
        action={<Badge tone={TIER_TONES[tier]}>{TIER_LABELS[tier]}</Badge>}
      >
        <div>
          {fields.map(({ id }, index) => (
            <ListItem
              key={id}
              noun="Action"
              index={index}
              count={fields.length}
              canRemove={fields.length > 1}
              onMove={move}
              onRemove={remove}
            >
              <TextField name={`actions.${tier}.${index}.text`} label="What to do" />
              <Columns shares={[2, 3]}>
                <ActionTypeField name={`actions.${tier}.${index}`} medications={medications} />
                <LongTextField name={`actions.${tier}.${index}.detail`} label="Detail (optional)" />
              </Columns>
            </ListItem>
          ))}
        </div>
        <AddItemButton
          noun="action"
          count={fields.length}
          limit={LIMITS.actionsPerTier}
          onAdd={() => append(newAction())}
        />
      </Card>
    </WithAside>
  );
}
