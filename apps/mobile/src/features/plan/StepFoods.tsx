import { plannedAmounts, type NumberedStep } from '@smidgen/core';
import { SPACE } from '@smidgen/theme';
import type { ReactElement } from 'react';
import { Column, FoodPicture, Inline, Text, useIconsFit } from '../../components';
import { useFormats } from '../../services/use-formats';

/** A line for each of a step's foods, where it has several. */
export function StepFoods({ step }: { step: NumberedStep }): ReactElement[] {
  const formats = useFormats();
  const picturesFit = useIconsFit();
  const amounts = step.foods.length > 1 ? plannedAmounts(step) : [];
  return amounts.map((amount) => (
    <Inline key={amount.food.id} style={{ marginTop: SPACE.sm }}>
      {picturesFit && <FoodPicture food={amount.food.name} size="small" />}
      <Column fill>
        <Text variant="label">{formats.measure(amount) || formats.amount(amount.mg)}</Text>
        <Text variant="fine" color="quiet">
          {formats.protein(amount)}
        </Text>
      </Column>
    </Inline>
  ));
}
