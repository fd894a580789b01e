import { plannedAmounts, stepName, type Formats, type NewStep } from '@smidgen/core';
import type { ReactElement } from 'react';
import { HillsHero, Text, useDelayTouches } from '../../../components';
import { useShortName } from '../../../hooks/use-short-name';
import { useFormats } from '../../../services/use-formats';

function changeText({ from, to }: NewStep, formats: Formats): string {
  const [before, after] = [from, to].map((step) => formats.dose(plannedAmounts(step)));
  if (before === after) return `The dose stays at ${after}.`;
  const isLoneFood = from.foods.length === 1 && to.foods.length === 1;
  return isLoneFood ? `From ${before} to ${after}.` : 'The dose has changed.';
}

export function NewStepCard({ step }: { step: NewStep }): ReactElement {
  const formats = useFormats();
  const name = useShortName();
  useDelayTouches();
  const { to, isMaintenance } = step;
  const isNumberedLastStep = isMaintenance && to.number !== null;

  return (
    <HillsHero>
      <Text variant="title">
        {isNumberedLastStep ? 'The last step!' : `${stepName(to.number)}!`}
      </Text>
      <Text>{`Well done, ${name}. ${changeText(step, formats)}`}</Text>
    </HillsHero>
  );
}
