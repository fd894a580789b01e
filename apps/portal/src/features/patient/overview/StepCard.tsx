import {
  fromMg,
  joinFacts,
  plannedAmount,
  stepName,
  unitFor,
  type LinkedPatient,
  type StepFood,
} from '@smidgen/core';
import type { ReactElement } from 'react';
import { FoodPicture } from '../../../components/art/Art';
import { BigAmount, Hero } from '../../../components/cards/Hero';
import { Stack } from '../../../components/layout/Layout';
import { GroupLabel, Hint } from '../../../components/layout/Text';
import { Ring } from '../../../components/status/Ring';
import { foodText, formats } from '../../../formats';

export function StepCard({ patient: { step, plan } }: { patient: LinkedPatient }): ReactElement {
  const total = plan.protocol.steps.length;
  const position = `${stepName(step.number)} of ${total}`;
  const ring = (
    <Ring progress={(step.number ?? total) / total} label={position}>
      <FoodPicture food={step.foods.map(({ name }) => name).join()} />
    </Ring>
  );

  return (
    <Hero label="Current step" picture={ring}>
      <GroupLabel>{position}</GroupLabel>
      <Stack gap="md">
        {step.foods.map((food) => (
          <PlannedFood key={food.id} food={food} isAlone={step.foods.length === 1} />
        ))}
      </Stack>
    </Hero>
  );
}

function PlannedFood({ food, isAlone }: { food: StepFood; isAlone: boolean }): ReactElement {
  const unit = unitFor(food.plannedMg);
  const facts = [
    food.route === 'oral' ? food.name : foodText(food),
    formats.measure(plannedAmount(food)),
  ];
  return (
    <div>
      <BigAmount
        number={formats.number(fromMg(food.plannedMg, unit))}
        unit={unit}
        size={isAlone ? 'large' : 'small'}
      />
      <Hint>{joinFacts(...facts)}</Hint>
    </div>
  );
}
