import { firstName } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Banner, Button } from '../../components';
import { useOpenPage } from '../../hooks/use-open-page';
import { useChart } from '../../store';
import { CallClinicButton } from './CallClinicButton';

export function ExtraDoseAdvice({ title }: { title: string }): ReactElement {
  const name = firstName(useChart().patient.name);
  const open = useOpenPage();
  return (
    <Banner
      large
      tone="warning"
      title={title}
      message={`Call your allergist for advice. Watch ${name} closely, and keep epinephrine within reach.`}
    >
      <CallClinicButton variant="card" />
      <Button label="Open the Reaction Guide" variant="card" onPress={() => open('reaction')} />
    </Banner>
  );
}
