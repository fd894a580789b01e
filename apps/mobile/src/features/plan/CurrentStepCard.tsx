import { dayOnStep, lowerSteps, type Plan } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Button, Card, GroupLabel, Text } from '../../components';
import { useOpenPage } from '../../hooks/use-open-page';
import { useNow } from '../../services/use-now';
import { DoseFigure } from '../today/DoseFigure';

export function CurrentStepCard({ plan }: { plan: Plan }): ReactElement {
  const open = useOpenPage();
  const day = dayOnStep(plan, useNow());
  const { step, clinic } = plan;
  const isLastStep = step === plan.steps.at(-1);
  const stay =
    isLastStep || day > step.minDays ? `Day ${day}` : `Day ${day} of at least ${step.minDays}`;

  return (
    <Card tone="tint">
      <DoseFigure
        plan={plan}
        label={<GroupLabel>Current step</GroupLabel>}
        mg={step.doseMg}
        details={[step.food, step.measure]}
      />
      <Text variant="strong">{`${stay} on this step`}</Text>
      {clinic && (
        <Text variant="hint" color="quiet">
          Only {clinic.name} changes the step.
        </Text>
      )}
      {!clinic && !isLastStep && (
        <Button
          label="Record an up-dose"
          variant="card"
          icon="arrow-up"
          onPress={() => open('up-dose')}
        />
      )}
      {!clinic && lowerSteps(plan).length > 0 && (
        <Button
          label="Record a step down"
          variant="card"
          icon="arrow-down"
          onPress={() => open('step-down')}
        />
      )}
    </Card>
  );
}
