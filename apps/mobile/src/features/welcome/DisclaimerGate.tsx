import type { ReactElement } from 'react';
import { Button, DISCLAIMER, Empty, Screen } from '../../components';
import { useCall } from '../reaction/use-call';
import { useEmergencyNumber } from '../reaction/use-emergency-number';
import { useDisclaimer } from './use-disclaimer';

/** Holds guidance back until the disclaimer is accepted. The emergency call never waits for it. */
export function DisclaimerGate({ children }: { children: ReactElement }): ReactElement {
  const { accepted, setAccepted } = useDisclaimer();
  const call = useCall();
  const emergencyNumber = useEmergencyNumber();
  if (accepted) return children;

  return (
    <Screen
      title="Before you go on"
      leading="close"
      footer={
        <>
          <Button
            label={`Call emergency ${emergencyNumber}`}
            variant="dangerTint"
            size="guide"
            icon="call"
            onPress={() => call(emergencyNumber)}
          />
          <Button label="I understand" size="guide" onPress={() => setAccepted(true)} />
        </>
      }
    >
      <Empty icon="information-circle-outline" title="Information only" message={DISCLAIMER} />
    </Screen>
  );
}
