import type { Step } from '@smidgen/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Card } from '../../../components/cards/Card';
import { ChoiceField } from '../../../forms/ChoiceField';
import { optionsOf } from '../../../forms/SelectField';
import type { ProtocolValues } from '../protocol-form';
import type { RenameAnswer } from './food-form';
import { renamings } from './food-ids';

const ANSWER_LABELS: Record<RenameAnswer, string> = {
  same: 'Yes, the same',
  different: 'No, a different one',
};

export function RenamedFoodsCard({ savedSteps }: { savedSteps: Step[] }): ReactElement | null {
  const renamed = renamings(useWatch<ProtocolValues, 'steps'>({ name: 'steps' }), savedSteps);
  if (renamed.length === 0) return null;

  return (
    <Card
      title="Renamed foods"
      hint="For the same allergen, doses under either name count together. A different one starts its own count."
    >
      {renamed.map(({ stepIndex, foodIndex, food, formerName }) => (
        <ChoiceField
          key={`${stepIndex}.${foodIndex}`}
          name={`steps.${stepIndex}.foods.${foodIndex}.renameAnswer`}
          label={`Is “${food.name}” the same allergen as “${formerName}”?`}
          options={optionsOf(ANSWER_LABELS)}
        />
      ))}
    </Card>
  );
}
