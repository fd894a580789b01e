import type { GuideStep } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Text } from '../../components';

export function StepWords({ step }: { step: GuideStep }): ReactElement {
  return (
    <>
      <Text variant="cardTitle">{step.title}</Text>
      {step.medicine !== '' && <Text variant="large">{step.medicine}</Text>}
      {step.detail !== '' && <Text color="quiet">{step.detail}</Text>}
    </>
  );
}
