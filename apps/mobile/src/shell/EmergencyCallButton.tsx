import type { ReactElement } from 'react';
import { Button } from '../components';
import { useCall } from '../hooks/use-call';
import { useEmergencyNumber } from '../hooks/use-emergency-number';

/** For the screens that stand between the user and the Reaction Guide. */
export function EmergencyCallButton(): ReactElement {
  const call = useCall();
  const emergencyNumber = useEmergencyNumber();
  return (
    <Button
      label={`Call emergency ${emergencyNumber}`}
      variant="dangerTint"
      size="guide"
      icon="call"
      immediate
      onPress={() => call(emergencyNumber)}
    />
  );
}
