import type { ReactElement } from 'react';
import { Banner, Button } from '../../../components';
import { useOpenScreen } from '../../../hooks/patient-routes';
import { useShortName } from '../../../hooks/use-short-name';
import { CallAllergistButton } from '../../allergist/CallAllergistButton';

export function ExtraDoseAdvice({ title }: { title: string }): ReactElement {
  const name = useShortName();
  const open = useOpenScreen();
  return (
    <Banner
      large
      tone="warning"
      title={title}
      message={`Call your allergist for advice. Watch ${name} closely, and keep epinephrine within reach.`}
    >
      <CallAllergistButton variant="card" />
      <Button label="Open the Reaction Guide" variant="card" onPress={() => open('reaction')} />
    </Banner>
  );
}
