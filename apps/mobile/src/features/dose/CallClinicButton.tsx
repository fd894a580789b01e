import { currentPlan } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Button } from '../../components';
import { useCall } from '../../hooks/use-call';
import { useChart } from '../../store';

/** Draws nothing in standard mode, where the app knows no allergist. */
export function CallClinicButton({ variant }: { variant?: 'card' }): ReactElement | null {
  const clinic = currentPlan(useChart())?.clinic;
  const call = useCall();
  if (!clinic) return null;
  return (
    <Button
      label={`Call ${clinic.name}`}
      icon="call"
      variant={variant}
      onPress={() => call(clinic.phone)}
    />
  );
}
