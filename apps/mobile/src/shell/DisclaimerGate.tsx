import { DISCLAIMER } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Banner, Button, Screen } from '../components';
import { useDisclaimer } from '../hooks/use-disclaimer';
import { EmergencyCallButton } from './EmergencyCallButton';

/** Holds guidance back until the disclaimer is accepted. The emergency call never waits for it. */
export function DisclaimerGate({ children }: { children: ReactElement }): ReactElement {
  const { accepted, setAccepted } = useDisclaimer();
  if (accepted) return children;

  return (
    <Screen
      title="Before you go on"
      leading="close"
      footer={
        <>
          <EmergencyCallButton />
          <Button label="I understand" size="guide" onPress={() => setAccepted(true)} />
        </>
      }
    >
      <Banner large title="Not medical advice" message={DISCLAIMER} />
    </Screen>
  );
}
